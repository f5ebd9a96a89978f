import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { City } from "../api/catalog";
import { useCities } from "../hooks/useCatalog";
import { useCitySearch } from "../hooks/useCitySearch";
import { useFormat } from "../hooks/useFormat";
import { Column, ListRow, radii, SCREEN_MARGIN, SearchField, Sheet, Text } from "../ui";
import { Flag } from "./Flag";
import { RemoteImage } from "./RemoteImage";

const MAX_RESULT_COUNT = 20;

export function CityRow({
  city,
  onPress,
  trailing,
}: {
  city: City;
  onPress: () => void;
  trailing?: ReactNode;
}) {
  const format = useFormat();
  const { getCountryName } = useCities();
  return (
    <ListRow
      title={format.name(city)}
      subtitle={getCountryName(city.country)}
      leading={<RemoteImage path={city.imagePath} style={styles.thumbnail} />}
      trailing={trailing ?? <Flag country={city.country} size={20} />}
      onPress={onPress}
    />
  );
}

type Props = {
  title: string;
  onSelect: (city: City) => void;
  onClose: () => void;
  /** Listed first while the search is empty. */
  suggestedCities?: City[];
};

export function CitySearchSheet({ title, onSelect, onClose, suggestedCities = [] }: Props) {
  const { t } = useTranslation();
  const [query, setQuery] = useState("");
  const matches = useCitySearch(query);
  const cities = query ? matches : [...new Set([...suggestedCities, ...matches])];
  return (
    <Sheet title={title} onClose={onClose} isTall>
      <SearchField
        variant="fill"
        placeholder={t("common.searchCity")}
        value={query}
        onChange={setQuery}
      />
      <Column style={styles.results}>
        {cities.slice(0, MAX_RESULT_COUNT).map((city) => (
          <CityRow key={city.id} city={city} onPress={() => onSelect(city)} />
        ))}
      </Column>
      {cities.length === 0 && (
        <Text color="muted" align="center">
          {t("common.noCityFound")}
        </Text>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  results: { marginHorizontal: -SCREEN_MARGIN },
  thumbnail: { width: 40, height: 40, borderRadius: radii.thumbnail },
});
