import Amphora from "lucide-react-native/icons/amphora";
import Bath from "lucide-react-native/icons/bath";
import Binoculars from "lucide-react-native/icons/binoculars";
import CableCar from "lucide-react-native/icons/cable-car";
import Camera from "lucide-react-native/icons/camera";
import Castle from "lucide-react-native/icons/castle";
import Church from "lucide-react-native/icons/church";
import Coffee from "lucide-react-native/icons/coffee";
import Croissant from "lucide-react-native/icons/croissant";
import Crown from "lucide-react-native/icons/crown";
import Drama from "lucide-react-native/icons/drama";
import FerrisWheel from "lucide-react-native/icons/ferris-wheel";
import Gift from "lucide-react-native/icons/gift";
import IceCreamCone from "lucide-react-native/icons/ice-cream-cone";
import Landmark from "lucide-react-native/icons/landmark";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import Palette from "lucide-react-native/icons/palette";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import ShoppingBasket from "lucide-react-native/icons/shopping-basket";
import Signpost from "lucide-react-native/icons/signpost";
import Soup from "lucide-react-native/icons/soup";
import Store from "lucide-react-native/icons/store";
import Tag from "lucide-react-native/icons/tag";
import TreePalm from "lucide-react-native/icons/tree-palm";
import Trees from "lucide-react-native/icons/trees";
import Utensils from "lucide-react-native/icons/utensils";
import Wine from "lucide-react-native/icons/wine";
import type { Schemas } from "../../api/types";
import type { LucideIcon, Tone } from "../../ui";

type Place = Schemas["Place"];

const placeThemeTones = {
  sight: "rose",
  food: "amber",
  shop: "teal",
} as const satisfies Record<Place["theme"], Tone>;

const placeKindIcons: Record<Place["kind"], LucideIcon> = {
  landmark: Camera,
  museum: Landmark,
  gallery: Palette,
  church: Church,
  castle: Castle,
  palace: Crown,
  ruins: Amphora,
  square: Signpost,
  district: Signpost,
  park: Trees,
  viewpoint: Binoculars,
  nature: MountainSnow,
  beach: TreePalm,
  spa: Bath,
  theatre: Drama,
  ride: CableCar,
  amusement: FerrisWheel,
  restaurant: Utensils,
  cafe: Coffee,
  bakery: Croissant,
  dessert: IceCreamCone,
  bar: Wine,
  foodMarket: ShoppingBasket,
  foodStreet: Soup,
  market: ShoppingBasket,
  shoppingStreet: ShoppingBag,
  departmentStore: Store,
  store: Gift,
  outlet: Tag,
};

/** Spread it into an `IconTile`. */
export function getPlaceAppearance({ kind, theme }: Pick<Place, "kind" | "theme">): {
  icon: LucideIcon;
  tone: Tone;
} {
  return { icon: placeKindIcons[kind], tone: placeThemeTones[theme] };
}
