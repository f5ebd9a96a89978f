import { getDefaultStore } from "jotai";
import { pendingShareTokenAtom } from "../state/invitation";
import { navigationRef } from "./navigationRef";

/** Reopens the invitation that was open when the app ended, unless a link launched the app. */
export function resumeInvitation(): void {
  const token = getDefaultStore().get(pendingShareTokenAtom);
  if (token && navigationRef.getCurrentRoute()?.name === "Start") {
    navigationRef.navigate("JoinTrip", { token });
  }
}
