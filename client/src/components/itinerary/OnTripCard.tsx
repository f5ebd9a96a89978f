import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useCatalog, useCities } from "../../hooks/useCatalog";
import { useDayPlan } from "../../hooks/useDayPlan";
import { useNow } from "../../hooks/useNow";
import { useTripProgress } from "../../hooks/useTripProgress";
import { type Trip, tripsAtom } from "../../sync";
import { Column, colors, Icon, Row, radii, Tag, Text, TouchableCard } from "../../ui";
import { buildAgenda, getAgendaProgress } from "../../utils/agenda";
import type { DayPlan } from "../../utils/dayPlans";
import { RemoteImage } from "../RemoteImage";
import { useAgendaText } from "./useAgendaText";
import { useDayTitle } from "./useDayTitle";

/** One card for each trip that is under way. Otherwise it is empty. */
export function OnTripCards() {
  const now = useNow();
  const getProgress = useTripProgress();
  const trips = useAtomValue(tripsAtom);
  const hasTimeZones = useCatalog().data !== undefined;
  return (hasTimeZones ? trips : [])
    .map((trip) => ({ trip, ...getProgress(trip) }))
    .filter(({ status }) => status === "travelling")
    .map(({ trip, today }) => <TripToday key={trip.id} trip={trip} today={today} now={now} />);
}

function TripToday({ trip, today, now }: { trip: Trip; today: string; now: number }) {
  const plan = useDayPlan(trip, today);
  return plan ? <OnTripCard trip={trip} plan={plan} now={now} /> : null;
}

function OnTripCard({ trip, plan, now }: { trip: Trip; plan: DayPlan; now: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCity } = useCities();
  const getText = useAgendaText();
  const title = useDayTitle(plan) || trip.title;
  const rows = buildAgenda(plan, (cityId) => getCity(cityId)?.timezone);
  const { current, next } = getAgendaProgress(rows, now);
  const row = current ?? next;
  const summary = row
    ? [t(current ? "onTrip.now" : "onTrip.next"), !current && row.time, getText(row).title]
        .filter(Boolean)
        .join(" · ")
    : t("onTrip.cardHint");
  const cityId = (plan.stopDays.at(-1) ?? trip.stops.at(-1))?.cityId ?? "";
  const params = { screen: "OnTrip", params: { tripId: trip.id }, initial: false } as const;

  return (
    <TouchableCard
      accessibilityLabel={`${t("onTrip.title")}, ${title}, ${summary}`}
      style={styles.card}
      onPress={() => navigation.navigate("Main", { screen: "Trips", params })}
    >
      <RemoteImage path={getCity(cityId)?.imagePath} style={styles.poster} />
      <Column flex gap={4}>
        <Row gap={8}>
          <Tag
            label={t("trips.dayNumber", { number: plan.dayNumber })}
            tone="accent"
            background="solid"
            isPill
          />
          <Text variant="labelSmall" color="mutedOnDark">
            {t("onTrip.title")}
          </Text>
        </Row>
        <Text variant="title2" color="onDark" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="bodySmall" color="mutedOnDark" numberOfLines={2}>
          {summary}
        </Text>
      </Column>
      <Icon icon={ChevronRight} size={18} color="mutedOnDark" />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    padding: 12,
    backgroundColor: colors.primary,
  },
  poster: { width: 66, height: 84, borderRadius: radii.thumbnail },
});
