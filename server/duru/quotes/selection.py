"""The chosen flight, stays and excursions, and the totals that follow from them."""

from decimal import Decimal

from duru.core.errors import InvalidInputError
from duru.core.party import Party
from duru.currency.money import round_won
from duru.quotes.content import FlightOffer, QuoteContent, QuoteSelection, TransportLink
from duru.quotes.schemas import QuoteSelectionChange, QuoteTotals


def build_default_selection(content: QuoteContent, party: Party) -> QuoteSelection:
    tier = "budget" if len(party.ages) == 1 else "midRange"
    return QuoteSelection(
        flight_id=content.flights[0].id,
        stay_ids=[stay.id for stay in content.stays if stay.tier == tier],
        excursion_ids=[],
    )


def apply_change(
    content: QuoteContent, selection: QuoteSelection, change: QuoteSelectionChange
) -> QuoteSelection:
    stop_ids = {stay.id: stay.stop_id for stay in content.stays}
    excursions = content.swiss_prices.excursions if content.swiss_prices else []
    for field, offer_id, known_ids in (
        ("flightId", change.flight_id, [flight.id for flight in content.flights]),
        ("stayId", change.stay_id, stop_ids),
        ("addExcursionId", change.add_excursion_id, [excursion.id for excursion in excursions]),
    ):
        if offer_id is not None and offer_id not in known_ids:
            raise InvalidInputError({field: f"the quote has no offer {offer_id!r}"})

    stay_by_stop = {stop_ids[key]: key for key in [*selection.stay_ids, change.stay_id] if key}
    excursion_ids = {*selection.excursion_ids, change.add_excursion_id}
    excursion_ids.discard(change.remove_excursion_id)
    return QuoteSelection(
        flight_id=change.flight_id or selection.flight_id,
        stay_ids=list(stay_by_stop.values()),
        excursion_ids=[excursion.id for excursion in excursions if excursion.id in excursion_ids],
    )


def list_transport_links(content: QuoteContent, selection: QuoteSelection) -> list[TransportLink]:
    flight = _get_flight(content, selection)
    return [*flight.outbound.access_links, *content.leg_links, *flight.inbound.access_links]


def compute_totals(content: QuoteContent, selection: QuoteSelection, party: Party) -> QuoteTotals:
    flight = _get_flight(content, selection)
    stays = [stay for stay in content.stays if stay.id in selection.stay_ids]
    links = list_transport_links(content, selection)
    stays_krw = sum(stay.total_krw for stay in stays)
    transport_krw = sum(link.total_krw for link in links)
    total_krw = flight.total_krw + stays_krw + transport_krw
    has_child_fare = flight.total_krw != flight.price_krw * len(party.ages)
    has_modelled_offer = any(offer.site is None for offer in [flight, *stays])
    return QuoteTotals(
        flights_krw=flight.total_krw,
        stays_krw=stays_krw,
        transport_krw=transport_krw,
        total_krw=total_krw,
        per_person_krw=round_won(Decimal(total_krw) / len(party.ages)),
        is_estimate=bool(links) or has_child_fare or has_modelled_offer,
    )


def _get_flight(content: QuoteContent, selection: QuoteSelection) -> FlightOffer:
    return next(flight for flight in content.flights if flight.id == selection.flight_id)
