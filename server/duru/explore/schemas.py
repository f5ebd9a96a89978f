"""The public schemas are allowlists: they share no model with a member's view of a trip."""

from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID, uuid4

from pydantic import AfterValidator, Field, StringConstraints

from duru.catalog.place import Place
from duru.core.schemas import ApiModel, Companions, QueryModel, Slug, UserText
from duru.core.trip_limits import Days, StartDate
from duru.explore.cursors import CURSOR_PATTERN
from duru.explore.word_filter import mask_blocked_text
from duru.routing.schemas import Leg
from duru.trips.content import Visibility
from duru.trips.schemas import TripPath

MAX_COMMENT_LENGTH = 1000

FeedSort = Literal["newest", "mostLiked"]
ReportReason = Literal["spam", "abuse", "privacy", "other"]
MaskedText = Annotated[str, AfterValidator(mask_blocked_text)]
Resolution = Literal["dismissed", "removed"]


class FeedQuery(QueryModel):
    sort: FeedSort = "newest"
    city_id: Slug | None = None
    companions: Companions | None = None
    min_days: Days | None = None
    max_days: Days | None = None
    cursor: Annotated[str, StringConstraints(pattern=CURSOR_PATTERN)] | None = None


class PublicStop(ApiModel):
    city_id: str
    nights: int


class PublicRoute(ApiModel):
    # The month of departure, as YYYY-MM.
    month: str
    days: int
    stops: list[PublicStop]


class SharedQuote(ApiModel):
    flights_krw: int
    stays_krw: int
    transport_krw: int
    total_krw: int
    per_person_krw: int
    is_estimate: bool


class CommentPreview(ApiModel):
    author_name: MaskedText
    excerpt: str
    # The start of the first reply by the trip's author.
    reply_excerpt: str | None


class PublicTripCard(PublicRoute):
    id: UUID
    title: MaskedText
    author_name: MaskedText
    companions: Companions
    published_at: datetime
    quote: SharedQuote | None
    like_count: int
    comment_count: int
    latest_comment: CommentPreview | None
    # Both refer to the caller.
    is_liked: bool
    is_own: bool


class Feed(ApiModel):
    trips: list[PublicTripCard]
    next_cursor: str | None


class PublicDay(ApiModel):
    # 1 is the day of departure. A day with a change of city can appear once for each city.
    day_number: int
    city_id: str
    places: list[Place]


class PublicTrip(PublicTripCard):
    legs: list[Leg]
    # The stops' nights and those on overnight legs.
    total_nights: int
    # Only the days that have guide places.
    itinerary: list[PublicDay]


class PublicationPreview(ApiModel):
    # What others would see, with the latest quote if it still matches the trip.
    trip: PublicTrip
    shares_quote: bool
    # Whether staff removed the trip, which prevents publishing it again.
    is_removed: bool


class VisibilityRequest(ApiModel):
    visibility: Visibility
    shares_quote: bool = False


class CopyPublicTripRequest(ApiModel):
    id: UUID
    start_date: StartDate


class CommentPath(TripPath):
    comment_id: UUID


class CommentListQuery(QueryModel):
    cursor: UUID | None = None


class CommentRequest(ApiModel):
    # A retry with the same id creates no second comment.
    id: UUID = Field(default_factory=uuid4)
    text: Annotated[UserText, StringConstraints(min_length=1, max_length=MAX_COMMENT_LENGTH)]
    parent_id: UUID | None = None


class Comment(ApiModel):
    id: UUID
    trip_id: UUID
    parent_id: UUID | None
    author_name: MaskedText
    text: str
    created_at: datetime
    is_by_trip_author: bool
    is_own: bool


class CommentThread(ApiModel):
    id: UUID
    # Null when the comment is deleted or its author is blocked; its replies remain.
    comment: Comment | None
    # Oldest first.
    replies: list[Comment]


class CommentList(ApiModel):
    # Newest first.
    threads: list[CommentThread]
    next_cursor: UUID | None


class ContentReference(ApiModel):
    """A public trip, or one of its comments."""

    trip_id: UUID
    comment_id: UUID | None = None


class BlockPath(ApiModel):
    user_id: UUID


class BlockedUser(ApiModel):
    user_id: UUID
    display_name: str


class BlockList(ApiModel):
    users: list[BlockedUser]


class ReportRequest(ContentReference):
    reason: ReportReason


class ResolutionRequest(ContentReference):
    resolution: Resolution


class ReportedContent(ContentReference):
    trip_title: str
    author_name: str
    comment_text: str | None
    reasons: list[ReportReason]
    report_count: int
    first_reported_at: datetime


class ReportQueue(ApiModel):
    # The oldest ones. Resolving them brings up the rest.
    items: list[ReportedContent]
