"""Proposes changes of the route. The app applies one when the user asks."""

from collections.abc import Sequence
from uuid import uuid4

from pydantic import BaseModel, Field

from duru.assistant.schemas import AssistantReply, ProposedRoute, RouteProposal
from duru.assistant.tools.context import ToolContext
from duru.core.trip_limits import MAX_DAYS, MAX_STOP_COUNT
from duru.routing.schemas import InsertionRequest, OptimizationRequest, RouteStopInput
from duru.routing.service import find_insertion, get_schedule, optimize_order
from duru.trips.content import Stop

# The day of leaving and the night on the flight home.
DAYS_WITHOUT_NIGHT = 2


class CityRemoval(BaseModel):
    city: str | None = None


class CityAddition(BaseModel):
    city: str | None = None
    nights: int | None = Field(default=None, ge=0, description="Default: the city's usual stay.")
    replaced_city: str | None = Field(default=None, description="A stop that it replaces.")
    previous_city: str | None = Field(default=None, description="The stop that it must follow.")
    next_city: str | None = Field(default=None, description="The stop that it must precede.")


class NightsChange(BaseModel):
    city: str | None = None
    nights: int | None = Field(default=None, ge=0, description="The new number of nights.")
    added_nights: int = Field(default=1, description="Used without `nights`. May be negative.")
    source_city: str | None = Field(default=None, description="The stop that gives up the nights.")


class RouteOrder(BaseModel):
    """With no field set, the fastest order is proposed."""

    cities: list[str] = Field(default_factory=list, description="Stops in their new sequence.")
    first_city: str | None = None
    last_city: str | None = None
    is_reversed: bool = False


def add_city(context: ToolContext, addition: CityAddition) -> AssistantReply:
    """Propose adding a city, by default where it costs the least travel time."""
    if addition.city is None:
        raise context.build_error("whichCity")
    city, stops = context.get_city(addition.city), list(context.trip.stops)
    if city.id in context.city_ids:
        raise context.build_error("alreadyInTrip", city=city)
    replaced_city = None
    if addition.replaced_city:
        index = context.get_stop_index(addition.replaced_city)
        replaced_city = context.get_city(addition.replaced_city)
        nights = stops.pop(index).nights
    elif len(stops) < MAX_STOP_COUNT:
        index, nights = _choose_insertion_index(context, addition, city.id), city.nights.usual
    else:
        raise context.build_error("tooLong", days=MAX_DAYS)
    nights = nights if addition.nights is None else addition.nights
    if nights >= MAX_DAYS:
        raise context.build_error("tooLong", days=MAX_DAYS)
    stops.insert(index, Stop(id=uuid4(), city_id=city.id, nights=nights))
    title = context.wording.translate(
        "replaceCity" if replaced_city else "addCity",
        city=city,
        replaced=replaced_city,
        nights=context.wording.format_nights(nights),
    )
    return _propose_route(context, title, stops)


def remove_city(context: ToolContext, removal: CityRemoval) -> AssistantReply:
    """Propose removing a city from the route."""
    stops = list(context.trip.stops)
    city = context.catalog.cities[stops.pop(context.get_stop_index(removal.city)).city_id]
    if not stops:
        raise context.build_error("lastCity")
    return _propose_route(context, context.wording.translate("removeCity", city=city), stops)


def change_nights(context: ToolContext, change: NightsChange) -> AssistantReply:
    """Propose more or fewer nights in a city of the route."""
    stops, index = list(context.trip.stops), context.get_stop_index(change.city)
    current = stops[index].nights
    added = change.added_nights if change.nights is None else change.nights - current
    additions = {index: added}
    if change.source_city and (source_index := context.get_stop_index(change.source_city)) != index:
        additions[source_index] = -added
    for stop_index, added_nights in additions.items():
        stop = stops[stop_index]
        if stop.nights + added_nights < 0:
            nights = context.wording.format_nights(stop.nights)
            city = context.catalog.cities[stop.city_id]
            raise context.build_error("tooFewNights", city=city, nights=nights)
        if stop.nights + added_nights >= MAX_DAYS:
            raise context.build_error("tooLong", days=MAX_DAYS)
        stops[stop_index] = stop.model_copy(update={"nights": stop.nights + added_nights})
    title = context.wording.translate(
        "changeNights",
        city=context.catalog.cities[stops[index].city_id],
        nights=context.wording.format_nights(stops[index].nights),
    )
    return _propose_route(context, title, stops)


def reorder_route(context: ToolContext, order: RouteOrder) -> AssistantReply:
    """Propose another order of the route's cities."""
    stops = list(context.trip.stops)
    indexes = list(dict.fromkeys(map(context.get_stop_index, order.cities)))
    if order.is_reversed:
        stops.reverse()
    elif len(indexes) > 1:
        for target, source in zip(sorted(indexes), indexes, strict=True):
            stops[target] = context.trip.stops[source]
    else:
        stops = _optimize_stops(context, order)
        if tuple(stops) == context.trip.stops and not (order.first_city or order.last_city):
            return AssistantReply(text=context.wording.translate("alreadyFastest"))
    return _propose_route(context, context.wording.translate("reorder"), stops)


def _choose_insertion_index(context: ToolContext, addition: CityAddition, city_id: str) -> int:
    if addition.previous_city:
        return context.get_stop_index(addition.previous_city) + 1
    if addition.next_city:
        return context.get_stop_index(addition.next_city)
    request = InsertionRequest(
        stops=_build_inputs(context.trip.stops), start_date=context.trip.start_date, city_id=city_id
    )
    return find_insertion(request).index


def _optimize_stops(context: ToolContext, order: RouteOrder) -> list[Stop]:
    stops = list(context.trip.stops)
    for name, target in ((order.first_city, 0), (order.last_city, len(stops))):
        if name:
            stop = context.trip.stops[context.get_stop_index(name)]
            stops.remove(stop)
            stops.insert(target, stop)
    request = OptimizationRequest(
        stops=_build_inputs(stops),
        start_date=context.trip.start_date,
        is_first_fixed=order.first_city is not None,
        is_last_fixed=order.last_city is not None,
    )
    return [stops[index] for index in optimize_order(request).order]


def _build_inputs(stops: Sequence[Stop]) -> list[RouteStopInput]:
    return [RouteStopInput(city_id=stop.city_id, nights=stop.nights) for stop in stops]


def _propose_route(context: ToolContext, title: str, stops: Sequence[Stop]) -> AssistantReply:
    """The trip grows if the nights no longer fit, and never shrinks."""
    trip, wording = context.trip, context.wording
    if tuple(stops) == trip.stops:
        return AssistantReply(text=wording.translate("noChange"))
    current, schedule = (get_schedule(route, trip.start_date) for route in (trip.stops, stops))
    margin = min(trip.days - current.total_nights, DAYS_WITHOUT_NIGHT)
    days = max(trip.days, schedule.total_nights + margin)
    if days > MAX_DAYS:
        raise context.build_error("tooLong", days=MAX_DAYS)

    sentences = [wording.translate("proposal")]
    if days > trip.days:
        sentences.append(wording.translate("longerTrip", before=trip.days, after=days))
    elif (freed_count := current.total_nights - schedule.total_nights) > 0:
        sentences.append(wording.translate("freed", nights=wording.format_nights(freed_count)))
    before, after = (
        sum(leg.door_to_door_minutes for leg in route.legs) for route in (current, schedule)
    )
    if after != before:
        duration = wording.format_duration(abs(after - before))
        key = "moreTravel" if after > before else "lessTravel"
        sentences.append(wording.translate(key, duration=duration))
    if any(segment.status == "booked" for segment in context.detail.segments):
        sentences.append(wording.translate("bookingsStay"))
    proposal = RouteProposal(
        title=title,
        before=ProposedRoute(days=trip.days, stops=trip.stops),
        after=ProposedRoute(days=days, stops=tuple(stops)),
    )
    return AssistantReply(text=" ".join(sentences), proposals=[proposal])
