import { useMemo } from "react";
import type { City } from "../../api/catalog";
import { type Card, isRegion } from "../../hooks/useCards";
import type { Catalog } from "../../hooks/useCatalog";
import { listCityNames } from "../../hooks/useCitySearch";
import { createSearch } from "../../utils/search";

export type DeckFilter = "suggested" | "popular" | "regions" | City["area"];

export const DECK_FILTERS = [
  "popular",
  "regions",
  "western",
  "alps",
  "southern",
  "central",
  "northern",
  "eastern",
] as const;

const POPULAR_CITY_COUNT = 60;

function filterCards(catalog: Catalog, filter: DeckFilter, suggestedIds: string[]): Card[] {
  if (filter === "suggested") return suggestedIds.flatMap((id) => catalog.cityById[id] ?? []);
  if (filter === "popular") return catalog.cities.slice(0, POPULAR_CITY_COUNT);
  if (filter === "regions") return catalog.regions;
  return catalog.cities.filter((city) => city.area === filter);
}

/** The cards to show. A search covers the whole catalog, whatever the filter. */
export function useDeck(
  catalog: Catalog,
  filter: DeckFilter,
  query: string,
  suggestedIds: string[],
): Card[] {
  const searchCards = useMemo(
    () =>
      createSearch<Card>([...catalog.cities, ...catalog.regions], (card) =>
        isRegion(card) ? [card.name, card.nameKo] : listCityNames(catalog, card),
      ),
    [catalog],
  );
  return useMemo(
    () => (query.trim() ? searchCards(query) : filterCards(catalog, filter, suggestedIds)),
    [catalog, filter, query, searchCards, suggestedIds],
  );
}
