"""What "Export my data" holds. A domain joins by adding a query here."""

from uuid import UUID

from sqlalchemy import Select, column, select, table

from duru.accounts.models import UserRow
from duru.billing.models import UsageCounterRow
from duru.bookings.models import ChecklistItemRow, SegmentRow, TicketFileRow
from duru.chat.models import ChatMessageRow
from duru.explore.models import BlockRow, CommentRow, LikeRow, PublicationRow, ReportRow
from duru.itinerary.models import DayItemRow
from duru.notifications.models import NotificationRow
from duru.quotes.models import QuoteRow
from duru.trips.models import MemberRow, StopRow, TripRow

# The assistant shares this package's layer, so its model cannot be imported.
AI_CALLS = table(
    "ai_calls", *map(column, ["user_id", "trip_id", "kind", "created_at", "request", "result"])
)


def build_export_queries(user_id: UUID) -> dict[str, Select]:
    """Name each column, so that a secret added to a table later stays out of the export."""
    # The trips that a planner is assigned to are other people's data.
    is_traveller = (MemberRow.user_id == user_id) & (MemberRow.role != "planner")
    trip_ids = select(MemberRow.trip_id).where(is_traveller)
    return {
        "trips": select(
            TripRow.id,
            TripRow.title,
            TripRow.companions,
            TripRow.party,
            TripRow.start_date,
            TripRow.days,
            TripRow.visibility,
            TripRow.kind,
            MemberRow.role,
        )
        .join(MemberRow)
        .where(is_traveller)
        .order_by(TripRow.start_date),
        "stops": select(StopRow.trip_id, StopRow.id, StopRow.city_id, StopRow.nights)
        .where(StopRow.trip_id.in_(trip_ids))
        .order_by(StopRow.trip_id, StopRow.position),
        "dayItems": select(
            DayItemRow.trip_id,
            DayItemRow.stop_id,
            DayItemRow.day_offset,
            DayItemRow.start_time,
            DayItemRow.place_id,
            DayItemRow.own_place,
            DayItemRow.note,
        )
        .where(DayItemRow.trip_id.in_(trip_ids))
        .order_by(DayItemRow.trip_id, DayItemRow.stop_id, DayItemRow.day_offset, DayItemRow.order),
        "segments": select(SegmentRow.trip_id, SegmentRow.id, SegmentRow.content)
        .where(SegmentRow.trip_id.in_(trip_ids))
        .order_by(SegmentRow.trip_id, SegmentRow.id),
        "ticketFiles": select(TicketFileRow.trip_id, TicketFileRow.segment_id, TicketFileRow.name)
        .where(TicketFileRow.trip_id.in_(trip_ids))
        .order_by(TicketFileRow.created_at),
        "checklistItems": select(
            ChecklistItemRow.trip_id, ChecklistItemRow.text, ChecklistItemRow.is_done
        )
        .where(ChecklistItemRow.trip_id.in_(trip_ids), ChecklistItemRow.text != "")
        .order_by(ChecklistItemRow.created_at),
        "quotes": select(
            QuoteRow.trip_id,
            QuoteRow.created_at,
            QuoteRow.status,
            QuoteRow.route,
            QuoteRow.content,
            QuoteRow.selection,
            QuoteRow.total_krw,
        )
        .where(QuoteRow.trip_id.in_(trip_ids))
        .order_by(QuoteRow.trip_id, QuoteRow.created_at),
        "chatMessages": select(
            ChatMessageRow.trip_id,
            ChatMessageRow.text,
            ChatMessageRow.attachment,
            ChatMessageRow.sent_at,
        )
        .where(ChatMessageRow.sender_id == user_id)
        .order_by(ChatMessageRow.sequence),
        "publications": select(
            PublicationRow.trip_id, PublicationRow.published_at, PublicationRow.quote
        ).where(PublicationRow.trip_id.in_(trip_ids)),
        "comments": select(CommentRow.trip_id, CommentRow.text, CommentRow.created_at)
        .where(CommentRow.author_id == user_id)
        .order_by(CommentRow.created_at),
        "likes": select(LikeRow.trip_id).where(LikeRow.user_id == user_id),
        "blockedUsers": select(UserRow.display_name)
        .join(BlockRow, BlockRow.blocked_id == UserRow.id)
        .where(BlockRow.blocker_id == user_id),
        "reports": select(
            ReportRow.trip_id, ReportRow.comment_id, ReportRow.reason, ReportRow.created_at
        )
        .where(ReportRow.reporter_id == user_id)
        .order_by(ReportRow.created_at),
        "notifications": select(
            NotificationRow.kind,
            NotificationRow.trip_title,
            NotificationRow.excerpt,
            NotificationRow.created_at,
            NotificationRow.is_read,
        )
        .where(NotificationRow.user_id == user_id)
        .order_by(NotificationRow.created_at),
        "aiCalls": select(AI_CALLS)
        .where(AI_CALLS.c.user_id == user_id)
        .order_by(AI_CALLS.c.created_at),
        "usage": select(UsageCounterRow.date, UsageCounterRow.quotes, UsageCounterRow.ai_calls)
        .where(UsageCounterRow.user_id == user_id)
        .order_by(UsageCounterRow.date),
    }
