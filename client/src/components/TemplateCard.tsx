import { useNavigation } from "@react-navigation/native";
import { type DimensionValue, StyleSheet } from "react-native";
import type { Template } from "../api/catalog";
import { useCities } from "../hooks/useCatalog";
import { useFormat } from "../hooks/useFormat";
import { countTemplateNights } from "../hooks/useTemplates";
import { Column, Row, Text, TouchableCard } from "../ui";
import { getDaysForNights } from "../utils/tripLimits";
import { Flag } from "./Flag";
import { RemoteImage } from "./RemoteImage";

export const TEMPLATE_CARD_WIDTH = 204;
const MAX_FLAG_COUNT = 3;

type Props = { template: Template; width?: DimensionValue };

export function TemplateCard({ template, width = TEMPLATE_CARD_WIDTH }: Props) {
  const navigation = useNavigation();
  const format = useFormat();
  const { getCities } = useCities();
  const nights = countTemplateNights(template);
  const cities = getCities(template.stops.map((stop) => stop.cityId));
  const countries = [...new Set(cities.map((city) => city.country))].slice(0, MAX_FLAG_COUNT);
  return (
    <TouchableCard
      accessibilityLabel={format.text(template.title)}
      onPress={() => navigation.navigate("TemplateDetail", { templateId: template.id })}
      style={{ width }}
    >
      <RemoteImage path={template.imagePath} style={styles.photo} />
      <Column flex gap={2} justify="space-between" style={styles.caption}>
        <Text variant="label" numberOfLines={width === TEMPLATE_CARD_WIDTH ? 1 : 2}>
          {format.text(template.title)}
        </Text>
        <Row wrap gap={4} justify="space-between">
          <Text variant="caption" color="muted">
            {format.tripLength(nights, getDaysForNights(nights))}
          </Text>
          <Row gap={2}>
            {countries.map((country) => (
              <Flag key={country} country={country} />
            ))}
          </Row>
        </Row>
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  photo: { height: 124 },
  caption: { flexBasis: "auto", paddingTop: 10, paddingHorizontal: 12, paddingBottom: 12 },
});
