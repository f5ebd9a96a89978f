import type { StaticScreenProps } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { Place } from "../../api/guides";
import { useSignInGate } from "../../hooks/useSignInGate";
import { useTripProgress } from "../../hooks/useTripProgress";
import { tripsAtom } from "../../sync";
import { AddPlaceSheet } from "./AddPlaceSheet";
import { CityGuide } from "./CityGuide";
import { getDayNumbersByPlaceId } from "./plannedDays";

export function CityGuideScreen({ route }: StaticScreenProps<{ cityId: string }>) {
  const { cityId } = route.params;
  const { t } = useTranslation();
  const runSignedIn = useSignInGate();
  const getProgress = useTripProgress();
  const trips = useAtomValue(tripsAtom).filter((trip) => getProgress(trip).status !== "done");
  const [placeToAdd, setPlaceToAdd] = useState<Place | null>(null);
  return (
    <>
      <CityGuide
        key={cityId}
        cityId={cityId}
        addLabel={t("guides.addToDay")}
        dayNumbersByPlaceId={getDayNumbersByPlaceId(trips, cityId)}
        onAdd={(place) =>
          runSignedIn(() => setPlaceToAdd(place), { message: t("guides.signInToAdd") })
        }
      />
      {placeToAdd && <AddPlaceSheet place={placeToAdd} onClose={() => setPlaceToAdd(null)} />}
    </>
  );
}
