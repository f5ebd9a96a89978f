from datetime import date, timedelta
from uuid import uuid4

import pytest

from tests.fixtures.assistant import ask_assistant, count_ai_calls, export_records


def get_history(user, trip, **query):
    return user.client.get(f"/trips/{trip['id']}/assistant-chat", query_string=query).json


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("What should we see in Rome?", "top picks in Rome"),
        ("로마 맛집 알려줘", "로마에서 먹고"),
        ("Any cafes near the Louvre?", "nearest to Louvre Museum"),
        ("How do I get to Interlaken from Paris?", "From Paris to Interlaken"),
        ("How do we get to Rome?", "From Interlaken to Rome"),
        ("루브르에서 에펠탑까지 어떻게 가?", "루브르 박물관에서 에펠탑까지 약"),
        ("How do I get from the airport to Paris?", "Between the airport and"),
        ("Is a Eurail pass worth it?", "Eurail pass"),
        ("뭐부터 예약해야 해?", "인천 → 파리"),
        ("How much will this trip cost?", "Where to save"),
        ("비자 필요해?", "180일 중 90일"),
        ("Is this too rushed?", "In all: 8 nights"),
        ("Are three nights enough for Rome?", "Rome works at 3 nights"),
        ("파리 1박이면 충분해?", "파리 1박은 짧아요"),
        ("How many nights are enough for Prague?", "The usual stay in Prague"),
        ("영국 갈 때 ETA 신청해야 돼?", "영국은 ETA가 필요해요"),
        ("Do I need a visa for London?", "The UK requires an ETA"),
        ("Do I need a visa for Italy?", "on this route:"),
        ("숙소는 언제까지 잡아야 하나요", "3개 남았어요"),
        ("Best way into town from Fiumicino airport", "in Rome"),
        ("피우미치노에서 시내 어떻게 가?", "로마 공항"),
        ("Any gelato near the Pantheon?", "nearest to Pantheon"),
        ("Any gelato near the Pantheon in Paris?", "nearest to Panthéon"),
        ("Plan day 2 for us", "Here's a plan"),
        ("고마워요!", "도움이 됐다니"),
        ("Hello", "Hello!"),
        ("Plan day 30", "Pick a day"),
        ("Remove Berlin", "Berlin isn't on this route"),
        ("Spend 900 nights in Rome", "exceed the limit"),
        ("What's the weather like in Paris?", "I don't have an answer"),
        ("{text} <b>%s</b>", "I don't have an answer"),
    ],
)
def test_question_is_answered_from_the_trip(ai_user, trip, question, expected_text):
    assert expected_text in ask_assistant(ai_user, trip, question)["reply"]["text"]


@pytest.mark.parametrize(
    ("question", "expected_route"),
    [
        ("Add Florence for 2 nights", "paris 3, interlaken 2, florence 2, rome 3"),
        ("피렌체 1박 추가해줘", "paris 3, interlaken 2, florence 1, rome 3"),
        ("Add Venice after Rome", "paris 3, interlaken 2, rome 3, venice 2"),
        ("파리 가기 전에 런던 2박 추가", "london 2, paris 3, interlaken 2, rome 3"),
        ("Cut a day from Interlaken", "paris 3, interlaken 1, rome 3"),
        ("Replace Interlaken with Lucerne", "paris 3, lucerne 2, rome 3"),
        ("인터라켄은 빼줘", "paris 3, rome 3"),
        ("One more night in Rome", "paris 3, interlaken 2, rome 4"),
        ("Cut Paris from 3 nights to 2", "paris 2, interlaken 2, rome 3"),
        ("파리를 4박으로 늘려줘", "paris 4, interlaken 2, rome 3"),
        ("로마 하루 줄여줘", "paris 3, interlaken 2, rome 2"),
        ("Move one night from Paris to Rome", "paris 2, interlaken 2, rome 4"),
        ("파리 하루 줄이고 로마 하루 늘려줘", "paris 2, interlaken 2, rome 4"),
        ("Reverse the route", "rome 3, interlaken 2, paris 3"),
        ("로마를 먼저 가고 싶어", "rome 3, interlaken 2, paris 3"),
        ("Swap Paris and Interlaken", "interlaken 2, paris 3, rome 3"),
        ("Put Rome before Interlaken", "paris 3, rome 3, interlaken 2"),
    ],
)
def test_change_is_proposed_as_a_route(ai_user, trip, question, expected_route):
    [proposal] = ask_assistant(ai_user, trip, question)["reply"]["proposals"]

    stops = proposal["after"]["stops"]
    assert ", ".join(f"{stop['cityId']} {stop['nights']}" for stop in stops) == expected_route


@pytest.mark.parametrize(
    ("question", "day_index"),
    [
        ("Plan day 3", 2),
        ("둘째 날 일정 짜줘", 1),
        ("Draft a day in Rome", 6),
        ("Plan the last day", 8),
    ],
)
def test_requested_day_is_drafted(ai_user, trip, question, day_index):
    [proposal] = ask_assistant(ai_user, trip, question)["reply"]["proposals"]

    assert proposal["days"][0]["date"] == trip["itineraryDays"][day_index]["date"]


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("Do I need a visa for Turkey?", "I don't have the entry rules"),
        ("How do I get from Paris to Tokyo?", "I couldn't find"),
        ("파리에서 도쿄까지 어떻게 가?", "찾지 못했어요: 도쿄"),
        ("도쿄 맛집 알려줘", "아는 도시를 찾지 못해"),
        ("Halal food in Interlaken?", "none of that kind"),
        ("How much is the Louvre ticket?", "I don't have an answer"),
        ("Don't remove Paris", "I don't have an answer"),
    ],
)
def test_reply_admits_what_it_does_not_know(ai_user, trip, question, expected_text):
    assert expected_text in ask_assistant(ai_user, trip, question)["reply"]["text"]


def test_date_outside_the_trip_drafts_no_other_day(ai_user, trip):
    day = date.fromisoformat(trip["startDate"]) + timedelta(days=40)

    reply = ask_assistant(ai_user, trip, f"Make a schedule for {day.day} {day:%B}")["reply"]

    assert "Pick a day" in reply["text"]


def test_replacement_card_names_the_removed_city(ai_user, trip):
    [proposal] = ask_assistant(ai_user, trip, "Swap Rome for Barcelona")["reply"]["proposals"]

    assert proposal["title"] == "Replace Rome with Barcelona for 3 nights"


def test_follow_up_repeats_the_question_for_another_city(ai_user, trip):
    ask_assistant(ai_user, trip, "Where can we eat in Paris?")

    places = ask_assistant(ai_user, trip, "And Rome?")["reply"]["places"]

    assert {(place["cityId"], place["theme"]) for place in places} == {("rome", "food")}


def test_proposal_changes_nothing_until_it_is_saved(ai_user, trip):
    [proposal] = ask_assistant(ai_user, trip, "Add Florence")["reply"]["proposals"]
    path = f"/trips/{trip['id']}"

    assert ai_user.client.get(path).json["version"] == trip["version"]
    assert ai_user.client.put(path, json=trip | proposal["after"]).status_code == 200


def test_viewer_gets_no_proposal(user, trip, add_member, grant_pack):
    viewer = add_member(user, trip, "viewer")
    grant_pack(viewer, "aiSelf")

    assert ask_assistant(viewer, trip, "Add Florence")["reply"]["proposals"] == []


def test_owners_pack_does_not_unlock_a_companion(ai_user, trip, editor):
    assert editor.client.post("/chat", json={"tripId": trip["id"], "text": "Hi"}).status_code == 402


def test_chat_is_hidden_from_other_members(ai_user, trip, editor, connect_socket):
    socket = connect_socket(editor.token)

    ask_assistant(ai_user, trip, "Do I need a visa?")

    assert get_history(editor, trip)["exchanges"] == []
    assert export_records(editor)["aiCalls"] == []
    assert socket.get_received() == []


def test_chat_is_hidden_from_the_planner(ai_user, trip, planner):
    exchange = ask_assistant(ai_user, trip, "Do I need a visa?")

    assert get_history(planner, trip)["exchanges"] == []
    assert planner.client.get(f"/chat/{exchange['id']}").status_code == 404


def test_id_of_another_users_question_is_refused(ai_user, trip, editor, grant_pack):
    grant_pack(editor, "aiSelf")
    body = {"tripId": trip["id"], "text": "Hi", "id": ask_assistant(ai_user, trip, "Visa?")["id"]}

    assert editor.client.post("/chat", json=body).status_code == 409


def test_repeated_id_makes_one_call(ai_user, trip):
    call_id = str(uuid4())

    assert ask_assistant(ai_user, trip, "Visa?", id=call_id) == ask_assistant(
        ai_user, trip, "Visa?", id=call_id
    )
    assert count_ai_calls(ai_user) == 1


def test_daily_limit_refuses_the_next_question(ai_user, trip, monkeypatch):
    monkeypatch.setattr("duru.billing.usage.MAX_DAILY_AI_CALLS", 1)
    ask_assistant(ai_user, trip, "Visa?")

    response = ai_user.client.post("/chat", json={"tripId": trip["id"], "text": "Visa?"})

    assert (response.status_code, response.json["code"]) == (429, "daily_limit_reached")


@pytest.mark.parametrize("text", [" ", "가" * 1001, "a\x00"], ids=["blank", "long", "nul"])
def test_invalid_text_is_refused(ai_user, trip, text):
    response = ai_user.client.post("/chat", json={"tripId": trip["id"], "text": text})

    assert list(response.json["fields"]) == ["text"]


def test_history_pages_from_the_newest(ai_user, trip, monkeypatch):
    monkeypatch.setattr("duru.assistant.service.PAGE_SIZE", 2)
    for text in "123":
        ask_assistant(ai_user, trip, text)

    first = get_history(ai_user, trip)
    second = get_history(ai_user, trip, cursor=first["nextCursor"])

    assert [item["text"] for item in first["exchanges"] + second["exchanges"]] == ["3", "2", "1"]
    assert second["nextCursor"] is None


def test_cleared_chat_is_empty(ai_user, trip):
    ask_assistant(ai_user, trip, "Visa?")

    ai_user.client.delete(f"/trips/{trip['id']}/assistant-chat")

    assert get_history(ai_user, trip)["exchanges"] == []


def test_export_holds_the_users_questions(ai_user, trip):
    ask_assistant(ai_user, trip, "Visa?")

    assert [call["request"]["text"] for call in export_records(ai_user)["aiCalls"]] == ["Visa?"]


def test_reported_answer_is_mailed_to_support(ai_user, trip, settings, mail_sink):
    exchange = ask_assistant(ai_user, trip, "Do I need a visa?")

    ai_user.client.post(f"/chat/{exchange['id']}/report")

    [message] = mail_sink.list_messages(settings.support_email)
    assert "No visa for the Schengen area" in message.text
