"""A model of the app's cache and edit queue, over the real API."""

from dataclasses import dataclass, field
from uuid import uuid4


@dataclass(frozen=True)
class QueuedEdit:
    """`item_id` is None for an edit of the route; `value` is None for a deletion."""

    item_id: str | None
    snapshot: dict
    value: dict | None
    key: str = field(default_factory=lambda: str(uuid4()))


class SimulatedDevice:
    """`cached_trip`, `queue` and `refused_edits` are persisted; `open_form` is not."""

    def __init__(self, user, trip):
        self.client = user.client
        self.path = f"/trips/{trip['id']}"
        self.cached_trip = trip
        self.queue = []
        self.refused_edits = []
        self.open_form = None

    def get_view(self):
        """The cached trip with the pending edits applied."""
        trip = self.cached_trip
        items = {item["id"]: item for item in trip["dayItems"]}
        for edit in self.queue:
            if edit.item_id is None:
                trip = trip | {"stops": edit.value["stops"]}
            elif edit.value is None:
                items.pop(edit.item_id, None)
            else:
                items[edit.item_id] = edit.value
        return trip | {"dayItems": list(items.values())}

    def send_edit(self, edit):
        path = f"{self.path}/day-items/{edit.item_id}" if edit.item_id else self.path
        return self.client.open(
            path,
            method="PUT" if edit.value else "DELETE",
            json=(edit.value or {}) | {"baseSnapshot": edit.snapshot},
            headers={"Idempotency-Key": edit.key},
        )

    def refresh(self):
        self.cached_trip = self.client.get(self.path).json

    def dequeue(self, is_accepted):
        self.refresh()
        edit = self.queue.pop(0)
        if not is_accepted:
            self.refused_edits.append(edit)

    def restart(self):
        self.open_form = None
