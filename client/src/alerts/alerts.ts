import { findRenewingEntitlement, hasPack, listActiveEntitlements } from "../state/packs";
import type { User } from "../state/session";
import { canEditTrip, type Segment, type Trip } from "../sync";
import { compareStrings } from "../utils/compareStrings";
import { getSegmentState } from "../utils/segments";

export type BookingAlert = {
  /** Starts with the deadline, so a deadline that moves is a new alert. */
  key: string;
  trip: Trip;
  segment: Segment;
};

/** The alerts that are due or to come, by deadline. */
export function listAlerts(
  trips: readonly Trip[],
  user: User | null,
  today: string,
): BookingAlert[] {
  if (!user?.prepAlertsOn || !hasPack(user, "self")) return [];
  const alerts = trips.filter(canEditTrip).flatMap((trip) =>
    trip.segments
      .filter(({ alertOn }) => alertOn)
      .filter((segment) => ["due", "upcoming"].includes(getSegmentState(segment, today)))
      .map((segment) => ({ key: `${segment.bookBy}/${user.id}/${segment.id}`, trip, segment })),
  );
  return alerts.sort((first, second) =>
    compareStrings(first.segment.bookBy, second.segment.bookBy),
  );
}

/** When the user's pack stops covering alerts; never, while a plan renews. */
export function getCoverageEndTime(user: User | null): number {
  if (findRenewingEntitlement(user)) return Number.POSITIVE_INFINITY;
  return Math.max(0, ...listActiveEntitlements(user).map(({ endsAt }) => Date.parse(endsAt)));
}
