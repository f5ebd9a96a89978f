"""The production price provider."""

from collections.abc import Collection
from datetime import date

from sqlalchemy import select, tuple_

from duru.core.database import db
from duru.passes.tables import EurailTable, get_eurail_table
from duru.quotes.content import QuoteRoute
from duru.quotes.models import ObservedFareRow, ObservedRoomRateRow
from duru.quotes.providers import ObservedFare, ObservedRoomRate


class ImportedPrices:
    def list_fares(
        self, route: QuoteRoute, airport_ids: Collection[str], return_date: date
    ) -> list[ObservedFare]:
        query = select(ObservedFareRow).filter_by(out=route.start_date, back=return_date)
        rows = db.session.scalars(query.where(ObservedFareRow.dest.in_(airport_ids)))
        return [ObservedFare.model_validate(row) for row in rows]

    def list_room_rates(self, nights: Collection[tuple[str, date]]) -> list[ObservedRoomRate]:
        key = tuple_(ObservedRoomRateRow.city_id, ObservedRoomRateRow.night)
        rows = db.session.scalars(select(ObservedRoomRateRow).where(key.in_(nights)))
        return [ObservedRoomRate.model_validate(row) for row in rows]

    def get_eurail_table(self, route: QuoteRoute) -> EurailTable:
        return get_eurail_table()
