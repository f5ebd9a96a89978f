import { useTranslation } from "react-i18next";
import type { City } from "../../api/catalog";
import { Flag } from "../../components/Flag";
import { RemoteImage } from "../../components/RemoteImage";
import { useFormat } from "../../hooks/useFormat";
import { useOpenGuide } from "../../hooks/useOpenGuide";
import { Column, Row, Text, TouchableCard } from "../../ui";

export function CityCard({ city, width }: { city: City; width: number }) {
  const { t } = useTranslation();
  const name = useFormat().name(city);
  const openGuide = useOpenGuide();
  const placeCount = t("guides.placeCount", { count: city.placeCount });
  return (
    <TouchableCard
      accessibilityLabel={`${name}, ${placeCount}`}
      onPress={() => openGuide(city.id)}
      style={{ width }}
    >
      <RemoteImage path={city.imagePath} style={{ width, height: width }} />
      <Column gap={2} paddingX={12} paddingY={10}>
        <Text variant="label" numberOfLines={2}>
          {name}
        </Text>
        <Row gap={6}>
          <Flag country={city.country} size={14} />
          <Text variant="caption" color="muted" numberOfLines={1}>
            {placeCount}
          </Text>
        </Row>
      </Column>
    </TouchableCard>
  );
}
