"""Three-way merges of an edit (`base` to `incoming`) into the `current` value."""

from collections import Counter
from collections.abc import Hashable, Sequence
from typing import Generic, NamedTuple, TypeVar

Value = TypeVar("Value")
Key = TypeVar("Key", bound=Hashable)


class Merged(NamedTuple, Generic[Value]):
    value: Value
    has_conflict: bool


def merge_value(base: Value, incoming: Value, current: Value) -> Merged[Value]:
    """Keep the side that changed. If both changed differently, `incoming` wins."""
    if incoming == base:
        return Merged(current, has_conflict=False)
    return Merged(incoming, has_conflict=current not in (base, incoming))


def merge_order(
    base: Sequence[Key], incoming: Sequence[Key], current: Sequence[Key]
) -> Merged[list[Key]]:
    """Order the keys of `incoming` and `current` as the editor did if it reordered `base`."""
    if not _is_reordered(base, incoming):
        return Merged(_insert_missing_keys(current, incoming), has_conflict=False)
    has_conflict = _is_reordered(base, current) and _is_reordered(incoming, current)
    return Merged(_insert_missing_keys(incoming, current), has_conflict)


def merge_lines(base: str, incoming: str, current: str) -> str:
    """Return the lines of `current`, minus those the editor removed, plus those it added."""
    base_lines, incoming_lines, current_lines = map(_index_lines, (base, incoming, current))
    removed = set(base_lines) - (set(incoming_lines) & set(current_lines))
    # Merged from the end, so that appended lines come after those appended concurrently.
    order = merge_order(base_lines[::-1], incoming_lines[::-1], current_lines[::-1]).value
    return "\n".join(text for text, number in reversed(order) if (text, number) not in removed)


def is_line_deletion(base: str, incoming: str) -> bool:
    """Whether the edit removes lines from `base` and adds none."""
    return set(_index_lines(incoming)) < set(_index_lines(base))


def _is_reordered(before: Sequence[Key], after: Sequence[Key]) -> bool:
    shared = set(before) & set(after)
    return [key for key in before if key in shared] != [key for key in after if key in shared]


def _insert_missing_keys(order: Sequence[Key], other: Sequence[Key]) -> list[Key]:
    """Add each key that only `other` has to `order`, after its predecessor in `other`."""
    known_keys = set(order)
    followers: dict[Key | None, list[Key]] = {}
    anchor = None
    for key in other:
        if key in known_keys:
            anchor = key
        else:
            followers.setdefault(anchor, []).append(key)
    result = followers.get(None, [])
    for key in order:
        result += [key, *followers.get(key, [])]
    return result


def _index_lines(text: str) -> list[tuple[str, int]]:
    """Pair each line with its occurrence number, so that repeated lines stay distinct."""
    counts: Counter[str] = Counter()
    lines = []
    for line in text.split("\n") if text else []:
        counts[line] += 1
        lines.append((line, counts[line]))
    return lines
