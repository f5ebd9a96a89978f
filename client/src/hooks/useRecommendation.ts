import { keepPreviousData, type UseQueryResult, useQuery } from "@tanstack/react-query";
import { getRecommendationQuery, type Recommendation } from "../api/routes";
import type { Draft } from "../state/draft";
import { getToday } from "../utils/dates";

export function useRecommendation(draft: Draft): UseQueryResult<Recommendation> {
  const { pickedIds, requiredCityIds, companions, party, days, firstCityId, lastCityId } = draft;
  return useQuery({
    ...getRecommendationQuery({
      cities: pickedIds,
      startDate: draft.startDate ?? getToday(),
      requiredCityIds,
      companions,
      party,
      days,
      firstCityId,
      lastCityId,
      prefersNightTrains: draft.prefersNightTrains,
    }),
    enabled: pickedIds.length > 0,
    placeholderData: keepPreviousData,
  });
}
