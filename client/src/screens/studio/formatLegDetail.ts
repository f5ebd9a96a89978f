import type { TFunction } from "i18next";
import type { Leg } from "../../api/routes";
import type { Formatters } from "../../i18n/formatters";

/** "change at Basel"; empty for a direct leg in season. */
export function formatLegDetail(leg: Leg, t: TFunction, format: Formatters): string {
  const stations = leg.changeStations.map(format.text).join(", ");
  return [
    leg.isOutOfSeason && t("route.outOfSeason"),
    stations && t("studio.leg.changeAt", { stations }),
  ]
    .filter(Boolean)
    .join(" · ");
}
