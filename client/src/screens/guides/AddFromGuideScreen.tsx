import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import type { Place } from "../../api/guides";
import { EmptyState } from "../../components/EmptyState";
import { TripView } from "../../components/trip/TripView";
import { useAppendDayItem } from "../../hooks/useAppendDayItem";
import { useFormat } from "../../hooks/useFormat";
import { canEditTrip, type Trip } from "../../sync";
import {
  Button,
  Column,
  Footer,
  NavigationHeader,
  Screen,
  ScrollBody,
  showToast,
  Text,
} from "../../ui";
import { isSameStopDay, listStopDays, type StopDay, type StopDayKey } from "../../utils/tripDays";
import { CityGuide } from "./CityGuide";
import { getDayNumbersByPlaceId, hasPlaceOnDay, listDayItems } from "./plannedDays";

/** The guide of a day's city, in which one tap adds a place to that day. */
export function AddFromGuideScreen({ route }: StaticScreenProps<StopDayKey & { tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("guides.addFromGuide")}>
      {(trip) => {
        const day = listStopDays(trip).find((other) => isSameStopDay(other, route.params));
        return day && canEditTrip(trip) ? <DayGuide trip={trip} day={day} /> : <UnavailableDay />;
      }}
    </TripView>
  );
}

function DayGuide({ trip, day }: { trip: Trip; day: StopDay }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const appendDayItem = useAppendDayItem();
  const number = day.dayNumber;
  const items = listDayItems(trip, day);
  const dayNumbersByPlaceId = getDayNumbersByPlaceId([trip], day.cityId);
  // A place that is also on an earlier day shows this one.
  for (const { placeId } of items) if (placeId) dayNumbersByPlaceId.set(placeId, number);

  function addPlace(place: Place): void {
    if (hasPlaceOnDay(trip, day, place)) {
      showToast({ message: t("guides.alreadyOnDay", { number }) });
    } else if (!appendDayItem.isPending) {
      appendDayItem.mutate({
        tripId: trip.id,
        stopId: day.stopId,
        dayOffset: day.dayOffset,
        place,
      });
    }
  }

  return (
    <Column flex>
      <CityGuide
        cityId={day.cityId}
        addLabel={t("guides.add")}
        dayNumbersByPlaceId={dayNumbersByPlaceId}
        onAdd={addPlace}
      />
      <Footer>
        <Column flex>
          <Text variant="label">{t("guides.addingToDay", { number })}</Text>
          <Text variant="caption" color="muted">
            {format.date(day.date, "weekdayDayMonth")} ·{" "}
            {t("guides.itemCount", { count: items.length })}
          </Text>
        </Column>
        <Button label={t("common.done")} size="medium" onPress={navigation.goBack} />
      </Footer>
    </Column>
  );
}

function UnavailableDay() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationHeader title={t("guides.addFromGuide")} />
      <ScrollBody>
        <EmptyState
          title={t("guides.dayGoneTitle")}
          message={t("guides.dayGoneMessage")}
          action={{ label: t("guides.backToItinerary"), onPress: navigation.goBack }}
        />
      </ScrollBody>
    </Screen>
  );
}
