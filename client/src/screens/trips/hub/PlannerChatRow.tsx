import { useNavigation } from "@react-navigation/native";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import { useTranslation } from "react-i18next";
import { UnreadCountTag } from "../../../components/chat/UnreadCountTag";
import { findChatContact, useChat } from "../../../hooks/useChat";
import type { Trip } from "../../../sync";
import { ListRow } from "../../../ui";

export function PlannerChatRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useChat(trip).data?.pages[0]?.unreadCount ?? 0;
  const contact = findChatContact(trip);
  return (
    <ListRow
      icon={MessagesSquare}
      title={t(trip.kind === "consultation" ? "chat.title" : "chat.request.title")}
      value={count > 0 ? t("chat.newMessages", { count }) : contact?.displayName}
      trailing={count > 0 ? <UnreadCountTag count={count} /> : undefined}
      onPress={() => navigation.navigate("Chat", { tripId: trip.id })}
    />
  );
}
