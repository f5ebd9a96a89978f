"""Refuses a trip whose render would outlast the job's time limit."""

from math import ceil

from duru.guidebook.errors import GuidebookTooLargeError
from duru.trip_details.schemas import TripDetail

MAX_ENTRY_COUNT = 1000
MAX_NOTE_LINE_COUNT = 5000
CHARACTERS_PER_LINE = 50


def check_size(trip: TripDetail) -> None:
    entries = [*trip.day_items, *trip.segments]
    line_count = sum(
        max(1, ceil(len(line) / CHARACTERS_PER_LINE))
        for entry in entries
        for line in entry.note.splitlines()
    )
    if len(entries) > MAX_ENTRY_COUNT or line_count > MAX_NOTE_LINE_COUNT:
        raise GuidebookTooLargeError(
            {
                "tripId": f"the trip has {len(entries)} day items and segments and {line_count} "
                f"lines of notes; the limits are {MAX_ENTRY_COUNT} and {MAX_NOTE_LINE_COUNT}"
            }
        )
