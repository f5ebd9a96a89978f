import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { studioDraftAtom } from "../../../state/studioDrafts";
import type { Trip } from "../../../sync";
import { HubTile } from "./HubTile";

export function StudioTile({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasDraft = useAtomValue(studioDraftAtom)(trip.id) !== undefined;
  return (
    <HubTile
      icon={Route}
      tone={hasDraft ? "amber" : "teal"}
      title={t("studio.title")}
      subtitle={
        hasDraft ? t("studio.unsaved") : t("studio.tileSubtitle", { count: trip.stops.length })
      }
      onPress={() => navigation.navigate("Studio", { tripId: trip.id })}
    />
  );
}
