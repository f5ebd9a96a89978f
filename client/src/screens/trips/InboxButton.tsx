import { useNavigation } from "@react-navigation/native";
import Bell from "lucide-react-native/icons/bell";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { UnreadBadge } from "../../components/UnreadBadge";
import { useUnreadCount } from "../../hooks/useInbox";
import { runSignedIn } from "../../hooks/useSignInGate";
import { IconButton } from "../../ui";

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();

  function openInbox(): void {
    navigation.navigate("Main", { screen: "Trips", params: { screen: "Inbox" } }, { pop: true });
  }

  return (
    <View>
      <IconButton
        icon={Bell}
        accessibilityLabel={
          unreadCount > 0 ? t("inbox.bellWithUnread", { number: unreadCount }) : t("inbox.title")
        }
        onPress={() => runSignedIn(openInbox)}
      />
      <UnreadBadge />
    </View>
  );
}
