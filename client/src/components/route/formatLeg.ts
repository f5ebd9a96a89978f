import type { TFunction } from "i18next";
import type { Leg } from "../../api/routes";
import type { Formatters } from "../../i18n/formatters";

const APPROXIMATE_STEP_MINUTES = 5;

/** "About 5h 20m by train and ferry". */
export function formatLeg(leg: Leg, t: TFunction, format: Formatters): string {
  const duration = formatLegDuration(leg, t, format);
  const modes = [...new Set(leg.rides.map((ride) => t(`route.modes.${ride.mode}`)))].join(" + ");
  return t("route.leg", { duration, modes });
}

/** "About 5h 20m". */
export function formatLegDuration(leg: Leg, t: TFunction, format: Formatters): string {
  if (!leg.isApproximate) return format.duration(leg.scheduledMinutes);
  const stepCount = Math.round(leg.scheduledMinutes / APPROXIMATE_STEP_MINUTES);
  const duration = format.duration(stepCount * APPROXIMATE_STEP_MINUTES);
  return t("route.approximateDuration", { duration });
}
