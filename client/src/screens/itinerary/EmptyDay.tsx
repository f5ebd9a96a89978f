import { useNavigation } from "@react-navigation/native";
import MapPinPlus from "lucide-react-native/icons/map-pin-plus";
import Route from "lucide-react-native/icons/route";
import { useTranslation } from "react-i18next";
import { Column, IconTile, StateCard } from "../../ui";
import type { DayPlan } from "../../utils/dayPlans";

type Props = { tripId: string; plan: DayPlan; canEdit: boolean };

/** Renders nothing for a day with an item or a journey. */
export function EmptyDay({ tripId, plan, canEdit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasContent = plan.stopDays.some((day) => day.entries.length + day.departures.length > 0);
  if (hasContent || plan.arrivals.length > 0) return null;

  const hasStop = plan.stopDays.length > 0;
  const state = hasStop ? "noItems" : "noStop";
  const openStudio = {
    label: t("itinerary.empty.openStudio"),
    onPress: () => navigation.navigate("Studio", { tripId }),
  };
  return (
    <Column paddingY={4}>
      <StateCard
        illustration={<IconTile icon={hasStop ? MapPinPlus : Route} size={64} isRound />}
        title={t(`itinerary.empty.${state}Title`)}
        message={t(canEdit ? `itinerary.empty.${state}Message` : "itinerary.empty.viewerMessage")}
        action={canEdit && !hasStop ? openStudio : undefined}
      />
    </Column>
  );
}
