"""The inputs that every price model shares."""

from dataclasses import dataclass
from datetime import date
from functools import cached_property

from duru.catalog.snapshot import Catalog
from duru.currency.money import ExchangeRates
from duru.quotes.content import QuoteRoute
from duru.routing.schedule import build_flights, build_schedule
from duru.routing.schemas import RouteFlights, RouteSchedule, StopDates
from duru.trips.content import Stop


@dataclass(frozen=True)
class PricingContext:
    catalog: Catalog
    route: QuoteRoute
    rates: ExchangeRates
    # Lead times count from this date.
    today: date

    @cached_property
    def schedule(self) -> RouteSchedule:
        return build_schedule(self.catalog, self.route.stops, self.route.start_date)

    @cached_property
    def dated_stops(self) -> list[tuple[Stop, StopDates]]:
        return list(zip(self.route.stops, self.schedule.stop_dates, strict=True))

    @cached_property
    def gateways(self) -> RouteFlights:
        first, last = self.route.stops[0].city_id, self.route.stops[-1].city_id
        return build_flights(self.catalog, first, last, self.route.start_date, self.return_date)

    @property
    def return_date(self) -> date:
        return self.schedule.stop_dates[-1].departure_date
