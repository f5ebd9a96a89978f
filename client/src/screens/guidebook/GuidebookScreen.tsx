import type { StaticScreenProps } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ErrorState } from "../../components/ErrorState";
import { TripView } from "../../components/trip/TripView";
import { useGuidebook } from "../../hooks/useGuidebook";
import type { Language } from "../../i18n/resources";
import type { Trip } from "../../sync";
import { Card, NavigationHeader, Screen, ScrollBody, SegmentedControl } from "../../ui";
import { BookCover } from "./BookCover";
import { ChapterList } from "./ChapterList";
import { GuidebookBanner } from "./GuidebookBanner";
import { GuidebookFooter } from "./GuidebookFooter";
import { GuidebookSummary } from "./GuidebookSummary";

const LANGUAGE_OPTIONS: { value: Language; label: string }[] = [
  { value: "ko", label: "한국어" },
  { value: "en", label: "English" },
];

export function GuidebookScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("guidebook.title")}>
      {(trip) => <TripGuidebook trip={trip} />}
    </TripView>
  );
}

function TripGuidebook({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const [chosenLanguage, setChosenLanguage] = useState<Language>();
  const guidebook = useGuidebook(trip, chosenLanguage);
  const hasLoadFailed = guidebook.status === "unknown" && Boolean(guidebook.error);

  return (
    <Screen>
      <NavigationHeader title={t("guidebook.title")} subtitle={trip.title} />
      {hasLoadFailed ? (
        <ScrollBody>
          <ErrorState error={guidebook.error} onRetry={guidebook.retry} />
        </ScrollBody>
      ) : (
        <>
          <ScrollBody>
            <GuidebookBanner guidebook={guidebook} />
            <Card gap={16} padding={20}>
              <BookCover trip={trip} language={guidebook.language} />
              <GuidebookSummary guidebook={guidebook} />
              <SegmentedControl
                options={LANGUAGE_OPTIONS}
                value={guidebook.language}
                onChange={setChosenLanguage}
              />
            </Card>
            <ChapterList />
          </ScrollBody>
          <GuidebookFooter tripId={trip.id} guidebook={guidebook} />
        </>
      )}
    </Screen>
  );
}
