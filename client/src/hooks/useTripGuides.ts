import { useAtomValue } from "jotai";
import { useEffect, useMemo } from "react";
import type { City } from "../api/catalog";
import { prefetchGuide } from "../api/guides";
import { tripsAtom } from "../sync";
import { useCatalog } from "./useCatalog";
import { useIsOnline } from "./useIsOnline";

/** The cities of the account's trips, each once: latest trip first, in travel order. */
export function useTripCities(): City[] {
  const { data: catalog } = useCatalog();
  const trips = useAtomValue(tripsAtom);
  return useMemo(() => {
    const cityIds = [...trips].reverse().flatMap((trip) => trip.stops.map((stop) => stop.cityId));
    return [...new Set(cityIds)].flatMap((cityId) => catalog?.cityById[cityId] ?? []);
  }, [catalog, trips]);
}

/** Keeps the guides of saved trips on the phone. A guide that is stored and fresh costs no call. */
export function useGuidePrefetch(): void {
  const cities = useTripCities();
  const isOnline = useIsOnline();

  useEffect(() => {
    let isCancelled = !isOnline;
    // One city at a time, so that the calls of the visible screen do not wait.
    async function prefetchGuides(): Promise<void> {
      for (const city of cities) {
        if (isCancelled) return;
        await prefetchGuide(city);
      }
    }
    void prefetchGuides();
    return () => {
      isCancelled = true;
    };
  }, [cities, isOnline]);
}
