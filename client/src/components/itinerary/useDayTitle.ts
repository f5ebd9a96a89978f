import { useTranslation } from "react-i18next";
import { useCities } from "../../hooks/useCatalog";
import type { DayPlan } from "../../utils/dayPlans";

/** "Paris", "Paris → Interlaken", or on the day of landing at Incheon, "Home". */
export function useDayTitle({ stopDays, arrivals }: DayPlan): string {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const cityIds = stopDays
    .map(({ cityId }) => cityId)
    .filter((cityId, index, all) => cityId !== all[index - 1]);
  if (cityIds.length > 0) return cityIds.map(getCityName).join(" → ");
  return arrivals.length > 0 ? t("itinerary.home") : "";
}
