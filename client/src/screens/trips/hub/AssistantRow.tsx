import { useNavigation } from "@react-navigation/native";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { usePackGate } from "../../../hooks/usePacks";
import type { Trip } from "../../../sync";
import { Icon, ListRow } from "../../../ui";

/** It opens without the pack too, because an earlier conversation stays readable. */
export function AssistantRow({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isUnlocked } = usePackGate("assistant");
  return (
    <ListRow
      leading={<Icon icon={Sparkles} color="ai" />}
      title={t("assistant.title")}
      value={t(isUnlocked ? "assistant.rowHint" : "packs.names.aiSelf")}
      onPress={() => navigation.navigate("Assistant", { tripId: trip.id })}
    />
  );
}
