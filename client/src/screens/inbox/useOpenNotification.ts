import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import { getThreadQuery } from "../../api/explore";
import { type InboxNotification, markNotificationRead } from "../../api/inbox";
import { useAction } from "../../hooks/useAction";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import { useTrips } from "../../hooks/useTrips";

/** Opens what a notification is about. If its comment is gone, a toast says so instead. */
export function useOpenNotification(): (notification: InboxNotification) => void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const openTrip = useOpenTrip();
  const trips = useTrips().data;

  return useAction(async ({ id, kind, tripId, subjectId, isRead }: InboxNotification) => {
    // A saved trip opens offline too; the notification then stays unread.
    if (!isRead) markNotificationRead(id).catch(() => undefined);
    if (kind === "plannerMessage") return navigation.navigate("Chat", { tripId });
    const commentId = kind === "comment" || kind === "reply" ? subjectId : null;
    if (!commentId) return openTrip(tripId);
    await queryClient.fetchQuery(getThreadQuery(tripId, commentId));
    if (trips?.some((trip) => trip.id === tripId)) openTrip(tripId, commentId);
    else navigation.navigate("PublicTrip", { tripId, commentId });
  }).mutate;
}
