import { useMemo } from "react";
import type { City } from "../api/catalog";
import { createSearch } from "../utils/search";
import { type Catalog, useCatalog } from "./useCatalog";

export function listCityNames(catalog: Catalog, city: City): string[] {
  const countryNames = Object.values(catalog.countries[city.country] ?? {});
  return [city.name, city.nameKo, city.localName, ...city.aliases, ...countryNames];
}

/** The cities whose name or country matches `query`; all of them, by rank, for an empty one. */
export function useCitySearch(query: string): City[] {
  const { data: catalog } = useCatalog();
  const searchCities = useMemo(
    () => catalog && createSearch(catalog.cities, (city) => listCityNames(catalog, city)),
    [catalog],
  );
  return useMemo(() => searchCities?.(query) ?? [], [searchCities, query]);
}
