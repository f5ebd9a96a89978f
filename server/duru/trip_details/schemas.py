from datetime import date, datetime
from uuid import UUID

from duru.bookings.schemas import ChecklistItem, Segment
from duru.core.party import Party
from duru.core.schemas import ApiModel, Companions
from duru.core.trip_limits import StartDate
from duru.itinerary.schemas import DayItem, ItineraryDay
from duru.routing.schemas import Leg, RouteFlights
from duru.trips.content import Title, TripKind, TripMember, Visibility
from duru.trips.permissions import Role
from duru.trips.status import TripStatus


class TripStop(ApiModel):
    id: UUID
    city_id: str
    nights: int
    outbound_connection_id: str | None
    arrival_date: date
    departure_date: date


class TripDetail(ApiModel):
    """All that the app needs of a trip offline."""

    id: UUID
    owner_id: UUID
    title: str
    companions: Companions
    party: Party
    start_date: date
    days: int
    visibility: Visibility
    kind: TripKind
    status: TripStatus
    version: int
    updated_at: datetime
    # The caller's role.
    role: Role
    members: tuple[TripMember, ...]
    stops: list[TripStop]
    # `legs[i]` runs from `stops[i]` to `stops[i + 1]`.
    legs: list[Leg]
    flights: RouteFlights
    day_items: list[DayItem]
    # In departure order.
    segments: list[Segment]
    checklist: list[ChecklistItem]
    # One for each date that has a stop.
    itinerary_days: list[ItineraryDay]


class SavedTrip(TripDetail):
    has_conflict: bool


class CopyTripRequest(ApiModel):
    id: UUID
    title: Title
    start_date: StartDate | None = None
