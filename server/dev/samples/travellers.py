"""Fictional travellers whose public trips fill Explore."""

from datetime import date
from pathlib import Path
from uuid import UUID, uuid4

import yaml

from duru.accounts.repository import find_user_by_email, insert_user
from duru.catalog.service import get_catalog
from duru.core.clock import get_now, get_today
from duru.core.party import DEFAULT_PARTIES
from duru.core.schemas import ApiModel, Companions
from duru.explore.comments import create_comment
from duru.explore.public_trips import like_trip
from duru.explore.publishing import set_visibility
from duru.explore.schemas import CommentRequest, VisibilityRequest
from duru.itinerary.repository import save_items
from duru.itinerary.schemas import DayItemContent
from duru.notifications.service import mark_inbox_read
from duru.popularity.service import refresh_popularity
from duru.quotes.completion import complete_quote
from duru.quotes.content import QuoteRoute
from duru.quotes.models import QuoteRow
from duru.quotes.repository import add_quote
from duru.trips.content import Stop, TripContent
from duru.trips.service import create_trip

SAMPLES_FILE = Path(__file__).with_suffix(".yaml")
PLACES_PER_DAY = 3


class SampleQuestion(ApiModel):
    by: str
    text: str
    answer: str | None = None


class SampleTrip(ApiModel):
    author: str
    title: str
    companions: Companions
    month: int
    stops: dict[str, int]
    shares_quote: bool = False
    questions: tuple[SampleQuestion, ...] = ()


def seed_travellers() -> None:
    if find_user_by_email(_get_email(0)):
        return
    samples = [SampleTrip(**fields) for fields in yaml.safe_load(SAMPLES_FILE.read_bytes())]
    user_ids = {
        sample.author: insert_user(_get_email(index), sample.author, "ko").id
        for index, sample in enumerate(samples)
    }
    for sample in samples:
        _add_reactions(_publish_trip(sample, user_ids[sample.author]), sample, user_ids)
    # Unread comments would be mailed ten minutes after every first start.
    for user_id in user_ids.values():
        mark_inbox_read(user_id)
    refresh_popularity()


def _get_email(index: int) -> str:
    return f"sample.traveller.{index}@example.com"


def _publish_trip(sample: SampleTrip, owner_id: UUID) -> UUID:
    trip_id, today = uuid4(), get_today()
    content = TripContent(
        title=sample.title,
        companions=sample.companions,
        party=DEFAULT_PARTIES[sample.companions],
        start_date=date(today.year + (sample.month <= today.month), sample.month, 9),
        days=sum(sample.stops.values()) + 2,
        stops=tuple(
            Stop(id=uuid4(), city_id=city_id, nights=nights)
            for city_id, nights in sample.stops.items()
        ),
    )
    create_trip(trip_id, owner_id, content)
    save_items(trip_id, {uuid4(): item for stop in content.stops for item in _list_items(stop)})
    if sample.shares_quote:
        _create_quote(trip_id, owner_id, content)
    request = VisibilityRequest(visibility="public", shares_quote=sample.shares_quote)
    set_visibility(trip_id, owner_id, request)
    return trip_id


def _list_items(stop: Stop) -> list[DayItemContent]:
    places = get_catalog().places_by_city[stop.city_id]
    sights = [place for place in places if place.theme == "sight" and not place.is_excursion]
    return [
        DayItemContent(
            stop_id=stop.id, day_offset=index // PLACES_PER_DAY, place_id=place.id, order=index
        )
        for index, place in enumerate(sights[: stop.nights * PLACES_PER_DAY])
    ]


def _create_quote(trip_id: UUID, owner_id: UUID, content: TripContent) -> None:
    """Prices it here, because `request_quote` needs a job runner, which starts after seeding."""
    row = QuoteRow(
        id=uuid4(),
        trip_id=trip_id,
        requester_id=owner_id,
        created_at=get_now(),
        status="pending",
        is_free=False,
        route=QuoteRoute.model_validate(content).model_dump(mode="json"),
    )
    add_quote(row)
    complete_quote(row.id)


def _add_reactions(trip_id: UUID, sample: SampleTrip, user_ids: dict[str, UUID]) -> None:
    for user_id in list(user_ids.values())[: 1 + 2 * len(sample.questions) + sample.shares_quote]:
        like_trip(trip_id, user_id)
    for question in sample.questions:
        comment = create_comment(trip_id, user_ids[question.by], CommentRequest(text=question.text))
        if question.answer:
            reply = CommentRequest(text=question.answer, parent_id=comment.id)
            create_comment(trip_id, user_ids[sample.author], reply)
