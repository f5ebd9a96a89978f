import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { TripView } from "../../components/trip/TripView";
import { useDayItemAppender } from "../../hooks/useAppendDayItem";
import type { StopDayKey } from "../../utils/tripDays";
import { ItemForm } from "./ItemForm";

type Params = StopDayKey & { tripId: string; kind: "ownPlace" | "note" };

export function NewDayItemScreen({ route }: StaticScreenProps<Params>) {
  const { t } = useTranslation();
  const { tripId, kind, stopId, dayOffset } = route.params;
  const appendItem = useDayItemAppender();
  const title = t(`itinerary.form.new.${kind}`);
  return (
    <TripView tripId={tripId} title={title}>
      {(trip) => (
        <ItemForm
          trip={trip}
          title={title}
          kind={kind}
          initial={{ stopId, dayOffset, note: "", startTime: null, ownPlace: null }}
          onSave={(fields) => appendItem({ tripId, ...fields })}
        />
      )}
    </TripView>
  );
}
