import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Place } from "../../api/guides";
import { QueryView } from "../../components/QueryView";
import { useCities } from "../../hooks/useCatalog";
import { usePlaces } from "../../hooks/useGuide";
import {
  BackButton,
  Column,
  FloatingHeader,
  HEADER_HEIGHT,
  MapSheet,
  type MapSheetHandle,
  SCREEN_MARGIN,
  Screen,
  SearchField,
} from "../../ui";
import { CityFacts } from "./CityFacts";
import { GuideHeader } from "./GuideHeader";
import { GuideMap } from "./GuideMap";
import { PlaceList } from "./PlaceList";
import { PlaceRow } from "./PlaceRow";
import { PlaceSheet } from "./PlaceSheet";
import { EMPTY_FILTER, type PlaceFilter, usePlaceFilter } from "./usePlaceFilter";

const SNAP_INDEX = { map: 0, split: 1, list: 2 } as const;
const COLLAPSED_SHEET_HEIGHT = 136;
const MAP_SHARE_OF_HEIGHT = 0.4;

type Props = {
  cityId: string;
  addLabel: string;
  dayNumbersByPlaceId: Map<string, number>;
  onAdd: (place: Place) => void;
};

/** A city's map and list, which share one filter and one selected place. */
export function CityGuide({ cityId, addLabel, dayNumbersByPlaceId, onAdd }: Props) {
  const { t } = useTranslation();
  const { getCity, getCityName } = useCities();
  const city = getCity(cityId);
  const query = usePlaces(cityId);
  const { filter, setFilter, places } = usePlaceFilter(query.data?.places);
  const [selectedPlace, setSelectedPlace] = useState<Place | null>(null);
  const [isPlaceSheetOpen, setIsPlaceSheetOpen] = useState(false);
  const sheet = useRef<MapSheetHandle>(null);
  const list = useRef<FlashListRef<Place>>(null);

  const headerHeight = useSafeAreaInsets().top + HEADER_HEIGHT;
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [snapIndex, setSnapIndex] = useState<number>(SNAP_INDEX.split);
  const splitHeight = Math.round(height * (1 - MAP_SHARE_OF_HEIGHT));
  const listHeight = height - headerHeight - 4;
  const isListExpanded = snapIndex === SNAP_INDEX.list;
  const mapInset = snapIndex === SNAP_INDEX.map ? COLLAPSED_SHEET_HEIGHT : splitHeight;

  function changeFilter(nextFilter: PlaceFilter): void {
    // The keyboard would cover the results in the split view.
    if (nextFilter.searchText && !filter.searchText) sheet.current?.snapToIndex(SNAP_INDEX.list);
    setFilter(nextFilter);
    setSelectedPlace(null);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function openPlace(place: Place): void {
    setSelectedPlace(place);
    setIsPlaceSheetOpen(true);
  }

  function showPlace(place: Place): void {
    setSelectedPlace(place);
    setIsPlaceSheetOpen(false);
    sheet.current?.snapToIndex(SNAP_INDEX.split);
    void list.current?.scrollToIndex({ index: places.indexOf(place), animated: true });
  }

  function addPlace(place: Place): void {
    Keyboard.dismiss();
    setIsPlaceSheetOpen(false);
    onAdd(place);
  }

  const getPlaceProps = (place: Place) => ({
    place,
    addLabel,
    dayNumber: dayNumbersByPlaceId.get(place.id),
    onAdd: () => addPlace(place),
  });

  return (
    <Screen isFullBleed>
      <View style={styles.body} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        <GuideMap
          city={city}
          places={places}
          selectedPlace={selectedPlace}
          height={height}
          insets={{ top: headerHeight, bottom: mapInset }}
          onPressPlace={(place) => (place === selectedPlace ? openPlace(place) : showPlace(place))}
          onReset={() => setSelectedPlace(null)}
        />
        <FloatingHeader>
          <BackButton variant="floating" />
          <Column flex>
            <SearchField
              variant="floating"
              placeholder={
                city ? t("guides.searchIn", { city: getCityName(cityId) }) : t("guides.search")
              }
              value={filter.searchText}
              onChange={(searchText) => changeFilter({ ...filter, searchText })}
            />
          </Column>
        </FloatingHeader>
        {/* With content panning, the sheet would lock the list against scrolling to a pin's row. */}
        <MapSheet
          ref={sheet}
          enableContentPanningGesture={false}
          initialIndex={SNAP_INDEX.split}
          onChange={setSnapIndex}
          snapPoints={[COLLAPSED_SHEET_HEIGHT, splitHeight, listHeight]}
        >
          {city && (
            <GuideHeader
              city={city}
              theme={filter.theme}
              isListExpanded={isListExpanded}
              onChangeTheme={(theme) => changeFilter({ ...filter, theme })}
              onToggleList={() =>
                sheet.current?.snapToIndex(isListExpanded ? SNAP_INDEX.split : SNAP_INDEX.list)
              }
            />
          )}
          {query.data ? (
            <PlaceList
              ref={list}
              places={places}
              header={
                city && !filter.theme && !filter.searchText ? <CityFacts city={city} /> : null
              }
              hiddenHeight={isListExpanded ? 0 : listHeight - splitHeight}
              onClearFilter={() => changeFilter(EMPTY_FILTER)}
              renderPlace={(place) => (
                <PlaceRow
                  {...getPlaceProps(place)}
                  isSelected={place === selectedPlace}
                  onPress={() => openPlace(place)}
                />
              )}
            />
          ) : (
            <ScrollView contentContainerStyle={styles.placeholder}>
              <QueryView query={query}>{() => null}</QueryView>
            </ScrollView>
          )}
        </MapSheet>
      </View>
      {selectedPlace && isPlaceSheetOpen && (
        <PlaceSheet
          {...getPlaceProps(selectedPlace)}
          onShowOnMap={() => showPlace(selectedPlace)}
          onClose={() => setIsPlaceSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, overflow: "hidden" },
  placeholder: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: 240 },
});
