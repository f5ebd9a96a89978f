import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Repeat from "lucide-react-native/icons/repeat";
import Sun from "lucide-react-native/icons/sun";
import Trash from "lucide-react-native/icons/trash";
import { useTranslation } from "react-i18next";
import { useCities } from "../../hooks/useCatalog";
import { ListCard, ListRow, Sheet } from "../../ui";
import type { RoutePlan } from "./useRoutePlan";
import type { StopActions } from "./useStopActions";

export type StopSheetProps = {
  index: number;
  plan: RoutePlan;
  actions: StopActions;
  onClose: () => void;
};

export function StopSheet({ index, plan: { stops }, actions, onClose }: StopSheetProps) {
  const { t } = useTranslation();
  const { getCity, getCityName } = useCities();
  const stop = stops[index];
  if (!stop) return null;
  const city = getCity(stop.cityId);

  const options = [
    {
      name: "moveUp",
      icon: ArrowUp,
      isAvailable: index > 0,
      run: () => actions.moveStop(stop, index - 1),
    },
    {
      name: "moveDown",
      icon: ArrowDown,
      isAvailable: index < stops.length - 1,
      run: () => actions.moveStop(stop, index + 1),
    },
    {
      name: "makeDayVisit",
      icon: Sun,
      isAvailable: stop.nights > 0,
      run: () => actions.changeStop(stop.id, { nights: 0 }),
    },
    {
      name: "visitAgain",
      icon: Repeat,
      isAvailable: stops.at(-1)?.cityId !== stop.cityId,
      run: () => city && actions.addCity(city),
    },
    { name: "remove", icon: Trash, isAvailable: true, run: () => actions.removeStop(stop.id) },
  ] as const;

  return (
    <Sheet title={getCityName(stop.cityId)} background="page" onClose={onClose}>
      <ListCard inset={48}>
        {options
          .filter((option) => option.isAvailable)
          .map(({ name, icon, run }) => (
            <ListRow
              key={name}
              title={t(`studio.stop.${name}`)}
              icon={icon}
              color={name === "remove" ? "danger" : "text"}
              trailing={false}
              onPress={() => {
                onClose();
                run();
              }}
            />
          ))}
      </ListCard>
    </Sheet>
  );
}
