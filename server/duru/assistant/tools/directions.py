"""How to get from one city or place to another."""

from pydantic import BaseModel, Field

from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext
from duru.assistant.wording import Wording, join_lines
from duru.catalog.city import City
from duru.catalog.place import Place
from duru.currency.service import get_rates
from duru.routing.graph import get_graph
from duru.routing.legs import list_leg_options
from duru.routing.schemas import Leg
from duru.transit.schemas import TransitLeg, TransitStep
from duru.transit.service import build_network, find_leg, find_main_station


class Journey(BaseModel):
    origin: str | None = Field(default=None, description="A city or place; else the stop before.")
    destination: str | None = Field(default=None, description="A city or place.")
    is_airport_transfer: bool = Field(default=False, description="Between a city and its airport.")


def find_directions(context: ToolContext, journey: Journey) -> AssistantReply:
    """Tell how to get between two cities or two places, with times and estimated fares."""
    names = [name for name in (journey.origin, journey.destination) if name]
    ends = [context.get_location(name) for name in names]
    if journey.is_airport_transfer:
        return _describe_airports(context, context.get_city([*names, *context.city_ids][0]))
    if not ends:
        return _describe_route(context)
    if len(ends) == 1:
        ends = _complete_ends(context, ends[0], is_destination=journey.destination is not None)
    origin, destination = ends
    origin_city, destination_city = context.get_city(origin.id), context.get_city(destination.id)
    if origin_city != destination_city:
        return _describe_intercity_legs(context, origin_city, destination_city)
    if isinstance(origin, City) and isinstance(destination, City):
        return _describe_airports(context, origin)
    return _describe_local_leg(context, origin_city, origin, destination)


def _complete_ends(
    context: ToolContext, end: City | Place, is_destination: bool
) -> list[City | Place]:
    """A place is reached from its city, and a city from the neighbouring stop."""
    city_ids = context.city_ids
    if isinstance(end, Place):
        other_id = end.city_id
    elif end.id in city_ids:
        index = city_ids.index(end.id) + (-1 if is_destination else 1)
        other_id = city_ids[index] if 0 <= index < len(city_ids) else end.id
    else:
        graph = get_graph(context.catalog, context.trip.start_date.month)
        other_id = min(
            city_ids, key=lambda key: list_leg_options(graph, key, end.id)[0].door_to_door_minutes
        )
    other = context.catalog.cities[other_id]
    return [other, end] if is_destination else [end, other]


def _describe_route(context: ToolContext) -> AssistantReply:
    if not context.detail.legs:
        return _describe_airports(context, context.catalog.cities[context.city_ids[0]])
    wording, cities = context.wording, context.catalog.cities
    lines = [
        wording.translate(
            "routeLeg",
            origin=cities[leg.from_city_id],
            destination=cities[leg.to_city_id],
            leg=_format_leg(wording, leg),
        )
        for leg in context.detail.legs
        if leg.rides
    ]
    text = join_lines(wording.translate("routeLegs"), lines, wording.translate("fareNote"))
    return AssistantReply(text=text)


def _describe_intercity_legs(
    context: ToolContext, origin: City, destination: City
) -> AssistantReply:
    wording = context.wording
    dates = (stop.departure_date for stop in context.detail.stops if stop.city_id == origin.id)
    graph = get_graph(context.catalog, next(dates, context.trip.start_date).month)
    lines = [
        _format_leg(wording, leg) for leg in list_leg_options(graph, origin.id, destination.id)
    ]
    heading = wording.translate("journey", origin=origin, destination=destination)
    return AssistantReply(text=join_lines(heading, lines, wording.translate("fareNote")))


def _format_leg(wording: Wording, leg: Leg) -> str:
    services = dict.fromkeys(ride.service or ride.operator_name for ride in leg.rides)
    text = wording.translate(
        "leg",
        mode=wording.translate(leg.mode),
        services=", ".join(services),
        duration=wording.format_duration(leg.door_to_door_minutes),
        fare=wording.format_won(round(get_rates().convert_to_won(leg.fare_eur, "EUR"), -3)),
    )
    if leg.change_stations:
        stations = ", ".join(map(wording.format_value, leg.change_stations))
        text += wording.translate("legChanges", stations=stations)
    return text + (wording.translate("legOutOfSeason") if leg.is_out_of_season else "")


def _describe_local_leg(
    context: ToolContext, city: City, origin: City | Place, destination: City | Place
) -> AssistantReply:
    """A city stands for its main station."""
    wording, station = context.wording, find_main_station(city.id)
    ends = [station if station and isinstance(end, City) else end for end in (origin, destination)]
    first, last = (end if isinstance(end, City | Place) else end.name for end in ends)
    leg = find_leg(city.id, *ends)
    if leg.duration_minutes is None:
        kilometers = round(leg.distance_meters / 1000)
        raise context.build_error("noLocalLeg", origin=first, destination=last, km=kilometers)
    duration = wording.format_duration(leg.duration_minutes)
    heading = wording.translate("localLeg", origin=first, destination=last, duration=duration)
    return AssistantReply(
        text=join_lines(heading, [_format_step(wording, step) for step in leg.steps])
    )


def _format_step(wording: Wording, step: TransitStep) -> str:
    duration = wording.format_duration(step.duration_minutes)
    if step.mode == "walk":
        return wording.translate("walkStep", meters=step.walk_meters, duration=duration)
    return f"{step.line}: {step.from_station} → {step.to_station}, {duration}"


def _describe_airports(context: ToolContext, city: City) -> AssistantReply:
    transit = context.catalog.transit.get(city.id)
    links = build_network(transit).airports if transit else []
    lines = [f"{link.name}: {_format_lines(context.wording, link.leg)}" for link in links]
    if not transit or not lines:
        raise context.build_error("noAirportLink", city=city)
    heading = context.wording.translate("airports", city=city, station=transit.main_station.name)
    return AssistantReply(text=join_lines(heading, lines))


def _format_lines(wording: Wording, leg: TransitLeg) -> str:
    lines = " → ".join(step.line for step in leg.steps if step.line)
    return f"{lines}, {wording.format_duration(leg.duration_minutes or 0)}"
