import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getDefaultParty } from "../api/catalog";
import type { Leg } from "../api/routes";
import { createTrip, type TripContent } from "../sync";
import { playSuccessHaptic, showToast } from "../ui";
import { useAction } from "./useAction";
import { useCities } from "./useCatalog";
import { useOpenTrip } from "./useOpenTrip";
import { runSignedIn } from "./useSignInGate";

export type NewTrip = Pick<TripContent, "companions" | "startDate" | "days"> & {
  /** Defaults to the first and last city. */
  title?: string;
  /** Defaults from `companions`. */
  party?: TripContent["party"] | null;
  stops: readonly Omit<TripContent["stops"][number], "id">[];
  legs?: Leg[];
};

type SaveNewTrip = {
  /** A guest signs in first. `onSaved` runs once Trip Detail is open. */
  saveTrip: (trip: NewTrip, onSaved?: (tripId: string) => void) => void;
  isSaving: boolean;
};

/** Saves one trip per mounted screen, however often `saveTrip` is called. */
export function useSaveNewTrip(): SaveNewTrip {
  const { t } = useTranslation();
  const { getCityName } = useCities();
  const openTrip = useOpenTrip();
  const [tripId] = useState(() => randomUUID());

  function getDefaultTitle({ stops }: NewTrip): string {
    const [first, ...others] = [...new Set(stops.map((stop) => getCityName(stop.cityId)))];
    const last = others.at(-1);
    return t(last ? "trips.defaultTitle" : "trips.defaultTitleOneCity", { first, last });
  }

  const save = useAction(
    async ({ trip, onSaved }: { trip: NewTrip; onSaved?: (tripId: string) => void }) => {
      const content = {
        ...trip,
        title: trip.title ?? getDefaultTitle(trip),
        party: trip.party ?? (await getDefaultParty(trip.companions)),
        stops: trip.stops.map((stop) => ({ ...stop, id: randomUUID() })),
      };
      await createTrip(tripId, content, trip.legs);
      openTrip(tripId);
      playSuccessHaptic();
      showToast({ message: t("trips.saved") });
      onSaved?.(tripId);
    },
  );

  return {
    saveTrip: (trip, onSaved) =>
      runSignedIn(() => save.mutate({ trip, onSaved }), { message: t("trips.signInToSave") }),
    isSaving: save.isPending,
  };
}
