import { useNavigation } from "@react-navigation/native";
import TrainFront from "lucide-react-native/icons/train-front";
import { useTranslation } from "react-i18next";
import { useEurail } from "../../../hooks/useEurail";
import { useFormat } from "../../../hooks/useFormat";
import { usePackGate } from "../../../hooks/usePacks";
import type { Trip } from "../../../sync";
import { HubTile } from "./HubTile";

/** Shows a Self Pack holder what the best pass saves. */
export function EurailTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const gate = usePackGate("eurail");
  const comparison = useEurail(trip).query.data;

  function getAdvice(): string {
    if (!gate.isUnlocked || !comparison) return t("eurail.tile.question");
    const [pass] = comparison.passes;
    if (!pass || !comparison.paysOff) return t("eurail.verdict.singlesWin");
    return t("eurail.tile.recommended", {
      amount: format.won(pass.savingKrw),
    });
  }

  return (
    <HubTile
      icon={TrainFront}
      tone="green"
      title={t("eurail.tile.title")}
      subtitle={getAdvice()}
      onPress={() => gate.runUnlocked(() => navigation.navigate("Eurail", { tripId: trip.id }))}
    />
  );
}
