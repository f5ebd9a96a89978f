from sqlalchemy import Row

from duru.chat.schemas import ChatMessage


def build_message(row: Row) -> ChatMessage:
    path = f"/trips/{row.trip_id}/messages/{row.id}"
    return ChatMessage(
        **row._asdict(),
        attachment_url=f"{path}/attachment" if row.storage_key else None,
        thumbnail_url=f"{path}/thumbnail" if row.thumbnail_key else None,
    )
