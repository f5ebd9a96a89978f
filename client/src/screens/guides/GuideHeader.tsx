import Landmark from "lucide-react-native/icons/landmark";
import List from "lucide-react-native/icons/list";
import MapIcon from "lucide-react-native/icons/map";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Utensils from "lucide-react-native/icons/utensils";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { City } from "../../api/catalog";
import { Flag } from "../../components/Flag";
import { RemoteImage } from "../../components/RemoteImage";
import { Stamp } from "../../components/Stamp";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Chip, ChipRow, Column, IconButton, Row, Text } from "../../ui";
import type { PlaceFilter } from "./usePlaceFilter";

const THEME_CHIPS = [
  { theme: null, icon: undefined },
  { theme: "sight", icon: Landmark },
  { theme: "food", icon: Utensils },
  { theme: "shop", icon: ShoppingBag },
] as const;

type Props = {
  city: City;
  theme: PlaceFilter["theme"];
  isListExpanded: boolean;
  onChangeTheme: (theme: PlaceFilter["theme"]) => void;
  onToggleList: () => void;
};

export function GuideHeader({ city, theme, isListExpanded, onChangeTheme, onToggleList }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCountryName } = useCities();
  return (
    <Column gap={6} style={styles.header}>
      <Row gap={12} paddingX={16}>
        <Stamp width={44} height={54}>
          <RemoteImage path={city.imagePath} style={StyleSheet.absoluteFill} />
        </Stamp>
        <Column flex>
          <Text variant="title1" role="heading" numberOfLines={1} adjustsFontSizeToFit>
            {format.name(city)}
          </Text>
          <Row gap={6}>
            <Flag country={city.country} size={14} />
            <Text variant="bodySmall" color="muted" numberOfLines={1}>
              {getCountryName(city.country)} · {t("guides.placeCount", { count: city.placeCount })}
            </Text>
          </Row>
        </Column>
        <IconButton
          icon={isListExpanded ? MapIcon : List}
          variant="fill"
          accessibilityLabel={t(isListExpanded ? "guides.showMap" : "guides.expandList")}
          onPress={onToggleList}
        />
      </Row>
      <ChipRow>
        {THEME_CHIPS.map((chip) => (
          <Chip
            key={chip.theme ?? "all"}
            label={t(`guides.themes.${chip.theme ?? "all"}`)}
            icon={chip.icon}
            isSelected={chip.theme === theme}
            isOnSurface
            onPress={() => onChangeTheme(chip.theme)}
          />
        ))}
      </ChipRow>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 2, paddingBottom: 4 } });
