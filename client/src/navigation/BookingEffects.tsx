import { useEffect } from "react";
import { useAdapters } from "../adapters";
import { useAlertSchedule } from "../hooks/useAlertSchedule";
import { useTicketFileDownloads } from "../hooks/useTicketFileDownloads";
import { openAlertTarget } from "./openAlertTarget";

/** Mounted once navigation is ready. A component of its own, so that edits re-render only it. */
export function BookingEffects() {
  const { notifier } = useAdapters();
  useAlertSchedule();
  useTicketFileDownloads();
  useEffect(() => notifier.subscribeToTaps(openAlertTarget), [notifier]);
  return null;
}
