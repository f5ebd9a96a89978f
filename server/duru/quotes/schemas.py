from datetime import date, datetime
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from duru.catalog.connection import TravelMode
from duru.core.schemas import ApiModel, Slug
from duru.core.trip_limits import MAX_DAYS, TravelDate
from duru.passes.eurail import EurailVerdict, PassSegment
from duru.passes.swiss import SwissComparison
from duru.passes.tables import TravelClass
from duru.quotes.content import (
    FlightOffer,
    QuoteRoute,
    QuoteSelection,
    QuoteStatus,
    StayOffer,
    TransportLink,
)
from duru.trips.schemas import TripPath

MAX_SEGMENT_COUNT = 1000
MAX_FARE_KRW = 100_000_000

OfferId = Annotated[str, StringConstraints(max_length=200)]


class QuotePath(TripPath):
    quote_id: UUID


class QuoteListQuery(ApiModel):
    cursor: UUID | None = None


class QuoteTotals(ApiModel):
    flights_krw: int
    stays_krw: int
    transport_krw: int
    total_krw: int
    per_person_krw: int
    # Whether any line of the total is modelled.
    is_estimate: bool


class QuoteRates(ApiModel):
    rate_date: date
    won_per_euro: Decimal
    won_per_franc: Decimal
    # Whether the rates were more than 7 days old when they were used.
    is_stale: bool


class QuoteSummary(ApiModel):
    id: UUID
    trip_id: UUID
    created_at: datetime
    status: QuoteStatus
    is_free: bool
    route: QuoteRoute
    # Whether the trip's route, dates or party changed since.
    is_outdated: bool
    total_krw: int | None


class Quote(QuoteSummary):
    """The offers are empty, and the other results null, unless `status` is `ready`."""

    flights: list[FlightOffer] = Field(default_factory=list)
    stays: list[StayOffer] = Field(default_factory=list)
    # In travel order, with the rides from and to the selected flight's airports.
    transport_links: list[TransportLink] = Field(default_factory=list)
    swiss_compare: SwissComparison | None = None
    selection: QuoteSelection | None = None
    totals: QuoteTotals | None = None
    rates: QuoteRates | None = None
    total_nights: int | None = None

    def find_selected_flight(self) -> FlightOffer | None:
        flight_id = self.selection.flight_id if self.selection else None
        return next((flight for flight in self.flights if flight.id == flight_id), None)

    def list_selected_stays(self) -> list[StayOffer]:
        stay_ids = self.selection.stay_ids if self.selection else []
        return [stay for stay in self.stays if stay.id in stay_ids]


class QuoteList(ApiModel):
    # Newest first.
    quotes: list[QuoteSummary]
    next_cursor: UUID | None


class QuoteSelectionChange(ApiModel):
    """What is left out keeps its value, so that two companions' choices both survive."""

    flight_id: OfferId | None = None
    # Replaces the selected stay of the same stop.
    stay_id: OfferId | None = None
    add_excursion_id: OfferId | None = None
    remove_excursion_id: OfferId | None = None


class EurailDayTrip(ApiModel):
    """A return journey to `city_id` from the stop where the night of `travel_date` is spent."""

    travel_date: TravelDate
    city_id: Slug


class EurailRequest(ApiModel):
    travel_class: TravelClass = "second"
    excluded_segment_ids: list[OfferId] = Field(default_factory=list, max_length=MAX_SEGMENT_COUNT)
    # The party's fare by segment id. An id that the route no longer has is ignored.
    corrected_fares_krw: dict[OfferId, Annotated[int, Field(ge=0, le=MAX_FARE_KRW)]] = Field(
        default_factory=dict, max_length=MAX_SEGMENT_COUNT
    )
    day_trips: list[EurailDayTrip] = Field(default_factory=list, max_length=MAX_DAYS)


class EurailSegment(PassSegment):
    from_city_id: str
    to_city_id: str
    mode: TravelMode
    service: str
    day_trip: EurailDayTrip | None
    is_selected: bool
    is_corrected: bool
    estimate_krw: int


class EurailComparison(EurailVerdict):
    segments: list[EurailSegment]
    # The selected days on which a pass covers a segment.
    travel_day_count: int
    rates: QuoteRates
    prices_valid_from: date
    url: str
