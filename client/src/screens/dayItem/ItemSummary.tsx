import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import type { Place } from "../../api/guides";
import { getItemAppearance, getItemTitle } from "../../components/itinerary/itemAppearance";
import { usePlaceFacts } from "../../components/place/usePlaceFacts";
import { useFormat } from "../../hooks/useFormat";
import { useMapsApp } from "../../hooks/useMapsApp";
import type { DayItem } from "../../sync";
import { Button, Card, Column, IconTile, Row, Tag, Text } from "../../ui";
import { getItemLocation } from "../../utils/timeline";

/** What the guide says of the item's place, and the way to the maps app. */
export function ItemSummary({ item }: { item: DayItem }) {
  const { t } = useTranslation();
  const { openPlace } = useMapsApp();
  const format = useFormat();
  const { place } = item;
  const location = getItemLocation(item);
  if (!location) return null;
  return (
    <Card gap={12}>
      <Row gap={12}>
        <IconTile {...getItemAppearance(item)} size={48} />
        <Column flex gap={4}>
          <Text variant="title3">{getItemTitle(item, format)}</Text>
          {place && <PlaceTags place={place} />}
        </Column>
      </Row>
      {place?.description && <Text color="muted">{format.text(place.description)}</Text>}
      <Button
        label={t("itinerary.openInMaps")}
        icon={Navigation}
        variant="secondary"
        size="medium"
        onPress={() => openPlace(location)}
      />
    </Card>
  );
}

function PlaceTags({ place }: { place: Place }) {
  return (
    <Row wrap gap={4}>
      {usePlaceFacts(place).map((fact) => (
        <Tag key={fact.label} {...fact} />
      ))}
    </Row>
  );
}
