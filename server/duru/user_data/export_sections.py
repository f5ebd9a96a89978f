"""What "Export my data" holds. A domain joins by adding a query here."""

from uuid import UUID

from sqlalchemy import Select, select

from duru.billing.models import UsageCounterRow


def build_export_queries(user_id: UUID) -> dict[str, Select]:
    """Name each column, so that a secret added to a table later stays out of the export."""
    return {
        "usage": select(UsageCounterRow.date, UsageCounterRow.quotes, UsageCounterRow.ai_calls)
        .where(UsageCounterRow.user_id == user_id)
        .order_by(UsageCounterRow.date),
    }
