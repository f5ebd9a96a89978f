import Check from "lucide-react-native/icons/check";
import ExternalLink from "lucide-react-native/icons/external-link";
import MapPin from "lucide-react-native/icons/map-pin";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { getPlaceAppearance } from "../../components/place/placeKinds";
import { usePlaceFacts } from "../../components/place/usePlaceFacts";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { useMapsApp } from "../../hooks/useMapsApp";
import { Button, Column, IconTile, Row, Sheet, Tag, Text } from "../../ui";
import type { AddablePlaceProps } from "./PlaceRow";

type Props = AddablePlaceProps & { onShowOnMap: () => void; onClose: () => void };

export function PlaceSheet({ place, addLabel, dayNumber, onAdd, onShowOnMap, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const cityName = useCities().getCityName(place.cityId);
  const { openPlace } = useMapsApp();
  const facts = usePlaceFacts(place);
  const name = format.name(place);
  const signName = place.localName ?? place.name;

  return (
    <Sheet title={name} onClose={onClose}>
      <Row gap={12}>
        <IconTile {...getPlaceAppearance(place)} size={48} />
        <Column flex gap={2}>
          {place.description && <Text>{format.text(place.description)}</Text>}
          <Text variant="bodySmall" color="muted" selectable>
            {t(`guides.kinds.${place.kind}`)} · {signName === name ? cityName : signName}
          </Text>
        </Column>
      </Row>
      <Row gap={6} wrap>
        {facts.map((fact) => (
          <Tag key={fact.label} {...fact} isPill />
        ))}
        {dayNumber && (
          <Tag label={t("guides.onDay", { number: dayNumber })} icon={Check} tone="green" isPill />
        )}
      </Row>
      <Text variant="caption" color="muted">
        {t("guides.checkHours")}
      </Text>
      <Column gap={8}>
        <Row gap={8}>
          <Button
            label={t("guides.showOnMap")}
            icon={MapPin}
            variant="secondary"
            size="medium"
            flex
            onPress={onShowOnMap}
          />
          <Button
            label={t("guides.openInMaps")}
            icon={ExternalLink}
            variant="secondary"
            size="medium"
            flex
            onPress={() => openPlace(place)}
          />
        </Row>
        <Button label={addLabel} icon={Plus} onPress={onAdd} />
      </Column>
    </Sheet>
  );
}
