"""Answers a question without a language model."""

import re
from collections.abc import Sequence

from duru.assistant.matching.arguments import extract_arguments
from duru.assistant.matching.intents import choose_tool
from duru.assistant.matching.mentions import Mentions, find_mentions
from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext, ToolError
from duru.assistant.tools.registry import run_tool

# A name and little else, such as "And Rome?".
FOLLOW_UP_PATTERN = re.compile(
    r"((and|what about|how about|그럼|그러면) )?(in )?@[a-z]+[가-힣]{0,4}( 어때요?)?[?.!]*"
)
COURTESY_PATTERNS = {
    "greeting": re.compile(r"(hi|hello|hey|안녕\w*|하이)\W*"),
    "thanks": re.compile(
        r"(thanks?( you)?( (so much|a lot))?|(정말 |너무 )?(고마|고맙|감사)\w*)\W*"
    ),
}


def answer_question(
    context: ToolContext, question: str, earlier_questions: Sequence[str]
) -> AssistantReply:
    mentions = _add_earlier_question(context, question, earlier_questions)
    for key, pattern in COURTESY_PATTERNS.items():
        if pattern.fullmatch(mentions.masked_text):
            return AssistantReply(text=context.wording.translate(key))
    tool_name = choose_tool(mentions.masked_text)
    if tool_name is None:
        return AssistantReply(text=context.wording.translate("noAnswer"))
    try:
        return run_tool(context, tool_name, extract_arguments(context, tool_name, mentions))
    except ToolError as error:
        return AssistantReply(text=str(error))


def _add_earlier_question(
    context: ToolContext, question: str, earlier_questions: Sequence[str]
) -> Mentions:
    """A follow-up repeats the last full question with its own name."""
    mentions = find_mentions(context.catalog, context.city_ids, question)
    if not FOLLOW_UP_PATTERN.fullmatch(mentions.masked_text):
        return mentions
    for earlier_question in reversed(earlier_questions):
        earlier = find_mentions(context.catalog, context.city_ids, earlier_question)
        if not FOLLOW_UP_PATTERN.fullmatch(earlier.masked_text):
            return Mentions(earlier.masked_text, mentions.locations)
    return mentions
