import type { StaticScreenProps } from "@react-navigation/native";
import Box from "lucide-react-native/icons/box";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useAdapters } from "../../adapters";
import { DayPill } from "../../components/itinerary/DayPill";
import { createDayLines, createDayPins } from "../../components/itinerary/dayMap";
import { OfflineBanner } from "../../components/OfflineBanner";
import { TripView } from "../../components/trip/TripView";
import { useDayPlan } from "../../hooks/useDayPlan";
import { useFormat } from "../../hooks/useFormat";
import type { Trip } from "../../sync";
import {
  BackButton,
  FloatingHeader,
  HEADER_HEIGHT,
  IconTile,
  NavigationHeader,
  SCREEN_MARGIN,
  Screen,
  ScrollBody,
  StateCard,
  useBottomPadding,
} from "../../ui";
import { buildCameraPath, type CameraFrame, CUT_MS } from "./cameraPath";
import { PreviewCard } from "./PreviewCard";
import { usePlayback } from "./usePlayback";

export function DayPreviewScreen({ route }: StaticScreenProps<{ tripId: string; date: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("itinerary.preview.title")}>
      {(trip) => <DayPreview trip={trip} date={route.params.date} />}
    </TripView>
  );
}

function DayPreview({ trip, date }: { trip: Trip; date: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { MapView } = useAdapters();
  const { top } = useSafeAreaInsets();
  const bottom = useBottomPadding();
  const [cardHeight, setCardHeight] = useState(0);
  const plan = useDayPlan(trip, date);
  const frames = plan ? buildCameraPath(plan) : [];
  const playback = usePlayback(frames);
  const frame = frames[playback.index];
  const [move, setMove] = useState({ index: 0, fromIndex: 0 });
  if (move.index !== playback.index) setMove({ index: playback.index, fromIndex: move.index });
  if (!plan || !frame) return <NoPlaces />;

  // Previous and the pins can also lead into another city.
  const isCut = frames[move.fromIndex]?.cityId !== frame.cityId;
  const stopDays = plan.stopDays.filter(({ cityId }) => cityId === frame.cityId);
  const pins = createDayPins(stopDays, format, {
    selectedItemId: getItemId(frame),
    onPressItem: (id) => playback.showFrame(frames.findIndex((other) => getItemId(other) === id)),
  });
  return (
    <Screen isFullBleed>
      <MapView
        camera={isCut ? { ...frame.camera, durationMs: CUT_MS } : frame.camera}
        insets={{ top: top + HEADER_HEIGHT, bottom: bottom + cardHeight }}
        lines={createDayLines(stopDays)}
        pins={pins}
      />
      <FloatingHeader>
        <BackButton variant="floating" />
        <DayPill plan={{ ...plan, stopDays }} />
      </FloatingHeader>
      <View
        style={[styles.card, { bottom }]}
        onLayout={(event) => setCardHeight(event.nativeEvent.layout.height)}
      >
        <OfflineBanner message={t("itinerary.preview.offline")} />
        <PreviewCard frame={frame} frameCount={frames.length} playback={playback} />
      </View>
    </Screen>
  );
}

function getItemId({ subject }: CameraFrame): string | undefined {
  return subject.kind === "item" ? subject.entry.item.id : undefined;
}

function NoPlaces() {
  const { t } = useTranslation();
  return (
    <Screen>
      <NavigationHeader title={t("itinerary.preview.title")} />
      <ScrollBody>
        <StateCard
          illustration={<IconTile icon={Box} size={64} isRound />}
          title={t("itinerary.preview.emptyTitle")}
          message={t("itinerary.preview.emptyMessage")}
        />
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { position: "absolute", left: SCREEN_MARGIN, right: SCREEN_MARGIN, gap: 8 },
});
