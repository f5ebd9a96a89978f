"""The chat-completions back end: the operator's model chooses the tools and words the answer."""

import json
import time
from collections.abc import Sequence
from typing import Any, NamedTuple

import httpx
from pydantic import BaseModel, Field

from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext, ToolError
from duru.assistant.tools.registry import TOOLS, run_tool
from duru.core.settings import get_settings

MAX_ROUND_COUNT = 5
MAX_CALLS_PER_ROUND = 5
MAX_REPLY_LENGTH = 4000
SYSTEM_PROMPT = """\
You are the assistant of Duru, an app for trips to Europe from Incheon. Answer briefly, in plain \
text without Markdown, in the language with code {language}. Take every place, price, time and \
rule from a tool result, and keep the word "estimate" where a result has it. If no tool answers \
the question, say that you do not know. You cannot change the trip: a proposal appears as a card \
that the traveller may apply. Today is {today}. The trip, as JSON: {trip}"""


class LanguageModelError(Exception):
    pass


class Turn(NamedTuple):
    question: str
    answer: str


class FunctionCall(BaseModel):
    name: str
    # JSON text by the protocol; some servers send the object itself.
    arguments: str | dict[str, Any] = "{}"


class ModelToolCall(BaseModel):
    id: str
    type: str = "function"
    function: FunctionCall


class ModelMessage(BaseModel):
    role: str = "assistant"
    content: str | None = None
    tool_calls: list[ModelToolCall] | None = Field(default=None, max_length=MAX_CALLS_PER_ROUND)


class Choice(BaseModel):
    message: ModelMessage


class Completion(BaseModel, hide_input_in_errors=True):
    choices: list[Choice] = Field(min_length=1)


def ask_language_model(
    context: ToolContext, history: Sequence[Turn], question: str
) -> AssistantReply:
    """Raises if the server fails, or gives no answer within the rounds and the timeout."""
    messages: list[dict[str, Any]] = [{"role": "system", "content": _build_prompt(context)}]
    for turn in history:
        messages.append({"role": "user", "content": turn.question})
        messages.append({"role": "assistant", "content": turn.answer})
    messages.append({"role": "user", "content": question})

    deadline = time.monotonic() + get_settings().llm_timeout_seconds
    results: dict[str, AssistantReply] = {}
    for _ in range(MAX_ROUND_COUNT):
        message = _request_completion(messages, deadline - time.monotonic())
        if not message.tool_calls:
            return _build_reply(message.content, list(results.values()))
        messages.append(message.model_dump())
        for call in message.tool_calls:
            try:
                result = run_tool(context, call.function.name, call.function.arguments)
                results[call.function.model_dump_json()] = result
                content = {"result": result.text, "places": _describe_places(context, result)}
            except ToolError as error:
                content = {"error": str(error)}
            text = json.dumps(content, ensure_ascii=False)
            messages.append({"role": "tool", "tool_call_id": call.id, "content": text})
    raise LanguageModelError(f"The model gave no answer in {MAX_ROUND_COUNT} rounds.")


def _build_prompt(context: ToolContext) -> str:
    """Holds no notes, booking references or names of members."""
    fields = {"city_id", "nights", "arrival_date", "departure_date"}
    trip = context.detail.model_dump_json(
        include={"start_date": True, "days": True, "party": True, "stops": {"__all__": fields}}
    )
    return SYSTEM_PROMPT.format(language=context.wording.language, today=context.today, trip=trip)


def _request_completion(messages: list[dict[str, Any]], timeout_seconds: float) -> ModelMessage:
    if timeout_seconds <= 0:
        raise LanguageModelError("The model gave no answer within LLM_TIMEOUT_SECONDS.")
    settings = get_settings()
    key = settings.llm_api_key
    response = httpx.post(
        f"{str(settings.llm_base_url).rstrip('/')}/chat/completions",
        headers={"Authorization": f"Bearer {key.get_secret_value()}"} if key else {},
        json={
            "model": settings.llm_model,
            "messages": messages,
            "tools": [tool.build_declaration() for tool in TOOLS.values()],
        },
        timeout=timeout_seconds,
    )
    response.raise_for_status()
    return Completion.model_validate_json(response.content).choices[0].message


def _describe_places(context: ToolContext, result: AssistantReply) -> list[str]:
    format_value = context.wording.format_value
    return [
        f"{format_value(place)}: {format_value(place.description or place.kind)}"
        for place in result.places
    ]


def _build_reply(content: str | None, results: Sequence[AssistantReply]) -> AssistantReply:
    """The cards come from the tools, never from the model's text."""
    text = (content or "").replace("\x00", "").strip()[:MAX_REPLY_LENGTH]
    if not text:
        raise LanguageModelError("The model's answer is empty.")
    return AssistantReply(
        text=text,
        places=list(dict.fromkeys(place for result in results for place in result.places)),
        proposals=[proposal for result in results for proposal in result.proposals],
        screens=list(dict.fromkeys(screen for result in results for screen in result.screens)),
    )
