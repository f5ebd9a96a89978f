import { useTranslation } from "react-i18next";
import { Screen, TabHeader } from "../../ui";

export function StartScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <TabHeader title={t("common.tabs.start")} />
    </Screen>
  );
}
