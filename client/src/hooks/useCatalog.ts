import { type UseQueryResult, useQuery } from "@tanstack/react-query";
import { type City, citiesQuery, defaultPartiesQuery, type Region } from "../api/catalog";
import type { Schemas } from "../api/types";
import { useFormat } from "./useFormat";

export type Catalog = Schemas["CityList"] & {
  cityById: Record<string, City | undefined>;
  regionById: Record<string, Region | undefined>;
};

// Shared between observers: every row that shows a city name reads the catalog.
const indexedCatalogs = new WeakMap<Schemas["CityList"], Catalog>();

function indexCatalog(list: Schemas["CityList"]): Catalog {
  const catalog = indexedCatalogs.get(list) ?? {
    ...list,
    cityById: Object.fromEntries(list.cities.map((city) => [city.id, city])),
    regionById: Object.fromEntries(list.regions.map((region) => [region.id, region])),
  };
  indexedCatalogs.set(list, catalog);
  return catalog;
}

export function useCatalog(): UseQueryResult<Catalog> {
  return useQuery({ ...citiesQuery, select: indexCatalog, structuralSharing: false });
}

export function useDefaultParties(): UseQueryResult<Schemas["DefaultParties"]> {
  return useQuery(defaultPartiesQuery);
}

type CityLookup = {
  getCity: (cityId: string) => City | undefined;
  getCities: (cityIds: readonly string[]) => City[];
  /** Empty until the catalog has loaded. */
  getCityName: (cityId: string) => string;
  getCountryName: (country: string) => string;
};

export function useCities(): CityLookup {
  const { data: catalog } = useCatalog();
  const format = useFormat();
  return {
    getCity: (cityId) => catalog?.cityById[cityId],
    getCities: (cityIds) => cityIds.flatMap((cityId) => catalog?.cityById[cityId] ?? []),
    getCityName(cityId) {
      const city = catalog?.cityById[cityId];
      return city ? format.name(city) : "";
    },
    getCountryName(country) {
      const name = catalog?.countries[country];
      return name ? format.text(name) : "";
    },
  };
}
