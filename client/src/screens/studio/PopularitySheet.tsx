import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useQuery } from "@tanstack/react-query";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { type CityShare, getCityPopularityQuery, popularCitiesQuery } from "../../api/studio";
import { useCities } from "../../hooks/useCatalog";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import {
  Column,
  colors,
  IconButton,
  LinkButton,
  MapSheet,
  type MapSheetHandle,
  Row,
  SCREEN_MARGIN,
  SkeletonRows,
  Text,
  useBottomPadding,
} from "../../ui";
import { memoDeep } from "../../utils/memoDeep";
import { POPULARITY_ROW_HEIGHT, PopularityRow } from "./PopularityRow";
import type { StopActions } from "./useStopActions";

export const POPULARITY_HEADING_HEIGHT = 40;
const EXPANDED_SNAP_POINT = "70%";

type Props = {
  cityIds: string[];
  selectedIndex: number;
  onAddCity: StopActions["addCity"];
  collapsedHeight: number;
};

/** Where other travellers went after the selected stop, and the cities that they chose most. */
export const PopularitySheet = memoDeep(function PopularitySheet({
  cityIds,
  selectedIndex,
  onAddCity,
  collapsedHeight,
}: Props) {
  const { t } = useTranslation();
  const { getCity, getCityName, getCountryName } = useCities();
  const getErrorMessage = useErrorMessage();
  const paddingBottom = useBottomPadding();
  const sheet = useRef<MapSheetHandle>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const cityId = cityIds[selectedIndex] ?? "";
  const { data: next, error, isFetching, refetch } = useQuery(getCityPopularityQuery(cityId));
  const { data: popular } = useQuery(popularCitiesQuery);

  function renderRows(shares: CityShare[], insertionIndex?: number) {
    const isNextStop = insertionIndex !== undefined;
    return shares.map(({ cityId: shareCityId, share }) => {
      const city = getCity(shareCityId);
      if (!city) return null;
      const name = { city: getCityName(city.id) };
      return (
        <PopularityRow
          key={city.id}
          city={city}
          share={share}
          caption={isNextStop ? t("studio.popularity.classic") : getCountryName(city.country)}
          isInRoute={cityIds.includes(city.id)}
          addLabel={isNextStop ? t("studio.popularity.addNext", name) : t("studio.add", name)}
          onAdd={() => {
            sheet.current?.snapToIndex(0);
            onAddCity(city, insertionIndex);
          }}
        />
      );
    });
  }

  // Classic stops show no figure, so those that the route lacks can take the two visible rows.
  const isInRoute = (share: CityShare) => Number(cityIds.includes(share.cityId));
  const nextStops = [...(next?.nextStops ?? [])];
  if (!next?.travellerCount)
    nextStops.sort((first, second) => isInRoute(first) - isInRoute(second));

  const nextTitleKey = next?.travellerCount ? "nextTitle" : "nextTitleNeutral";
  return (
    <>
      <MapSheet
        ref={sheet}
        snapPoints={[collapsedHeight, EXPANDED_SNAP_POINT]}
        onChange={(index) => setIsExpanded(index === 1)}
      >
        <BottomSheetScrollView
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom }}
        >
          <Row gap={8} style={{ minHeight: POPULARITY_HEADING_HEIGHT }}>
            <Heading
              title={t(`studio.popularity.${nextTitleKey}`, { city: getCityName(cityId) })}
              travellerCount={next?.travellerCount}
            />
            <IconButton
              icon={isExpanded ? ChevronDown : ChevronUp}
              variant="plain"
              size={32}
              accessibilityLabel={t(`studio.popularity.${isExpanded ? "collapse" : "expand"}`)}
              onPress={() => sheet.current?.snapToIndex(isExpanded ? 0 : 1)}
            />
          </Row>
          <Column style={{ minHeight: 2 * POPULARITY_ROW_HEIGHT + paddingBottom }}>
            {next && renderRows(nextStops, selectedIndex + 1)}
            {next?.nextStops.length === 0 && (
              <Text color="muted">{t("studio.popularity.noNextStops")}</Text>
            )}
            {!next && isFetching && (
              <SkeletonRows rowCount={2} thumbnail={{ width: 24, height: 24 }} />
            )}
            {!next && !isFetching && (
              <Row gap={12} paddingY={8}>
                <Text color="muted" flex>
                  {getErrorMessage(error)}
                </Text>
                <LinkButton label={t("common.retry")} onPress={refetch} />
              </Row>
            )}
          </Column>
          {popular && isExpanded && (
            <>
              <Row style={{ marginTop: 20, marginBottom: 4 }}>
                <Heading
                  title={t(
                    `studio.popularity.${popular.travellerCount ? "citiesTitle" : "classicCitiesTitle"}`,
                  )}
                  travellerCount={popular.travellerCount}
                />
              </Row>
              {renderRows(popular.cities)}
            </>
          )}
        </BottomSheetScrollView>
      </MapSheet>
      <View style={[styles.bottomInset, { height: paddingBottom }]} />
    </>
  );
});

function Heading({ title, travellerCount }: { title: string; travellerCount?: number | null }) {
  const { t } = useTranslation();
  return (
    <Column flex>
      <Text variant="headline" role="heading" numberOfLines={1}>
        {title}
      </Text>
      {travellerCount ? (
        <Text variant="micro" color="muted">
          {t("studio.popularity.travellers", { count: travellerCount })}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Hides the rows that would show under the home indicator.
  bottomInset: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    backgroundColor: colors.surface,
  },
});
