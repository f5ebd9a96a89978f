import { useNavigation } from "@react-navigation/native";
import Inbox from "lucide-react-native/icons/inbox";
import { useTranslation } from "react-i18next";
import { UnreadCountTag } from "../../components/chat/UnreadCountTag";
import { usePlannerInbox } from "../../hooks/useChat";
import { Column, IconTile, ListCard, ListRow } from "../../ui";

export function PlannerInboxLink() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = usePlannerInbox().data?.pages[0]?.unreadCount;
  const summary = count ? t("chat.unread", { count }) : t("chat.inbox.upToDate");
  return (
    <Column paddingX={16} paddingY={4}>
      <ListCard>
        <ListRow
          leading={<IconTile icon={Inbox} tone="teal" />}
          title={t("chat.inbox.title")}
          subtitle={count === undefined ? undefined : summary}
          trailing={count ? <UnreadCountTag count={count} /> : undefined}
          onPress={() =>
            navigation.navigate("Main", { screen: "Trips", params: { screen: "PlannerInbox" } })
          }
        />
      </ListCard>
    </Column>
  );
}
