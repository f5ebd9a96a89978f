import { useNavigation } from "@react-navigation/native";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Lock from "lucide-react-native/icons/lock";
import Route from "lucide-react-native/icons/route";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { canEditTrip, type Trip } from "../../sync";
import { Button, Column, ListCard, ListRow, Text } from "../../ui";
import { addCalendarDays } from "../../utils/dates";
import type { QuoteRequest } from "./useQuoteRequest";

/** What a quote will price. Each row leads to where it is changed. */
export function RouteConfirmation({ trip, onEdit }: { trip: Trip; onEdit?: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labels = usePriceLabels();
  const navigation = useNavigation();
  const { getCityName } = useCities();
  const { startDate, days, party, stops } = trip;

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
        title={stops.map(({ cityId }) => getCityName(cityId)).join(" → ")}
        subtitle={stops.map(({ nights }) => t("format.nights", { count: nights })).join(" · ")}
        onPress={createEditAction("Studio")}
      />
      <ListRow
        icon={CalendarRange}
        title={format.dateRange(startDate, addCalendarDays(startDate, days - 1), { hasYear: true })}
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

export function RequestButton({ request }: { request: QuoteRequest }) {
  const { t } = useTranslation();
  return (
    <Column gap={8} style={{ flexGrow: 1, flexShrink: 1 }}>
      <Text variant="caption" color="muted" align="center">
        {request.blockedReason ?? t(`quote.confirm.notes.${request.access}`)}
      </Text>
      <Button
        label={t(`quote.confirm.buttons.${request.access}`)}
        icon={request.access === "locked" ? Lock : undefined}
        isDisabled={request.blockedReason !== null}
        isLoading={request.isSending}
        onPress={request.send}
      />
    </Column>
  );
}
