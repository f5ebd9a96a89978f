import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import Animated, { FadeIn, LayoutAnimationConfig } from "react-native-reanimated";
import { SyncBanner } from "../../components/SyncBanner";
import { TripView } from "../../components/trip/TripView";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { type ChecklistItem, canEditTrip, refreshTrip, type Trip } from "../../sync";
import {
  Card,
  ListCard,
  NavigationHeader,
  ProgressBar,
  Row,
  Screen,
  ScrollBody,
  SectionHeader,
  Text,
  tones,
} from "../../ui";
import { ChecklistRow } from "./ChecklistRow";
import { NewItemForm } from "./NewItemForm";

export function ChecklistScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("checklist.title")}>
      {(trip) => <Checklist trip={trip} />}
    </TripView>
  );
}

function Checklist({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const { refreshing, onRefresh } = usePullToRefresh(() => refreshTrip(trip.id));
  const canEdit = canEditTrip(trip);
  const routeItems = trip.checklist.filter(({ kind }) => kind !== "own");
  const ownItems = trip.checklist.filter(({ kind }) => kind === "own");
  const total = trip.checklist.length;
  const done = trip.checklist.filter(({ isDone }) => isDone).length;

  const renderList = (items: ChecklistItem[]) => (
    <LayoutAnimationConfig skipEntering>
      <ListCard inset={50}>
        {items.map((item) => (
          <Animated.View key={item.id} entering={FadeIn}>
            <ChecklistRow tripId={trip.id} item={item} canEdit={canEdit} />
          </Animated.View>
        ))}
      </ListCard>
    </LayoutAnimationConfig>
  );

  return (
    <Screen>
      <NavigationHeader title={t("checklist.title")} subtitle={trip.title} />
      <ScrollBody isRefreshing={refreshing} onRefresh={onRefresh}>
        <SyncBanner tripId={trip.id} />
        {total > 0 && (
          <Card gap={8}>
            <Row
              accessible
              accessibilityLabel={t("checklist.progress", { done, total })}
              gap={6}
              align="baseline"
            >
              <Text variant="numeralMedium">{done}</Text>
              <Text variant="label">{t("checklist.ofTotal", { total })}</Text>
            </Row>
            <ProgressBar fraction={done / total} color={tones.green.foreground} />
          </Card>
        )}
        <SectionHeader
          title={t("checklist.forRoute")}
          subtitle={t("checklist.forKoreanPassports")}
        />
        {routeItems.length > 0 && renderList(routeItems)}
        <Text variant="caption" color="muted">
          {t(routeItems.length > 0 ? "checklist.disclaimer" : "checklist.unsynced")}
        </Text>
        {(canEdit || ownItems.length > 0) && (
          <SectionHeader title={t("checklist.own")} subtitle={t("checklist.shared")} />
        )}
        {ownItems.length > 0 && renderList(ownItems)}
        {canEdit && <NewItemForm trip={trip} />}
      </ScrollBody>
    </Screen>
  );
}
