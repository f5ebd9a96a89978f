import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import Luggage from "lucide-react-native/icons/luggage";
import Plus from "lucide-react-native/icons/plus";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import type { Place } from "../../api/guides";
import { QueryView } from "../../components/QueryView";
import { useAppendDayItem } from "../../hooks/useAppendDayItem";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { useTripProgress } from "../../hooks/useTripProgress";
import { useTrips } from "../../hooks/useTrips";
import { canEditTrip, type Trip } from "../../sync";
import {
  Icon,
  IconTile,
  ListCard,
  ListRow,
  SelectionMark,
  Sheet,
  StateCard,
  Tag,
  Text,
} from "../../ui";
import { listStopDays, type StopDay } from "../../utils/tripDays";
import { getEndDate } from "../../utils/tripProgress";
import { hasPlaceOnDay, listDayItems } from "./plannedDays";
import { isClosedOnDate } from "./weekdays";

type Props = { place: Place; onClose: () => void };

export function AddPlaceSheet({ place, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useTrips();
  const getProgress = useTripProgress();
  const canAddTo = (trip: Trip) => canEditTrip(trip) && getProgress(trip).status !== "done";
  return (
    <Sheet
      title={t("guides.picker.title", { name: format.name(place) })}
      background="page"
      onClose={onClose}
    >
      <QueryView query={query}>
        {(trips) => <TripChoice trips={trips.filter(canAddTo)} place={place} onClose={onClose} />}
      </QueryView>
    </Sheet>
  );
}

function TripChoice({ trips, place, onClose }: Props & { trips: Trip[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [tripId, setTripId] = useState<string>();
  const [isChoosingTrip, setIsChoosingTrip] = useState(false);
  const trip =
    trips.find(({ id }) => id === tripId) ??
    trips.find(({ stops }) => stops.some((stop) => stop.cityId === place.cityId)) ??
    trips[0];

  function startTrip(): void {
    onClose();
    navigation.navigate("CardPicker");
  }

  if (!trip) {
    return (
      <StateCard
        illustration={<IconTile icon={Luggage} size={64} isRound />}
        title={t("guides.picker.noTripTitle")}
        message={t("guides.picker.noTripMessage")}
        action={{ label: t("guides.picker.startTrip"), onPress: startTrip }}
      />
    );
  }
  if (isChoosingTrip) {
    return (
      <ListCard>
        {trips.map((option) => (
          <TripRow
            key={option.id}
            trip={option}
            trailing={<SelectionMark kind="radio" isOn={option === trip} />}
            onPress={() => {
              setTripId(option.id);
              setIsChoosingTrip(false);
            }}
          />
        ))}
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        <TripRow
          trip={trip}
          trailing={trips.length > 1 && <Icon icon={ChevronDown} size={18} color="muted" />}
          onPress={trips.length > 1 ? () => setIsChoosingTrip(true) : undefined}
        />
      </ListCard>
      <DayChoice trip={trip} place={place} onClose={onClose} />
    </>
  );
}

function TripRow({ trip, ...props }: { trip: Trip; trailing: ReactNode; onPress?: () => void }) {
  const dates = useFormat().dateRange(trip.startDate, getEndDate(trip), { hasYear: true });
  return <ListRow icon={Luggage} title={trip.title} subtitle={dates} {...props} />;
}

function DayChoice({ trip, place, onClose }: Props & { trip: Trip }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const appendDayItem = useAppendDayItem();
  const allDays = listStopDays(trip);
  const cityDays = allDays.filter((day) => day.cityId === place.cityId);

  function addToDay({ stopId, dayOffset }: StopDay): void {
    if (appendDayItem.isPending) return;
    appendDayItem.mutate({ tripId: trip.id, stopId, dayOffset, place }, { onSuccess: onClose });
  }

  function renderDay(day: StopDay) {
    const isAdded = hasPlaceOnDay(trip, day, place);
    const itemCount = t("guides.itemCount", { count: listDayItems(trip, day).length });
    const closedLabel = isClosedOnDate(place, day.date) ? t("guides.picker.closed") : undefined;
    return (
      <ListRow
        key={`${day.stopId}/${day.dayOffset}`}
        title={t("guides.picker.day", {
          number: day.dayNumber,
          date: format.date(day.date, "weekdayDayMonth"),
        })}
        subtitle={`${getCityName(day.cityId)} · ${itemCount}`}
        value={closedLabel}
        trailing={
          isAdded ? (
            <Tag label={t("guides.picker.added")} icon={Check} tone="green" isPill />
          ) : (
            <Icon icon={Plus} color={closedLabel ? "muted" : "accent"} />
          )
        }
        onPress={isAdded ? undefined : () => addToDay(day)}
      />
    );
  }

  return (
    <>
      {cityDays.length === 0 && (
        <Text variant="bodySmall" color="muted">
          {t("guides.picker.dayTrip", { city: getCityName(place.cityId) })}
        </Text>
      )}
      <ListCard>{(cityDays.length > 0 ? cityDays : allDays).map(renderDay)}</ListCard>
    </>
  );
}
