import MapPin from "lucide-react-native/icons/map-pin";
import Moon from "lucide-react-native/icons/moon";
import Star from "lucide-react-native/icons/star";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import type { City, Region } from "../../api/catalog";
import { Flag } from "../../components/Flag";
import { QueryView } from "../../components/QueryView";
import { RemoteImage } from "../../components/RemoteImage";
import { type Card, isRegion } from "../../hooks/useCards";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { useCityDetail } from "../../hooks/useGuide";
import { Column, colors, Icon, type LucideIcon, Row, radii, SkeletonRows, Text } from "../../ui";
import { AirmailFrame } from "./AirmailFrame";
import { groupMonths } from "./groupMonths";
import { PostcardHeading } from "./PostcardHeading";
import { useCardCaption } from "./useCardCaption";

const LOCATOR_SIZE = { width: 124, height: 90 };

type Props = {
  card: Card;
  /** Leaves out the greeting, the stamp and the map, so that the facts fit a short card. */
  isCompact: boolean;
  onPress: () => void;
};

export function PostcardBack({ card, isCompact, onPress }: Props) {
  return (
    <AirmailFrame id={card.id}>
      <ScrollView nestedScrollEnabled contentContainerStyle={styles.scrollContent}>
        <Pressable accessible={false} onPress={onPress} style={styles.content}>
          <PostcardHeading card={card} isCompact={isCompact} />
          {isRegion(card) ? (
            <RegionFacts region={card} isCompact={isCompact} />
          ) : (
            <CityFacts city={card} isCompact={isCompact} />
          )}
        </Pressable>
      </ScrollView>
    </AirmailFrame>
  );
}

function CityFacts({ city, isCompact }: { city: City; isCompact: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCities } = useCities();
  const { usualStay } = useCardCaption(city);
  const query = useCityDetail(city.id);

  function formatMonths(months: number[]): string {
    return groupMonths(months)
      .map(({ first, last }) =>
        first === last
          ? format.month(first)
          : t("format.range", { start: format.month(first), end: format.month(last) }),
      )
      .join(", ");
  }

  return (
    <QueryView
      query={query}
      skeleton={<SkeletonRows rowCount={4} thumbnail={{ width: 32, height: 32 }} />}
    >
      {(detail) => (
        <>
          <Text variant="bodySmall">{format.text(detail.description)}</Text>
          <View>
            <FactRow icon={Moon} label={t("plan.picker.usualStay")} value={usualStay} />
            <FactRow
              icon={Sun}
              label={t("plan.picker.bestMonths")}
              value={formatMonths(detail.bestMonths)}
            />
            <FactRow
              icon={Star}
              label={t("plan.picker.highlights")}
              value={detail.activities.slice(0, 2).map(format.text).join(", ")}
            />
          </View>
          {!isCompact && (
            <Locator
              mapPath={`/maps/cities/${city.id}.svg`}
              title={t("plan.picker.pairedWith")}
              cities={getCities(detail.pairedCityIds)}
            />
          )}
        </>
      )}
    </QueryView>
  );
}

function RegionFacts({ region, isCompact }: { region: Region; isCompact: boolean }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { cities, usualStay } = useCardCaption(region);
  const { width, height } = LOCATOR_SIZE;
  return (
    <>
      <Text variant="bodySmall">{format.text(region.description)}</Text>
      <View>
        <FactRow icon={Moon} label={t("plan.picker.usualStay")} value={usualStay} />
        <FactRow
          icon={MapPin}
          label={t("plan.picker.bases")}
          value={
            isCompact
              ? cities.map(format.name).join(", ")
              : t("plan.picker.cityCount", { count: cities.length })
          }
        />
      </View>
      {!isCompact && (
        <Locator
          mapPath={`/maps/route.svg?cityIds=${region.baseCityIds.join(",")}&width=${2 * width}&height=${2 * height}`}
          title={t("plan.picker.staysIn")}
          cities={cities}
        />
      )}
    </>
  );
}

function FactRow({ icon, label, value }: { icon: LucideIcon; label: string; value: string }) {
  return (
    <Row gap={8} paddingY={6} style={styles.fact}>
      <Icon icon={icon} size={16} color="muted" />
      <Text variant="bodySmall" color="muted" style={styles.factLabel}>
        {label}
      </Text>
      <Text variant="labelSmall" align="right" numberOfLines={1} flex>
        {value}
      </Text>
    </Row>
  );
}

function Locator({ mapPath, title, cities }: { mapPath: string; title: string; cities: City[] }) {
  const format = useFormat();
  return (
    <Row gap={12}>
      <RemoteImage path={mapPath} style={styles.locator} />
      {cities.length > 0 && (
        <Column flex gap={4}>
          <Text variant="caption" color="muted">
            {title}
          </Text>
          {cities.map((city) => (
            <Row key={city.id} gap={6}>
              <Flag country={city.country} />
              <Text variant="labelSmall" numberOfLines={1}>
                {format.name(city)}
              </Text>
            </Row>
          ))}
        </Column>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  scrollContent: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    justifyContent: "space-between",
    gap: 6,
    paddingVertical: 14,
    paddingHorizontal: 16,
  },
  fact: { minHeight: 32, borderBottomWidth: 1, borderBottomColor: colors.paperRule },
  factLabel: { flexShrink: 0 },
  locator: { ...LOCATOR_SIZE, borderRadius: radii.thumbnail },
});
