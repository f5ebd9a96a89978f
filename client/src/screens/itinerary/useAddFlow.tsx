import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { DayPickerSheet } from "../../components/itinerary/DayPickerSheet";
import type { StopDay } from "../../utils/tripDays";
import { DayTripSheet } from "./DayTripSheet";

export type AddKind = "guide" | "ownPlace" | "note" | "dayTrip";

type AddFlow = { startAdding: (kind: AddKind) => void; sheet: ReactNode };

/** Adds to a date. If the date has several stops, it first asks for one of `days`. */
export function useAddFlow(tripId: string, days: StopDay[]): AddFlow {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [request, setRequest] = useState<{ kind: AddKind; day?: StopDay }>();
  const closeSheet = (): void => setRequest(undefined);

  function addToDay(kind: AddKind, day: StopDay): void {
    const params = { tripId, stopId: day.stopId, dayOffset: day.dayOffset };
    setRequest(kind === "dayTrip" ? { kind, day } : undefined);
    if (kind === "guide") navigation.navigate("AddFromGuide", params);
    if (kind === "ownPlace" || kind === "note") {
      navigation.navigate("NewDayItem", { ...params, kind });
    }
  }

  const onlyDay = days.length === 1 ? days[0] : undefined;
  return {
    startAdding: (kind) => (onlyDay ? addToDay(kind, onlyDay) : setRequest({ kind })),
    sheet: request?.day ? (
      <DayTripSheet tripId={tripId} day={request.day} onClose={closeSheet} />
    ) : (
      request && (
        <DayPickerSheet
          title={t("itinerary.whichCity")}
          days={days}
          onSelect={(day) => addToDay(request.kind, day)}
          onClose={closeSheet}
        />
      )
    ),
  };
}
