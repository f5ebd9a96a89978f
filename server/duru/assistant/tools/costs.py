"""What the trip costs, where to save, and whether a pass pays."""

from collections.abc import Iterator
from decimal import Decimal

from pydantic import BaseModel, Field

from duru.assistant.matching.amounts import Currency
from duru.assistant.schemas import AssistantReply
from duru.assistant.tools.context import ToolContext
from duru.assistant.wording import join_lines
from duru.currency.service import get_rates
from duru.quotes.content import QuoteContent, QuoteRoute, QuoteSelection
from duru.quotes.context import PricingContext
from duru.quotes.eurail import compare_trip_passes
from duru.quotes.pricing import price_route
from duru.quotes.providers import get_price_provider
from duru.quotes.repository import find_latest_ready_quote
from duru.quotes.schemas import EurailRequest
from duru.quotes.selection import build_default_selection, compute_totals


class CostQuestion(BaseModel):
    budget: Decimal | None = Field(
        default=None, gt=0, description="For the whole trip. The total is compared with it."
    )
    currency: Currency = "KRW"
    is_per_person: bool = False


def compare_passes(context: ToolContext, _arguments: object) -> AssistantReply:
    """Tell whether a Eurail pass costs less than single tickets on this route."""
    wording = context.wording
    comparison = compare_trip_passes(context.trip, EurailRequest())
    lines = [wording.translate("noPass")]
    if comparison.passes:
        best = comparison.passes[0]
        verdict = wording.translate(
            "passPays" if comparison.pays_off else "singlesWin",
            amount=wording.format_won(abs(best.saving_krw)),
        )
        bullets = [
            wording.translate("singles", amount=wording.format_won(comparison.singles_krw)),
            wording.translate("bestPass", amount=wording.format_won(best.total_krw)),
        ]
        lines = [join_lines(verdict, bullets, wording.translate("passNote"))]
    if all(context.catalog.cities[city_id].country != "CH" for city_id in context.city_ids):
        return AssistantReply(text=lines[0], screens=["eurail"])
    lines.append(wording.translate("swissPassNote"))
    return AssistantReply(text="\n".join(lines), screens=["eurail", "quote"])


def estimate_cost(context: ToolContext, question: CostQuestion) -> AssistantReply:
    """Give the trip's estimated total for flights, stays and transport, and ways to save."""
    wording = context.wording
    content, selection, is_quoted = _get_prices(context)
    totals = compute_totals(content, selection, context.trip.party)
    heading = wording.translate(
        "quotedTotal" if is_quoted else "estimatedTotal",
        total=wording.format_won(totals.total_krw),
        each=wording.format_won(totals.per_person_krw),
    )
    amounts = {
        "flightsCost": totals.flights_krw,
        "staysCost": totals.stays_krw,
        "transportCost": totals.transport_krw,
    }
    lines = [
        wording.translate(key, amount=wording.format_won(amount))
        for key, amount in amounts.items()
        if amount
    ]
    text = join_lines(heading, lines, wording.translate("costNote"))
    savings = [
        wording.translate(key, amount=wording.format_won(amount))
        for key, amount in _list_savings(context, content, selection)
        if amount > 0
    ]
    saving_text = join_lines(wording.translate("savings" if savings else "noSavings"), savings)
    verdict = _compare_budget(context, question, totals.total_krw)
    paragraphs = filter(None, [verdict, text, saving_text])
    return AssistantReply(text="\n\n".join(paragraphs), screens=["quote"])


def _compare_budget(context: ToolContext, question: CostQuestion, total_krw: int) -> str | None:
    if question.budget is None:
        return None
    wording, traveller_count = context.wording, len(context.trip.party.ages)
    budget_krw = get_rates().convert_to_won(question.budget, question.currency)
    if question.is_per_person:
        budget_krw *= traveller_count
    return wording.translate(
        "withinBudget" if budget_krw >= total_krw else "overBudget",
        budget=wording.format_won(budget_krw),
        party=wording.translate(
            "oneTraveller" if traveller_count == 1 else "travellers", count=traveller_count
        ),
        difference=wording.format_won(abs(budget_krw - total_krw)),
    )


def _get_prices(context: ToolContext) -> tuple[QuoteContent, QuoteSelection, bool]:
    """The trip's quote and True if it matches the route; otherwise new prices and False."""
    route = QuoteRoute.model_validate(context.trip)
    row = find_latest_ready_quote(context.trip.id)
    if row and QuoteRoute.model_validate(row.route) == route:
        selection = QuoteSelection.model_validate(row.selection)
        return QuoteContent.model_validate(row.content), selection, True
    if route.start_date < context.today:
        raise context.build_error("noPastPrices")
    pricing = PricingContext(context.catalog, route, get_rates(), context.today)
    content = price_route(pricing, get_price_provider())
    return content, build_default_selection(content, route.party), False


def _list_savings(
    context: ToolContext, content: QuoteContent, selection: QuoteSelection
) -> Iterator[tuple[str, int]]:
    def get_total(**changes: object) -> int:
        changed = selection.model_copy(update=changes)
        return compute_totals(content, changed, context.trip.party).total_krw

    by_price = sorted(content.stays, key=lambda stay: -stay.total_krw)
    cheapest_stay_ids = list({stay.stop_id: stay.id for stay in by_price}.values())
    yield "saveOnStays", get_total() - get_total(stay_ids=cheapest_stay_ids)
    lowest_total = min(get_total(flight_id=flight.id) for flight in content.flights)
    yield "saveOnFlight", get_total() - lowest_total
    passes = compare_trip_passes(context.trip, EurailRequest()).passes
    yield "saveWithPass", passes[0].saving_krw if passes else 0
