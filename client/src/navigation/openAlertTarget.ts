import type { NotificationTarget } from "../adapters/notifier";
import { navigationRef } from "./navigationRef";

export function openAlertTarget({ tripId, segmentId }: NotificationTarget): void {
  if (tripId && segmentId) navigationRef.navigate("Booking", { tripId, segmentId });
  else if (tripId) navigationRef.navigate("Bookings", { tripId });
  else {
    const params = { screen: "MyTrips", pop: true } as const;
    navigationRef.navigate("Main", { screen: "Trips", params }, { pop: true });
  }
}
