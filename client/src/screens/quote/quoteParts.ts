import BedDouble from "lucide-react-native/icons/bed-double";
import Plane from "lucide-react-native/icons/plane";
import TrainFront from "lucide-react-native/icons/train-front";

/** The three parts that a quote's total is the sum of. */
export const QUOTE_PARTS = [
  { name: "flights", icon: Plane, tone: "accent" },
  { name: "stays", icon: BedDouble, tone: "amber" },
  { name: "transport", icon: TrainFront, tone: "green" },
] as const;
