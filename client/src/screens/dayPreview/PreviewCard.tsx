import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import { useTranslation } from "react-i18next";
import { waypointIcons } from "../../components/itinerary/dayMap";
import { formatLocalLeg } from "../../components/itinerary/formatLocalLeg";
import { getItemAppearance, getItemDetail } from "../../components/itinerary/itemAppearance";
import { useFormat } from "../../hooks/useFormat";
import {
  Button,
  Card,
  Column,
  IconButton,
  IconTile,
  ProgressBar,
  Row,
  radii,
  shadows,
  Text,
} from "../../ui";
import type { CameraFrame } from "./cameraPath";
import type { Playback } from "./usePlayback";

const PLAY_ICONS = { play: Play, pause: Pause, replay: RotateCcw } as const;

type Props = { frame: CameraFrame; frameCount: number; playback: Playback };

export function PreviewCard({ frame, frameCount, playback }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { subject, location, leg } = frame;
  const { index, isPlaying } = playback;
  const isLast = index === frameCount - 1;
  const action = isPlaying ? "pause" : isLast ? "replay" : "play";
  const facts = [
    subject.kind === "item" && subject.entry.time,
    leg && formatLocalLeg(leg, t, format),
  ];
  const detail =
    subject.kind === "item"
      ? getItemDetail(subject.entry.item, format)
      : t(`itinerary.waypoints.${subject.waypoint.kind}`);

  return (
    <Card gap={16} style={{ borderRadius: radii.sheet, ...shadows.floating }}>
      <Row gap={12} aria-live="polite" style={{ minHeight: 84 }}>
        <Column flex gap={2}>
          <Text variant="labelSmall" color="accent">
            {facts.filter(Boolean).join(" · ") || t("itinerary.preview.start")}
          </Text>
          <Text variant="title2" role="heading" numberOfLines={2}>
            {format.name(location)}
          </Text>
          {detail ? (
            <Text variant="bodySmall" color="muted" numberOfLines={2}>
              {detail}
            </Text>
          ) : null}
        </Column>
        {subject.kind === "item" ? (
          <IconTile {...getItemAppearance(subject.entry.item)} size={64} />
        ) : (
          <IconTile icon={waypointIcons[subject.waypoint.kind]} tone="neutral" size={64} />
        )}
      </Row>
      <ProgressBar fraction={(index + 1) / frameCount} />
      <Row gap={8}>
        <IconButton
          icon={SkipBack}
          variant="fill"
          accessibilityLabel={t("itinerary.preview.previous")}
          isDisabled={index === 0}
          onPress={() => playback.showFrame(index - 1)}
        />
        <Button
          flex
          label={t(`itinerary.preview.${action}`)}
          icon={PLAY_ICONS[action]}
          size="medium"
          isDisabled={frameCount === 1}
          onPress={playback.togglePlaying}
        />
        <IconButton
          icon={SkipForward}
          variant="fill"
          accessibilityLabel={t("itinerary.preview.next")}
          isDisabled={isLast}
          onPress={() => playback.showFrame(index + 1)}
        />
      </Row>
    </Card>
  );
}
