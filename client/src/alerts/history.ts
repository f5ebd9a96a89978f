import { z } from "zod";
import { createPersistedAtom } from "../state/persistedAtom";
import { addCalendarDays, getToday } from "../utils/dates";

/** Longer than any lead time, so the segment of an older alert has departed. */
const RETENTION_DAYS = 120;

const timesSchema = z.record(z.string(), z.number());

/** By alert key. A key holds the account's id, so accounts on one phone do not mix. */
export const fireTimesAtom = createPersistedAtom("alertFireTimes", timesSchema, {});
export const dismissalTimesAtom = createPersistedAtom("alertDismissalTimes", timesSchema, {});

export function dropExpiredKeys(times: Record<string, number>): Record<string, number> {
  const oldestDeadline = addCalendarDays(getToday(), -RETENTION_DAYS);
  return Object.fromEntries(Object.entries(times).filter(([key]) => key >= oldestDeadline));
}
