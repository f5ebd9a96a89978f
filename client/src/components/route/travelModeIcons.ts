import Bus from "lucide-react-native/icons/bus";
import MoonStar from "lucide-react-native/icons/moon-star";
import Plane from "lucide-react-native/icons/plane";
import Ship from "lucide-react-native/icons/ship";
import TrainFront from "lucide-react-native/icons/train-front";
import type { TravelMode } from "../../api/routes";
import type { LucideIcon } from "../../ui";

export const travelModeIcons: Record<TravelMode, LucideIcon> = {
  train: TrainFront,
  nightTrain: MoonStar,
  bus: Bus,
  ferry: Ship,
  flight: Plane,
};
