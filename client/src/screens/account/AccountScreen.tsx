import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Bell from "lucide-react-native/icons/bell";
import FileText from "lucide-react-native/icons/file-text";
import Info from "lucide-react-native/icons/info";
import Languages from "lucide-react-native/icons/languages";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useUser } from "../../hooks/useSession";
import { useSignInGate } from "../../hooks/useSignInGate";
import { languagePreferenceAtom } from "../../state/language";
import { ListCard, ListRow, Screen, ScrollBody, TabHeader } from "../../ui";
import { AccountActions } from "./AccountActions";
import { CommunityCard } from "./CommunityCard";
import { LanguageSheet } from "./LanguageSheet";
import { PacksCard } from "./PacksCard";
import { GuestCard, ProfileCard } from "./ProfileCard";

const DOCUMENTS = [
  { document: "support", icon: LifeBuoy },
  { document: "terms", icon: FileText },
  { document: "privacy", icon: ShieldCheck },
] as const;

export function AccountScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const runSignedIn = useSignInGate();
  const languagePreference = useAtomValue(languagePreferenceAtom);
  const [isLanguageSheetOpen, setIsLanguageSheetOpen] = useState(false);

  return (
    <Screen>
      <TabHeader title={t("common.tabs.account")} />
      <ScrollBody>
        {user && <OfflineBanner message={t("account.offline")} />}
        {user ? <ProfileCard user={user} /> : <GuestCard />}
        <PacksCard user={user} />
        <ListCard inset={48}>
          <ListRow
            icon={Languages}
            title={t("account.language.title")}
            value={t(`account.language.${languagePreference}`)}
            onPress={() => setIsLanguageSheetOpen(true)}
          />
          <ListRow
            icon={Bell}
            title={t("account.notifications.title")}
            value={user ? t(user.prepAlertsOn ? "account.on" : "account.off") : undefined}
            onPress={() => runSignedIn(() => navigation.navigate("NotificationSettings"))}
          />
        </ListCard>
        {user && <CommunityCard user={user} />}
        <ListCard inset={48}>
          {DOCUMENTS.map(({ document, icon }) => (
            <ListRow
              key={document}
              icon={icon}
              title={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate("Legal", { document })}
            />
          ))}
          <ListRow
            icon={Info}
            title={t("credits.title")}
            onPress={() => navigation.navigate("Credits")}
          />
        </ListCard>
        {user && <AccountActions />}
      </ScrollBody>
      {isLanguageSheetOpen && <LanguageSheet onClose={() => setIsLanguageSheetOpen(false)} />}
    </Screen>
  );
}
