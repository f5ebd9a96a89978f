import Bus from "lucide-react-native/icons/bus-front";
import CableCar from "lucide-react-native/icons/cable-car";
import Footprints from "lucide-react-native/icons/footprints";
import Ship from "lucide-react-native/icons/ship";
import TrainFront from "lucide-react-native/icons/train-front";
import TrainFrontTunnel from "lucide-react-native/icons/train-front-tunnel";
import TramFront from "lucide-react-native/icons/tram-front";
import type { Schemas } from "../../api/types";
import { colors, getLabelColor, Icon, type LucideIcon, Row, radii, Text } from "../../ui";

type Step = Schemas["TransitStep"];

const MODE_ICONS: Record<Step["mode"], LucideIcon> = {
  walk: Footprints,
  metro: TrainFrontTunnel,
  train: TrainFront,
  tram: TramFront,
  bus: Bus,
  ferry: Ship,
  funicular: CableCar,
  cableCar: CableCar,
};

/** A ride's mode and line, on the line's own colour. */
export function LineBadge({ step }: { step: Step }) {
  const backgroundColor = step.colour ?? colors.primary;
  const color = getLabelColor(backgroundColor);
  return (
    <Row gap={4} paddingX={6} style={{ minHeight: 20, borderRadius: radii.tag, backgroundColor }}>
      <Icon icon={MODE_ICONS[step.mode]} size={12} color={color} />
      <Text variant="microStrong" color={color} numberOfLines={1}>
        {step.line}
      </Text>
    </Row>
  );
}
