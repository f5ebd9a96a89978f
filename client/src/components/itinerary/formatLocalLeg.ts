import type { TFunction } from "i18next";
import type { Formatters } from "../../i18n/formatters";
import type { LocalLeg } from "../../utils/timeline";

export function formatDistance(meters: number, t: TFunction, format: Formatters): string {
  const roundedMeters = Math.max(10, Math.round(meters / 10) * 10);
  if (roundedMeters < 1000) return t("itinerary.leg.meters", { meters: roundedMeters });
  const kilometers = meters < 10_000 ? Math.round(meters / 100) / 10 : Math.round(meters / 1000);
  return t("itinerary.leg.kilometers", { kilometers: format.number(kilometers) });
}

/** "Walk 9 min", "Transit 22 min", or without a duration, the straight distance. */
export function formatLocalLeg(leg: LocalLeg, t: TFunction, format: Formatters): string {
  const { transit, dayTripMinutes, distanceMeters } = leg;
  if (transit?.durationMinutes) {
    const duration = format.duration(transit.durationMinutes);
    return t(transit.kind === "walk" ? "itinerary.leg.walk" : "itinerary.leg.transit", {
      duration,
    });
  }
  return dayTripMinutes
    ? t("itinerary.leg.about", { duration: format.duration(dayTripMinutes) })
    : t("itinerary.leg.away", { distance: formatDistance(distanceMeters, t, format) });
}
