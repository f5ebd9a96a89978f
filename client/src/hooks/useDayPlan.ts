import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";
import type { Trip } from "../sync";
import { buildDayPlan, type DayPlan } from "../utils/dayPlans";

/** An unchanged day keeps its identity across edits and syncs, so its memoised view is skipped. */
export function useDayPlan(trip: Trip, date: string): DayPlan | undefined {
  const previousPlan = useRef<DayPlan>(undefined);
  const plan = useMemo(
    () => replaceEqualDeep(previousPlan.current, buildDayPlan(trip, date)),
    [trip, date],
  );
  useEffect(() => {
    previousPlan.current = plan;
  }, [plan]);
  return plan;
}
