import BedDouble from "lucide-react-native/icons/bed-double";
import Flag from "lucide-react-native/icons/flag";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import PlaneTakeoff from "lucide-react-native/icons/plane-takeoff";
import Ticket from "lucide-react-native/icons/ticket";
import type { ComponentProps } from "react";
import type { Segment } from "../../sync";
import { IconTile, type LucideIcon, type Tone } from "../../ui";
import { INCHEON_ID } from "../../utils/segments";
import { travelModeIcons } from "../route/travelModeIcons";

export const segmentAppearances: Record<Segment["type"], { icon: LucideIcon; tone: Tone }> = {
  flight: { icon: PlaneTakeoff, tone: "accent" },
  train: { icon: travelModeIcons.train, tone: "green" },
  bus: { icon: travelModeIcons.bus, tone: "green" },
  ferry: { icon: travelModeIcons.ferry, tone: "teal" },
  stay: { icon: BedDouble, tone: "amber" },
  tour: { icon: Flag, tone: "rose" },
  ticket: { icon: Ticket, tone: "rose" },
};

export function getSegmentAppearance(segment: Segment): { icon: LucideIcon; tone: Tone } {
  const { icon, tone } = segmentAppearances[segment.type];
  const isFlightHome = segment.type === "flight" && segment.toCityId === INCHEON_ID;
  return { icon: isFlightHome ? PlaneLanding : icon, tone: segment.isSkipped ? "neutral" : tone };
}

type Props = { segment: Segment; size?: ComponentProps<typeof IconTile>["size"] };

export function SegmentIcon({ segment, size = 36 }: Props) {
  return <IconTile {...getSegmentAppearance(segment)} size={size} />;
}
