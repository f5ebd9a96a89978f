import MapPin from "lucide-react-native/icons/map-pin";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import StickyNote from "lucide-react-native/icons/sticky-note";
import type { Formatters } from "../../i18n/formatters";
import type { DayItem } from "../../sync";
import type { LucideIcon, Tone } from "../../ui";
import { getItemLocation } from "../../utils/timeline";
import { getPlaceAppearance } from "../place/placeKinds";

export function getItemAppearance({ place, ownPlace }: DayItem): { icon: LucideIcon; tone: Tone } {
  if (place) return getPlaceAppearance(place);
  if (!ownPlace) return { icon: StickyNote, tone: "neutral" };
  return ownPlace.dayTripMinutes
    ? { icon: MountainSnow, tone: "green" }
    : { icon: MapPin, tone: "accent" };
}

/** The place's name, or a note's first line. */
export function getItemTitle(item: DayItem, format: Formatters): string {
  const location = getItemLocation(item);
  return location ? format.name(location) : (item.note.split("\n")[0] ?? "");
}

/** The usual length of the visit and the note, or a note's other lines. */
export function getItemDetail(item: DayItem, format: Formatters): string {
  const lines = item.note.split("\n").slice(getItemLocation(item) ? 0 : 1);
  const note = lines.filter(Boolean).join(" · ");
  if (!item.place) return note;
  const { visitMinutes, description } = item.place;
  const text = note || (description && format.text(description));
  return [format.duration(visitMinutes), text].filter(Boolean).join(" · ");
}
