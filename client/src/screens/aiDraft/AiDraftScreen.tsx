import type { StaticScreenProps } from "@react-navigation/native";
import Lock from "lucide-react-native/icons/lock";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { DraftPreferences } from "../../api/assistant";
import { AiIntro } from "../../components/ai/AiIntro";
import { ErrorState } from "../../components/ErrorState";
import { TripView } from "../../components/trip/TripView";
import { type DraftRequest, useItineraryDraft } from "../../hooks/useItineraryDraft";
import { usePackGate } from "../../hooks/usePacks";
import { canEditTrip, type Trip } from "../../sync";
import {
  Button,
  IconButton,
  IconTile,
  NavigationHeader,
  Screen,
  ScrollBody,
  SkeletonRows,
  StateCard,
} from "../../ui";
import { DraftOptions } from "./DraftOptions";
import { DraftPreview } from "./DraftPreview";

const DEFAULT_PREFERENCES: DraftPreferences = { pace: "balanced", interests: [] };

export function AiDraftScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("aiDraft.title")}>
      {(trip) => <AiDraft trip={trip} />}
    </TripView>
  );
}

function AiDraft({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const gate = usePackGate("aiItinerary");
  // Set while the user chooses the options of a draft.
  const [options, setOptions] = useState<DraftPreferences>();
  const { latest, request, error, send, dismiss } = useItineraryDraft(trip.id, () =>
    setOptions(undefined),
  );
  const draft = latest.data;
  const sendUnlocked = (next: DraftRequest) => gate.runUnlocked(() => send(next));
  const openOptions = () => draft && setOptions({ pace: draft.pace, interests: draft.interests });
  const isPreviewShown = draft && !options && (!request || request.date) && canEditTrip(trip);

  function renderBody() {
    if (!canEditTrip(trip)) {
      return (
        <ScrollBody>
          <StateCard
            illustration={<IconTile icon={Lock} tone="neutral" size={64} isRound />}
            title={t("aiDraft.viewOnly.title")}
            message={t("aiDraft.viewOnly.message")}
          />
        </ScrollBody>
      );
    }
    if (isPreviewShown) {
      const { pace, interests, id: baseDraftId } = draft;
      return (
        <DraftPreview
          trip={trip}
          draft={draft}
          redraft={request?.date ? { date: request.date, error } : undefined}
          onRedraft={(date) => sendUnlocked({ pace, interests, baseDraftId, date })}
          onRestart={openOptions}
        />
      );
    }
    if (request && error) {
      return (
        <ScrollBody>
          <ErrorState error={error} onRetry={() => sendUnlocked(request)} />
          <Button
            label={t("aiDraft.changeOptions")}
            icon={SlidersHorizontal}
            variant="surface"
            size="medium"
            onPress={dismiss}
          />
        </ScrollBody>
      );
    }
    if (request || latest.isLoading) {
      return (
        <ScrollBody>
          {request && (
            <AiIntro title={t("aiDraft.pending.title")} message={t("aiDraft.pending.message")} />
          )}
          <SkeletonRows rowCount={5} />
        </ScrollBody>
      );
    }
    const preferences = options ?? DEFAULT_PREFERENCES;
    return (
      <DraftOptions
        trip={trip}
        preferences={preferences}
        isUnlocked={gate.isUnlocked}
        onChange={setOptions}
        onSubmit={() => sendUnlocked(preferences)}
        onCancel={draft ? () => setOptions(undefined) : undefined}
      />
    );
  }

  return (
    <Screen>
      <NavigationHeader
        title={t("aiDraft.title")}
        subtitle={trip.title}
        trailing={
          isPreviewShown && (
            <IconButton
              icon={SlidersHorizontal}
              accessibilityLabel={t("aiDraft.changeOptions")}
              isDisabled={!!request && !error}
              onPress={() => {
                dismiss();
                openOptions();
              }}
            />
          )
        }
      />
      {renderBody()}
    </Screen>
  );
}
