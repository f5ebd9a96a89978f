import { useNavigation } from "@react-navigation/native";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Route from "lucide-react-native/icons/route";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { canEditTrip, type Trip } from "../../sync";
import { ListCard, ListRow } from "../../ui";
import { preventWrap } from "../../utils/preventWrap";
import { countNights, getEndDate } from "../../utils/tripProgress";

/** What a quote will price. Each row leads to where it is changed. */
export function RouteConfirmation({ trip, onEdit }: { trip: Trip; onEdit?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = usePriceLabels();
  const navigation = useNavigation();
  const { getCityName } = useCities();
  const { startDate, days, party, stops } = trip;

  function formatStop({ cityId, nights }: Trip["stops"][number]): string {
    const length = nights === 0 ? t("route.dayVisit") : t("format.nights", { count: nights });
    return preventWrap(`${getCityName(cityId)} ${length}`);
  }

  function createEditAction(screenName: "Studio" | "TripSettings"): (() => void) | undefined {
    if (!canEditTrip(trip)) return undefined;
    return () => {
      onEdit?.();
      navigation.navigate(screenName, { tripId: trip.id });
    };
  }

  return (
    <ListCard inset={48}>
      <ListRow
        icon={Route}
        title={format.tripLength(countNights(trip), days)}
        subtitle={stops.map(formatStop).join(" → ")}
        onPress={createEditAction("Studio")}
      />
      <ListRow
        icon={CalendarRange}
        title={format.dateRange(startDate, getEndDate({ startDate, days }), { hasYear: true })}
        subtitle={t("quote.confirm.fromIncheon")}
        onPress={createEditAction("TripSettings")}
      />
      <ListRow
        icon={Users}
        title={`${labels.party(party)} · ${t("tripForm.rooms", { count: party.roomCount })}`}
        subtitle={t("tripForm.ages", { ages: party.ages.join(", ") })}
        onPress={createEditAction("TripSettings")}
      />
    </ListCard>
  );
}
