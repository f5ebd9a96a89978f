import { useNavigation } from "@react-navigation/native";
import { useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import type { Recommendation } from "../../api/routes";
import { useSaveNewTrip } from "../../hooks/useSaveNewTrip";
import { draftAtom, EMPTY_DRAFT } from "../../state/draft";
import { Button, Footer } from "../../ui";

/** `route` is undefined while the draft's route loads. */
export function SaveRouteFooter({ route }: { route: Recommendation | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [draft, setDraft] = useAtom(draftAtom);
  const { saveTrip, isSaving } = useSaveNewTrip();

  function saveDraft(onSaved?: (tripId: string) => void): void {
    const { companions, party, startDate, days } = draft;
    if (!route || !startDate) return;
    const trip = { companions, party, startDate, days, stops: route.stops, legs: route.legs };
    saveTrip(trip, (tripId) => {
      setDraft(EMPTY_DRAFT);
      onSaved?.(tripId);
    });
  }

  return (
    <Footer>
      <Button
        label={t("studio.edit")}
        variant="secondary"
        isDisabled={!route || isSaving}
        onPress={() => saveDraft((tripId) => navigation.navigate("Studio", { tripId }))}
        flex
      />
      <Button
        label={t("trips.save")}
        isDisabled={!route}
        isLoading={isSaving}
        onPress={saveDraft}
        flex
      />
    </Footer>
  );
}
