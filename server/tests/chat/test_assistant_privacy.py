"""The planner of a consultation trip never sees the assistant chat."""

from tests.fixtures.assistant import ask_assistant
from tests.fixtures.chat import get_chat_page

QUESTION = "Do I need a visa?"


def test_planner_cannot_read_an_exchange(ai_user, planner, trip):
    exchange = ask_assistant(ai_user, trip, QUESTION)

    assert planner.client.get(f"/chat/{exchange['id']}").status_code == 404


def test_planners_lists_omit_the_assistant_chat(ai_user, planner, trip):
    ask_assistant(ai_user, trip, QUESTION)

    assert QUESTION not in planner.client.get(f"/trips/{trip['id']}/assistant-chat").text
    assert get_chat_page(planner, trip)["messages"] == []


def test_planners_socket_gets_no_assistant_event(ai_user, planner, trip, connect_socket):
    socket = connect_socket(planner.token)

    ask_assistant(ai_user, trip, QUESTION)

    assert socket.get_received() == []
