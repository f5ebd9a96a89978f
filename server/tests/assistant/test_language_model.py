"""The chat-completions client, against a scripted server on loopback."""

import json
from threading import Event, Thread

import pytest
from flask import Flask, request
from pydantic import SecretStr
from werkzeug.serving import make_server

from duru.assistant.language_model import MAX_ROUND_COUNT
from tests.fixtures.assistant import ask_assistant, count_ai_calls


class MockModel:
    """Answers with `responses` in order, and repeats the last one. None never answers."""

    def __init__(self):
        self.responses = []
        self.requests = []
        self.has_stopped = Event()

    def complete(self):
        self.requests.append(request.json | {"authorization": request.headers.get("Authorization")})
        response = self.responses[min(len(self.requests), len(self.responses)) - 1]
        if response is None:
            self.has_stopped.wait()
        return response or ""

    def get_last_tool_result(self):
        return json.loads(self.requests[-1]["messages"][-1]["content"])


def build_answer(text):
    return {"choices": [{"message": {"role": "assistant", "content": text}}]}


def build_tool_call(name, arguments="{}"):
    call = {"id": "call_1", "type": "function", "function": {"name": name, "arguments": arguments}}
    return {"choices": [{"message": {"role": "assistant", "content": None, "tool_calls": [call]}}]}


@pytest.fixture
def model(settings):
    mock, application = MockModel(), Flask(__name__)
    application.post("/v1/chat/completions")(mock.complete)
    server = make_server("127.0.0.1", 0, application)
    thread = Thread(target=server.serve_forever, kwargs={"poll_interval": 0.01})
    thread.start()
    settings.llm_base_url = f"http://127.0.0.1:{server.server_port}/v1"
    yield mock
    mock.has_stopped.set()
    server.shutdown()
    thread.join()


def test_model_words_the_answer_and_the_tool_supplies_the_card(ai_user, trip, model):
    model.responses = [build_tool_call("add_city", '{"city": "피렌체"}'), build_answer("Try this.")]

    reply = ask_assistant(ai_user, trip, "More Renaissance, please")["reply"]

    assert reply["text"] == "Try this."
    assert "florence" in [stop["cityId"] for stop in reply["proposals"][0]["after"]["stops"]]
    assert model.requests[1]["messages"][-1]["tool_call_id"] == "call_1"


def test_request_holds_the_key_and_the_history(ai_user, trip, model, settings):
    settings.llm_api_key = SecretStr("secret")
    model.responses = [build_answer("Hello.")]
    ask_assistant(ai_user, trip, "Hi")

    ask_assistant(ai_user, trip, "Again")

    sent = model.requests[-1]
    assert sent["authorization"] == "Bearer secret"
    assert [message["content"] for message in sent["messages"][1:]] == ["Hi", "Hello.", "Again"]


def test_notes_are_not_sent_to_the_model(ai_user, trip, model, create_day_item):
    create_day_item(ai_user, trip, dayOffset=1, note="Door code 4471#")
    model.responses = [build_tool_call("draft_day", '{"day_number": 2}'), build_answer("Done.")]

    ask_assistant(ai_user, trip, "Plan day 2")

    assert "Door code" not in json.dumps(model.requests)


@pytest.mark.parametrize(
    ("name", "arguments"),
    [
        ("add_city", '{"city": '),
        ("add_city", '{"city": "Florence", "nights": -2}'),
        ("add_city", '{"city": "Atlantis"}'),
        ("add_city", "[]"),
        ("delete_trip", "{}"),
    ],
)
def test_malformed_call_is_returned_to_the_model(ai_user, trip, model, name, arguments):
    model.responses = [build_tool_call(name, arguments), build_answer("Sorry.")]

    assert ask_assistant(ai_user, trip, "Hi")["reply"]["proposals"] == []
    assert "error" in model.get_last_tool_result()


def test_louvre_on_a_day_in_rome_is_rejected(ai_user, trip, model):
    arguments = '{"day_number": 7, "places": ["Louvre"]}'
    model.responses = [build_tool_call("draft_day", arguments), build_answer("Done.")]

    assert ask_assistant(ai_user, trip, "Plan day 7")["reply"]["proposals"] == []
    assert "isn't in Rome" in model.get_last_tool_result()["error"]


def test_tools_have_only_the_callers_rights(user, trip, model, add_member, grant_pack):
    viewer = add_member(user, trip, "viewer")
    grant_pack(viewer, "aiSelf")
    model.responses = [build_tool_call("remove_city", '{"city": "Rome"}'), build_answer("Done.")]

    assert ask_assistant(viewer, trip, "Remove Rome")["reply"]["proposals"] == []


@pytest.mark.parametrize(
    "response",
    [None, ({"error": "Slow down"}, 429), "<html>", {"choices": []}, build_answer(" ")],
    ids=["timeout", "429", "not JSON", "no choice", "empty answer"],
)
def test_failed_call_does_not_count(ai_user, trip, model, settings, response):
    settings.llm_timeout_seconds = 0.3
    model.responses = [response]

    assert ask_assistant(ai_user, trip, "Hi")["status"] == "failed"
    assert count_ai_calls(ai_user) == 0


def test_endless_tool_loop_is_stopped(ai_user, trip, model):
    model.responses = [build_tool_call("check_pace")]

    assert ask_assistant(ai_user, trip, "Hi")["status"] == "failed"
    assert len(model.requests) == MAX_ROUND_COUNT


def test_failed_question_is_retried_under_its_id(ai_user, trip, model):
    model.responses = [({}, 429), build_answer("Hello.")]
    failed = ask_assistant(ai_user, trip, "Hi")

    assert ask_assistant(ai_user, trip, "Hi", id=failed["id"])["reply"]["text"] == "Hello."
    assert count_ai_calls(ai_user) == 1
