import type { StaticScreenProps } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { QueryView } from "../../components/QueryView";
import { useCatalog, useCities } from "../../hooks/useCatalog";
import { NavigationHeader, Row, SCREEN_MARGIN, Screen, ScrollBody, VirtualList } from "../../ui";
import { CityCard } from "./CityCard";

const COLUMN_COUNT = 2;
const CELL_PADDING = 6;
const LIST_PADDING = SCREEN_MARGIN - CELL_PADDING;

export function CountryGuidesScreen({ route }: StaticScreenProps<{ country: string }>) {
  const { country } = route.params;
  const { t } = useTranslation();
  const query = useCatalog();
  const { getCountryName } = useCities();
  const cellWidth = (useWindowDimensions().width - 2 * LIST_PADDING) / COLUMN_COUNT;
  const cities = query.data?.cities.filter((city) => city.country === country);
  return (
    <Screen>
      <NavigationHeader
        title={getCountryName(country)}
        subtitle={cities && t("guides.guideCount", { count: cities.length })}
      />
      {cities ? (
        <VirtualList
          contentContainerStyle={{ paddingHorizontal: LIST_PADDING, paddingBottom: LIST_PADDING }}
          data={cities}
          keyExtractor={(city) => city.id}
          numColumns={COLUMN_COUNT}
          renderItem={({ item }) => (
            <Row flex align="stretch" padding={CELL_PADDING}>
              <CityCard city={item} width={cellWidth - 2 * CELL_PADDING} />
            </Row>
          )}
        />
      ) : (
        <ScrollBody>
          <QueryView query={query}>{() => null}</QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}
