import { useNavigation } from "@react-navigation/native";
import Ban from "lucide-react-native/icons/ban";
import Flag from "lucide-react-native/icons/flag";
import { useTranslation } from "react-i18next";
import type { User } from "../../state/session";
import { ListCard, ListRow } from "../../ui";

export function CommunityCard({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListCard inset={48}>
      <ListRow
        icon={Ban}
        title={t("moderation.blockedUsers")}
        onPress={() => navigation.navigate("BlockedUsers")}
      />
      {user.isPlanner && (
        <ListRow
          icon={Flag}
          title={t("moderation.queue.title")}
          onPress={() => navigation.navigate("ReportQueue")}
        />
      )}
    </ListCard>
  );
}
