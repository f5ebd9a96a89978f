import Route from "lucide-react-native/icons/route";
import type { LucideIcon, Tone } from "../../ui";
import type { Journey } from "../../utils/dayPlans";
import { getSegmentAppearance } from "../booking/SegmentIcon";
import { travelModeIcons } from "../route/travelModeIcons";

export function getJourneyAppearance(journey: Journey): { icon: LucideIcon; tone: Tone } {
  if (journey.kind === "segment") return getSegmentAppearance(journey.segment);
  return { icon: journey.leg ? travelModeIcons[journey.leg.mode] : Route, tone: "green" };
}
