import type { Quote, QuoteSource } from "@duru/client/src/adapters/quoteSource";
import type { Schemas } from "@duru/client/src/api/types";

type Route = Quote["route"];

const AIRLINES = [
  { code: "KE", name: "Korean Air", label: "balanced", priceKrw: 1_400_000 },
  { code: "OZ", name: "Asiana Airlines", label: "fastest", priceKrw: 1_450_000 },
  { code: "TW", name: "T'way Air", label: "cheapest", priceKrw: 1_200_000 },
] as const;
const NIGHTLY_KRW = { budget: 100_000, midRange: 200_000, upscale: 400_000 };
const ESTIMATE = { site: null, range: null, sitePrices: [], searchLinks: [] };

/**
 * Quotes `route` from memory, with three flights from Incheon and three stays in its first city.
 * A quote is pending until its first read; `getOutcome` then decides how it ends.
 */
export function createFakeQuoteSource(
  route: Route,
  getOutcome: () => Quote["status"] = () => "ready",
): QuoteSource {
  const quotes = new Map<string, Quote>();

  function saveQuote(quote: Quote): Quote {
    quotes.set(quote.id, quote);
    return quote;
  }

  function readQuote(quoteId: string): Quote {
    const quote = quotes.get(quoteId);
    if (!quote) throw new Error(`The fake has no quote ${quoteId}.`);
    return quote;
  }

  return {
    requestQuote: async (tripId) =>
      saveQuote({
        ...{ id: `quote-${quotes.size + 1}`, tripId, route, createdAt: new Date().toISOString() },
        ...{
          status: "pending",
          isFree: true,
          isOutdated: false,
          totalKrw: null,
          totalNights: null,
        },
        ...{ flights: [], stays: [], transportLinks: [], swissCompare: null },
        ...{ selection: null, totals: null, rates: null },
      }),
    async getQuote(_tripId, quoteId) {
      const quote = readQuote(quoteId);
      if (quote.status !== "pending") return quote;
      const status = getOutcome();
      return saveQuote(status === "ready" ? priceQuote(quote) : { ...quote, status });
    },
    listQuotes: async () => ({ quotes: [...quotes.values()].reverse(), nextCursor: null }),
    async changeSelection(_tripId, quoteId, { flightId, stayId }) {
      const quote = readQuote(quoteId);
      const { selection } = quote;
      return saveQuote(
        priceQuote(quote, flightId ?? selection?.flightId, stayId ?? selection?.stayIds[0]),
      );
    },
  };
}

function priceQuote(quote: Quote, flightId = "KE", stayId = "midRange"): Quote {
  const { route } = quote;
  const flights = AIRLINES.map((airline) => buildFlight(airline, route));
  const stays = (["budget", "midRange", "upscale"] as const).map((tier) => buildStay(tier, route));
  const flightsKrw = flights.find(({ id }) => id === flightId)?.totalKrw ?? 0;
  const staysKrw = stays.find(({ id }) => id === stayId)?.totalKrw ?? 0;
  const totalKrw = flightsKrw + staysKrw;
  const perPersonKrw = Math.round(totalKrw / route.party.ages.length);
  return {
    ...{ ...quote, status: "ready", flights, stays, totalKrw, totalNights: route.days - 2 },
    selection: { flightId, stayIds: [stayId], excursionIds: [] },
    totals: { flightsKrw, staysKrw, transportKrw: 0, totalKrw, perPersonKrw, isEstimate: true },
    rates: { rateDate: "2027-01-08", wonPerEuro: "1500", wonPerFranc: "1650", isStale: false },
  };
}

function buildFlight(airline: (typeof AIRLINES)[number], route: Route): Schemas["FlightOffer"] {
  const { code, name, label, priceKrw } = airline;
  const direction = {
    ...{ airline: code, airlineName: { en: name, ko: name }, via: null, minutes: 800 },
    ...{ airportId: "CDG", airportCityId: "paris", accessLinks: [] },
  };
  return {
    ...{ ...ESTIMATE, id: code, labels: [label], origin: "ICN", dest: "CDG", priceKrw },
    ...{ out: route.startDate, back: route.startDate, outbound: direction, inbound: direction },
    totalKrw: priceKrw * route.party.ages.length,
  };
}

function buildStay(tier: keyof typeof NIGHTLY_KRW, route: Route): Schemas["StayOffer"] {
  const { id: stopId = "", cityId = "", nights = 0 } = route.stops[0] ?? {};
  return {
    ...{ ...ESTIMATE, id: tier, stopId, cityId, tier, kind: "hotel", name: null, isDormBed: false },
    ...{ checkIn: route.startDate, checkOut: route.startDate, nights, roomCount: 1 },
    ...{ nightlyKrw: NIGHTLY_KRW[tier], totalKrw: NIGHTLY_KRW[tier] * nights },
    url: "https://example.com",
  };
}
