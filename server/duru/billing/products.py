"""What the stores sell. Prices live in the stores."""

from dataclasses import dataclass
from typing import Literal

from dateutil.relativedelta import relativedelta

from duru.core.schemas import Pack

Plan = Literal["year", "month"]
ProductId = Literal["duru.self.year", "duru.self.month", "duru.ai_self.year", "duru.ai_self.month"]

PASS_DURATION = relativedelta(months=12)


@dataclass(frozen=True)
class Product:
    pack: Pack
    plan: Plan


PRODUCT_BY_ID = {
    "duru.self.year": Product("self", "year"),
    "duru.self.month": Product("self", "month"),
    "duru.ai_self.year": Product("aiSelf", "year"),
    "duru.ai_self.month": Product("aiSelf", "month"),
}

QUALIFYING_PACKS: dict[Pack, tuple[Pack, ...]] = {"self": ("self", "aiSelf"), "aiSelf": ("aiSelf",)}
