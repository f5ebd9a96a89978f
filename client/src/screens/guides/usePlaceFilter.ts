import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Place } from "../../api/guides";
import { createSearch } from "../../utils/search";

export type PlaceFilter = { theme: Place["theme"] | null; searchText: string };

export const EMPTY_FILTER: PlaceFilter = { theme: null, searchText: "" };

/** Without a theme, a place to eat follows this many sights, and a shop this many. */
const RANK_WEIGHTS = { sight: 1, food: 3, shop: 5 } as const;

type FilteredPlaces = {
  filter: PlaceFilter;
  setFilter: (filter: PlaceFilter) => void;
  /** Best first. */
  places: Place[];
};

export function usePlaceFilter(allPlaces: Place[] | undefined): FilteredPlaces {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const searchPlaces = useMemo(
    () =>
      createSearch([...(allPlaces ?? [])].sort(comparePlaces), (place) => [
        place.name,
        place.nameKo ?? "",
        place.localName ?? "",
        t(`guides.kinds.${place.kind}`),
        ...Object.values(place.description ?? {}),
      ]),
    [allPlaces, t],
  );
  const places = useMemo(
    () => searchPlaces(filter.searchText).filter(({ theme }) => theme === (filter.theme ?? theme)),
    [searchPlaces, filter],
  );
  return { filter, setFilter, places };
}

function comparePlaces(first: Place, second: Place): number {
  return first.rank * RANK_WEIGHTS[first.theme] - second.rank * RANK_WEIGHTS[second.theme];
}
