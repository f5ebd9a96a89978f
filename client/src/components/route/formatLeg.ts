import type { TFunction } from "i18next";
import type { Leg } from "../../api/routes";
import type { Formatters } from "../../i18n/formatters";

const APPROXIMATE_STEP_MINUTES = 5;

/** "About 5h 20m by train and ferry". */
export function formatLeg(leg: Leg, t: TFunction, format: Formatters): string {
  const step = leg.isApproximate ? APPROXIMATE_STEP_MINUTES : 1;
  const duration = format.duration(Math.round(leg.scheduledMinutes / step) * step);
  const modes = [...new Set(leg.rides.map((ride) => t(`route.modes.${ride.mode}`)))].join(" + ");
  return t(leg.isApproximate ? "route.approximateLeg" : "route.leg", { duration, modes });
}
