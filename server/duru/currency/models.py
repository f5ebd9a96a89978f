from datetime import date

from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from duru.core.database import Base


class ExchangeRatesRow(Base):
    __tablename__ = "exchange_rates"

    rate_date: Mapped[date] = mapped_column(primary_key=True)
    won_per_unit: Mapped[dict[str, str]] = mapped_column(JSONB)
