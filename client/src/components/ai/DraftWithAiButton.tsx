import { useNavigation } from "@react-navigation/native";
import Sparkles from "lucide-react-native/icons/sparkles";
import { useTranslation } from "react-i18next";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePackGate } from "../../hooks/usePacks";
import { Button } from "../../ui";

export function DraftWithAiButton({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const gate = usePackGate("aiItinerary");
  return (
    <Button
      flex
      label={t("aiDraft.title")}
      icon={Sparkles}
      variant="ai"
      isDisabled={!isOnline}
      onPress={() => gate.runUnlocked(() => navigation.navigate("AiDraft", { tripId }))}
    />
  );
}
