import BedDouble from "lucide-react-native/icons/bed-double";
import TrainFront from "lucide-react-native/icons/train-front";
import type { MapLine, MapPin } from "../../adapters/map";
import type { Formatters } from "../../i18n/formatters";
import type { StopDayPlan } from "../../utils/dayPlans";
import { getItemLocation } from "../../utils/timeline";

export const waypointIcons = { stay: BedDouble, station: TrainFront };

type PinOptions = { selectedItemId?: string; onPressItem: (itemId: string) => void };

/** A pin for each place, whose id is its item's, and one for each stay or station. */
export function createDayPins(
  stopDays: StopDayPlan[],
  format: Formatters,
  { selectedItemId, onPressItem }: PinOptions,
): MapPin[] {
  const pins = new Map<string, MapPin>();
  for (const { origin, destination, entries } of stopDays) {
    for (const waypoint of [origin, destination].filter((end) => end !== null)) {
      const id = `${waypoint.lat},${waypoint.lng}`;
      pins.set(id, {
        id,
        coordinate: waypoint,
        appearance: { kind: "icon", icon: waypointIcons[waypoint.kind], color: "text" },
        accessibilityLabel: waypoint.name,
      });
    }
    for (const { item, number } of entries) {
      const location = getItemLocation(item);
      if (!location || !number) continue;
      pins.set(item.id, {
        id: item.id,
        coordinate: location,
        appearance: { kind: "number", number, isSelected: item.id === selectedItemId },
        accessibilityLabel: `${number}. ${format.name(location)}`,
        label: format.name(location),
        onPress: () => onPressItem(item.id),
      });
    }
  }
  return [...pins.values()];
}

/** One line for each local leg, so that none joins two cities. */
export function createDayLines(stopDays: StopDayPlan[], completedNumber = 0): MapLine[] {
  return stopDays.flatMap(({ stopId, entries, finalLeg }) => [
    ...entries.flatMap(({ item, number, inboundLeg }) =>
      inboundLeg && number
        ? {
            id: item.id,
            coordinates: [inboundLeg.from, inboundLeg.to],
            isCompleted: number <= completedNumber,
          }
        : [],
    ),
    ...(finalLeg ? [{ id: stopId, coordinates: [finalLeg.from, finalLeg.to] }] : []),
  ]);
}
