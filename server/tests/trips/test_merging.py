import pytest
from hypothesis import given
from hypothesis import strategies as st

from duru.trips.merging import is_line_deletion, merge_lines, merge_order, merge_value

notes = st.lists(st.sampled_from(["a", "b", "c", "d", " "]), max_size=6).map("\n".join)
orders = st.lists(st.sampled_from("abcdef"), unique=True)


@pytest.mark.parametrize(
    ("base", "incoming", "current", "expected"),
    [
        (1, 1, 2, (2, False)),
        (1, 2, 1, (2, False)),
        (1, 2, 2, (2, False)),
        (1, 2, 3, (2, True)),
    ],
)
def test_changed_side_wins_and_two_different_changes_conflict(base, incoming, current, expected):
    assert merge_value(base, incoming, current) == expected


@pytest.mark.parametrize(
    ("base", "incoming", "current", "expected"),
    [
        pytest.param("abc", "cba", "abc", "cba", id="editor reordered"),
        pytest.param("abc", "abc", "cba", "cba", id="companion reordered"),
        pytest.param("abc", "axbc", "cba", "cbax", id="editor's addition follows predecessor"),
        pytest.param("abc", "cba", "abxc", "cbxa", id="companion's addition follows predecessor"),
        pytest.param("ab", "xab", "ba", "xba", id="addition without predecessor is first"),
    ],
)
def test_merged_order(base, incoming, current, expected):
    assert merge_order(base, incoming, current) == (list(expected), False)


def test_two_different_reorders_conflict_and_the_editor_wins():
    assert merge_order("abc", "bac", "acb") == (list("bac"), True)


@given(orders, orders, orders)
def test_merged_order_holds_each_key_once(base, incoming, current):
    assert sorted(merge_order(base, incoming, current).value) == sorted({*incoming, *current})


def test_concurrently_appended_lines_both_stay_in_arrival_order():
    assert merge_lines("a", "a\nmine", "a\ntheirs") == "a\ntheirs\nmine"


def test_rewritten_line_keeps_its_position():
    assert merge_lines("a\nb\nc", "a\nB\nc", "a\nb\nc\nd") == "a\nB\nc\nd"


def test_line_added_by_both_sides_appears_once():
    assert merge_lines("", "same", "same") == "same"


@given(notes, notes)
def test_note_edit_without_concurrent_change_is_stored_verbatim(base, incoming):
    assert merge_lines(base, incoming, base) == incoming


@given(notes, notes)
def test_unedited_note_keeps_the_current_text(base, current):
    assert merge_lines(base, base, current) == current


def test_rewriting_a_line_is_not_a_deletion():
    assert not is_line_deletion("a\nb", "a\nB")
