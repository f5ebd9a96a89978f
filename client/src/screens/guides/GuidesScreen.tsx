import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { City } from "../../api/catalog";
import { CityRow } from "../../components/CitySearchSheet";
import { EmptyState } from "../../components/EmptyState";
import { Flag } from "../../components/Flag";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryView } from "../../components/QueryView";
import { type Catalog, useCatalog, useCities } from "../../hooks/useCatalog";
import { useCitySearch } from "../../hooks/useCitySearch";
import { useFormat } from "../../hooks/useFormat";
import { useOpenGuide } from "../../hooks/useOpenGuide";
import { useTripCities } from "../../hooks/useTripGuides";
import {
  Column,
  colors,
  Divider,
  ListCard,
  ListRow,
  radii,
  SCREEN_MARGIN,
  Screen,
  ScrollBody,
  SearchField,
  SectionHeader,
  TabHeader,
  VirtualList,
} from "../../ui";
import { CityCard } from "./CityCard";

const POPULAR_CITY_COUNT = 12;
const COUNTRY_PREVIEW_CITY_COUNT = 3;
const CAROUSEL_CARD_WIDTH = 140;

export function GuidesScreen() {
  const { t } = useTranslation();
  const query = useCatalog();
  const [searchText, setSearchText] = useState("");
  return (
    <Screen>
      <TabHeader title={t("guides.title")} />
      <Column paddingX={16} style={styles.search}>
        <SearchField
          placeholder={t("common.searchCity")}
          value={searchText}
          onChange={setSearchText}
        />
      </Column>
      {query.data && searchText.trim() ? (
        <SearchResults searchText={searchText} onClear={() => setSearchText("")} />
      ) : (
        <ScrollBody>
          <QueryView query={query}>{(catalog) => <GuideIndex catalog={catalog} />}</QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}

function GuideIndex({ catalog }: { catalog: Catalog }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { getCountryName } = useCities();
  const tripCities = useTripCities();
  const popularCities = catalog.cities.filter((city) => !tripCities.includes(city));
  // Cities are sorted by rank, so countries follow their most popular city.
  const countries = [...new Set(catalog.cities.map((city) => city.country))];

  function renderCountry(country: string) {
    const cities = catalog.cities.filter((city) => city.country === country);
    return (
      <ListRow
        key={country}
        leading={<Flag country={country} size={32} />}
        title={getCountryName(country)}
        subtitle={cities.slice(0, COUNTRY_PREVIEW_CITY_COUNT).map(format.name).join(", ")}
        value={t("guides.guideCount", { count: cities.length })}
        onPress={() =>
          navigation.navigate("Main", {
            screen: "Guides",
            params: { screen: "CountryGuides", params: { country } },
          })
        }
      />
    );
  }

  return (
    <>
      <OfflineBanner message={t("guides.offline")} />
      {tripCities.length > 0 && <CityCarousel title={t("guides.tripCities")} cities={tripCities} />}
      <CityCarousel
        title={t("guides.popular")}
        cities={popularCities.slice(0, POPULAR_CITY_COUNT)}
      />
      <SectionHeader
        title={t("guides.byCountry")}
        subtitle={t("guides.guideCount", { count: catalog.cities.length })}
      />
      <ListCard inset={60}>{countries.map(renderCountry)}</ListCard>
    </>
  );
}

function CityCarousel({ title, cities }: { title: string; cities: City[] }) {
  return (
    <>
      <SectionHeader title={title} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.carousel}
        contentContainerStyle={styles.carouselContent}
      >
        {cities.map((city) => (
          <CityCard key={city.id} city={city} width={CAROUSEL_CARD_WIDTH} />
        ))}
      </ScrollView>
    </>
  );
}

function SearchResults({ searchText, onClear }: { searchText: string; onClear: () => void }) {
  const { t } = useTranslation();
  const openGuide = useOpenGuide();
  const cities = useCitySearch(searchText);
  if (cities.length === 0) {
    return (
      <ScrollBody>
        <EmptyState
          title={t("guides.noGuideTitle")}
          message={t("common.noCityFound")}
          action={{ label: t("guides.browse"), variant: "secondary", onPress: onClear }}
        />
      </ScrollBody>
    );
  }
  return (
    <Column flex style={styles.results}>
      <VirtualList
        data={cities}
        ItemSeparatorComponent={ResultDivider}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        keyExtractor={(city) => city.id}
        renderItem={({ item }) => <CityRow city={item} onPress={() => openGuide(item.id)} />}
      />
    </Column>
  );
}

function ResultDivider() {
  return <Divider inset={68} />;
}

const styles = StyleSheet.create({
  search: { paddingBottom: 8 },
  carousel: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  carouselContent: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
  results: {
    marginTop: 4,
    marginHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
});
