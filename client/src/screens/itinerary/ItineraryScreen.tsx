import type { StaticScreenProps } from "@react-navigation/native";
import Inbox from "lucide-react-native/icons/inbox";
import Plus from "lucide-react-native/icons/plus";
import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet, View } from "react-native";
import Animated, { useAnimatedRef } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DraftWithAiButton } from "../../components/ai/DraftWithAiButton";
import { SyncBanner } from "../../components/SyncBanner";
import { MemberAvatars } from "../../components/trip/TripHeading";
import { TripView } from "../../components/trip/TripView";
import { useDayPlan } from "../../hooks/useDayPlan";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useIsQueueWaiting } from "../../hooks/useSyncStatus";
import { useTripToday } from "../../hooks/useToday";
import { canEditTrip, refreshTrip, type Trip } from "../../sync";
import {
  BackButton,
  Button,
  colors,
  Footer,
  ListCard,
  ListRow,
  NavigationHeader,
  radii,
  SCREEN_MARGIN,
  Screen,
} from "../../ui";
import { DayActions } from "./DayActions";
import { DayStrip, UNSCHEDULED } from "./DayStrip";
import { DayView } from "./DayView";
import { JumpButton } from "./JumpButton";
import { listStripDays } from "./stripDays";
import { UnscheduledView } from "./UnscheduledView";
import { useAddFlow } from "./useAddFlow";

const MIN_DAYS_WITH_JUMP_BUTTON = 15;

/** Without `date`, it opens on today during the trip, and otherwise on the first day. */
export function ItineraryScreen({ route }: StaticScreenProps<{ tripId: string; date?: string }>) {
  const { t } = useTranslation();
  const { tripId, date } = route.params;
  return (
    <TripView tripId={tripId} title={t("itinerary.title")}>
      {(trip) => <Itinerary key={date} trip={trip} initialDate={date} />}
    </TripView>
  );
}

function Itinerary({ trip, initialDate }: { trip: Trip; initialDate?: string }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const scrollView = useAnimatedRef<Animated.ScrollView>();
  const pullToRefresh = usePullToRefresh(() => refreshTrip(trip.id));
  const isQueueWaiting = useIsQueueWaiting(trip.id);
  const today = useTripToday(trip);
  const days = useMemo(() => listStripDays(trip), [trip]);
  const [selection, setSelection] = useState(initialDate);
  const findDate = (date: string) => days.find((day) => day.date === date)?.date;
  const selectedPlan = useDayPlan(trip, findDate(selection ?? today) ?? trip.startDate);
  const plan = selection === UNSCHEDULED ? undefined : selectedPlan;
  const { startAdding, sheet } = useAddFlow(trip.id, plan?.stopDays ?? []);
  const unscheduledItems = trip.dayItems.filter(({ date }) => date === null);
  const canEdit = canEditTrip(trip);
  const canAdd = canEdit && plan !== undefined && plan.stopDays.length > 0;

  return (
    <Screen isFullBleed>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <NavigationHeader
          title={t("itinerary.title")}
          subtitle={isOnline ? trip.title : t("itinerary.savedOnPhone")}
          leading={<BackButton variant="fill" />}
          trailing={
            trip.days >= MIN_DAYS_WITH_JUMP_BUTTON ? (
              <JumpButton stops={trip.stops} today={findDate(today)} onSelect={setSelection} />
            ) : (
              trip.members.length > 1 && <MemberAvatars members={trip.members} />
            )
          }
        />
        <DayStrip
          days={days}
          today={today}
          unscheduledCount={unscheduledItems.length}
          selection={plan?.date ?? UNSCHEDULED}
          onSelect={setSelection}
        />
      </View>
      <Animated.ScrollView
        key={plan?.date}
        ref={scrollView}
        contentContainerStyle={[styles.body, { paddingBottom: 16 + (canAdd ? 0 : insets.bottom) }]}
        refreshControl={<RefreshControl {...pullToRefresh} />}
      >
        <SyncBanner tripId={trip.id} />
        {plan ? (
          <DayView
            tripId={trip.id}
            plan={plan}
            canEdit={canEdit}
            isQueueWaiting={isQueueWaiting}
            scrollView={scrollView}
          />
        ) : (
          <UnscheduledView
            tripId={trip.id}
            items={unscheduledItems}
            isQueueWaiting={isQueueWaiting}
          />
        )}
        {canAdd && <DayActions tripId={trip.id} plan={plan} onAdd={startAdding} />}
        {plan && unscheduledItems.length > 0 && (
          <ListCard>
            <ListRow
              icon={Inbox}
              title={t("itinerary.unscheduled.title")}
              value={String(unscheduledItems.length)}
              onPress={() => setSelection(UNSCHEDULED)}
            />
          </ListCard>
        )}
      </Animated.ScrollView>
      {canAdd && (
        <Footer>
          <DraftWithAiButton tripId={trip.id} />
          <Button
            flex
            label={t("itinerary.add.guide")}
            icon={Plus}
            onPress={() => startAdding("guide")}
          />
        </Footer>
      )}
      {sheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  body: { gap: 12, paddingTop: 16, paddingHorizontal: SCREEN_MARGIN },
});
