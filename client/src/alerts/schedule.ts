import { addDays } from "date-fns/addDays";
import { parseISO } from "date-fns/parseISO";
import { setHours } from "date-fns/setHours";
import { startOfDay } from "date-fns/startOfDay";
import type { BookingAlert } from "./alerts";

/** iOS keeps this many of an app's pending notifications and drops the rest. */
export const MAX_SCHEDULED_COUNT = 64;

// On the phone's clock.
const ALERT_HOUR = 10;
const EVENING_HOUR = 20;
/** Leaves time to finish editing before the alert for a deadline that has already passed. */
const LATE_ALERT_DELAY_MS = 10 * 60 * 1000;

export type AlertGroup = { fireTime: number; alerts: BookingAlert[] };

/** When each alert was scheduled to fire, by key. One whose time has passed has fired. */
export type FireTimes = Record<string, number>;

/** One group a day, earliest first. An alert that has fired is in none. */
export function groupAlerts(
  alerts: readonly BookingAlert[],
  fireTimes: FireTimes,
  now: number,
  endTime: number,
): AlertGroup[] {
  const groupsByDay = new Map<number, AlertGroup>();
  for (const alert of alerts) {
    const fireTime = getFireTime(alert, fireTimes[alert.key], now);
    if (fireTime <= now || fireTime >= endTime) continue;
    const day = startOfDay(fireTime).getTime();
    const group = groupsByDay.get(day) ?? { fireTime, alerts: [] };
    group.fireTime = Math.max(group.fireTime, fireTime);
    group.alerts.push(alert);
    groupsByDay.set(day, group);
  }
  const groups = [...groupsByDay.values()].sort(
    (first, second) => first.fireTime - second.fireTime,
  );
  return groups.slice(0, MAX_SCHEDULED_COUNT);
}

/** The times of the alerts that have fired, and of those in `groups`. */
export function recordFireTimes(
  fireTimes: FireTimes,
  groups: readonly AlertGroup[],
  now: number,
): FireTimes {
  return Object.fromEntries([
    ...Object.entries(fireTimes).filter(([, fireTime]) => fireTime <= now),
    ...groups.flatMap(({ fireTime, alerts }) => alerts.map(({ key }) => [key, fireTime])),
  ]);
}

function getFireTime(alert: BookingAlert, recordedTime: number | undefined, now: number): number {
  if (recordedTime !== undefined && recordedTime <= now) return recordedTime;
  const deadlineTime = getAlertHourOn(parseISO(alert.segment.bookBy));
  if (deadlineTime > now) return deadlineTime;
  if (recordedTime !== undefined) return recordedTime;
  const soon = new Date(now + LATE_ALERT_DELAY_MS);
  if (soon.getHours() >= EVENING_HOUR) return getAlertHourOn(addDays(soon, 1));
  return Math.max(soon.getTime(), getAlertHourOn(soon));
}

function getAlertHourOn(day: Date): number {
  return setHours(startOfDay(day), ALERT_HOUR).getTime();
}
