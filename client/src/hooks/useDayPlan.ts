import { replaceEqualDeep } from "@tanstack/react-query";
import { useEffect, useMemo, useRef } from "react";
import type { Trip } from "../sync";
import { buildDayPlans, type DayPlan } from "../utils/dayPlans";

/** An unchanged day keeps its identity across edits and syncs, so its memoised view is skipped. */
export function useDayPlans(trip: Trip): DayPlan[] {
  const previousPlans = useRef<DayPlan[]>([]);
  const plans = useMemo(() => replaceEqualDeep(previousPlans.current, buildDayPlans(trip)), [trip]);
  useEffect(() => {
    previousPlans.current = plans;
  }, [plans]);
  return plans;
}
