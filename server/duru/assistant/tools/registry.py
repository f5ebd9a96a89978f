"""The tools by name, for both back ends."""

from collections.abc import Callable
from typing import Any, NamedTuple

from pydantic import BaseModel, ValidationError

from duru.assistant.schemas import AssistantReply
from duru.assistant.tools import costs, day_drafts, directions, pace, places, preparation
from duru.assistant.tools import route_changes as changes
from duru.assistant.tools.context import ToolContext, ToolError
from duru.trips.permissions import RIGHTS_BY_ROLE, Right


class NoArguments(BaseModel):
    pass


class Tool(NamedTuple):
    """The function's name and docstring are what a language model reads."""

    function: Callable[[ToolContext, Any], AssistantReply]
    arguments_model: type[BaseModel] = NoArguments
    right: Right = "view"

    def build_declaration(self) -> dict[str, object]:
        function = {
            "name": self.function.__name__,
            "description": self.function.__doc__,
            "parameters": self.arguments_model.model_json_schema(),
        }
        return {"type": "function", "function": function}


TOOLS = {
    tool.function.__name__: tool
    for tool in [
        Tool(places.find_places, places.PlaceSearch),
        Tool(directions.find_directions, directions.Journey),
        Tool(costs.compare_passes),
        Tool(costs.estimate_cost, costs.CostQuestion),
        Tool(preparation.list_next_bookings, preparation.BookingSearch),
        Tool(preparation.get_entry_rules, preparation.EntryQuestion),
        Tool(pace.check_pace, pace.PaceQuestion),
        Tool(changes.add_city, changes.CityAddition, "edit"),
        Tool(changes.remove_city, changes.CityRemoval, "edit"),
        Tool(changes.change_nights, changes.NightsChange, "edit"),
        Tool(changes.reorder_route, changes.RouteOrder, "edit"),
        Tool(day_drafts.draft_day, day_drafts.DayChoice, "edit"),
    ]
}


def run_tool(context: ToolContext, name: str, arguments: str | dict[str, Any]) -> AssistantReply:
    """`arguments` is an object or its JSON text. Raises ToolError for anything invalid."""
    tool = TOOLS.get(name)
    if tool is None:
        raise ToolError(f"No tool is named {name!r}.")
    if tool.right not in RIGHTS_BY_ROLE[context.detail.role]:
        raise context.build_error("viewOnly")
    try:
        if isinstance(arguments, str):
            parsed = tool.arguments_model.model_validate_json(arguments or "{}")
        else:
            parsed = tool.arguments_model.model_validate(arguments)
    except ValidationError as error:
        causes = "; ".join(f"{list(cause['loc'])}: {cause['msg']}" for cause in error.errors())
        raise ToolError(f"Invalid arguments for {name}: {causes}") from error
    return tool.function(context, parsed)
