import pytest

from duru.assistant.matching.amounts import find_amount
from tests.fixtures.assistant import ask_assistant


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("is 5 million won enough?", (5_000_000, "KRW")),
        ("2 people, 10 days, 3.5m won", (3_500_000, "KRW")),
        ("we have five million", (5_000_000, "KRW")),
        ("₩4,200,000", (4_200_000, "KRW")),
        ("800k krw", (800_000, "KRW")),
        ("€3,000 in all", (3000, "EUR")),
        ("4000 dollars", (4000, "USD")),
        ("500만원이면 충분해?", (5_000_000, "KRW")),
        ("둘이 10일 1,200만 원", (12_000_000, "KRW")),
        ("1천5백만원", (15_000_000, "KRW")),
        ("예산은 오백오십만 원", (5_500_000, "KRW")),
        ("둘이 천만원", (10_000_000, "KRW")),
        ("3000유로면 돼?", (3000, "EUR")),
        ("1만 5천 유로면 돼?", (15_000, "EUR")),
        ("1만2000달러", (12_000, "USD")),
        ("500만 10일이면 돼?", (5_000_000, "KRW")),
        ("1억 2천만원", None),
        ("2명만 3박 가는데 얼마야?", None),
        ("10 days for 2 people", None),
    ],
)
def test_amount_is_read_with_its_currency(text, expected):
    assert find_amount(text) == expected


@pytest.mark.parametrize(
    ("question", "expected_start"),
    [
        ("Is 2 million won enough?", "₩2,000,000 for 2 travellers is about"),
        ("Is 20 million won enough?", "₩20,000,000 for 2 travellers covers"),
        ("200만원이면 충분해?", "2명 예산 2,000,000원으로는"),
        ("인당 천만원이면 적당할까?", "2명 예산 20,000,000원이면"),
        ("Can we do it on ₩9,000,000 each?", "₩18,000,000 for 2 travellers covers"),
    ],
)
def test_budget_is_compared_with_the_total(ai_user, trip, question, expected_start):
    assert ask_assistant(ai_user, trip, question)["reply"]["text"].startswith(expected_start)


@pytest.mark.parametrize(
    "question",
    ["Is 100,000 won a day enough?", "Is 1 million won enough for Paris?", "Is our budget enough?"],
)
def test_reply_has_no_verdict_without_a_budget_for_the_whole_trip(ai_user, trip, question):
    assert ask_assistant(ai_user, trip, question)["reply"]["text"].startswith("My estimate")
