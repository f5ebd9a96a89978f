import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { Template } from "../../api/catalog";
import { CoverHeader, useCoverScroll } from "../../components/CoverHeader";
import { QueryView } from "../../components/QueryView";
import { RemoteImage } from "../../components/RemoteImage";
import { RouteTimeline } from "../../components/route/RouteTimeline";
import { useFormat } from "../../hooks/useFormat";
import { useCityDetails } from "../../hooks/useGuide";
import { useReplaceDraft } from "../../hooks/useReplaceDraft";
import { countTemplateNights, useTemplateLegs, useTemplates } from "../../hooks/useTemplates";
import {
  Button,
  Card,
  Column,
  colors,
  Footer,
  NavigationHeader,
  Row,
  radii,
  Screen,
  ScrollBody,
  shadows,
  Tag,
  Text,
} from "../../ui";
import { getDaysForNights } from "../../utils/tripLimits";
import { UseTemplateButton } from "./UseTemplateButton";

const COVER_HEIGHT_BELOW_STATUS_BAR = 230;
const MAP_SIZE = { width: 358, height: 200 };

export function TemplateDetailScreen({ route }: StaticScreenProps<{ templateId: string }>) {
  const { t } = useTranslation();
  const query = useTemplates();
  const template = query.data?.find(({ id }) => id === route.params.templateId);
  if (template) return <TemplateDetail template={template} />;
  return (
    <Screen>
      <NavigationHeader title={t("plan.templates.title")} />
      <ScrollBody>
        <QueryView query={query}>
          {() => <Text align="center">{t("common.errors.not_found")}</Text>}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

function TemplateDetail({ template }: { template: Template }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const replaceDraft = useReplaceDraft();
  const { isCollapsed, onScroll } = useCoverScroll();
  const { top } = useSafeAreaInsets();
  const cityIds = template.stops.map((stop) => stop.cityId);
  const { data: route } = useTemplateLegs(template);
  const details = useCityDetails(cityIds);
  const nights = countTemplateNights(template);
  const days = getDaysForNights(nights);
  const stops = template.stops.map((stop, index) => ({
    ...stop,
    activities: details[index]?.activities,
    nearby: details[index]?.nearby,
  }));

  function changeCities(): void {
    const pickedIds = [...new Set(cityIds)];
    replaceDraft({ pickedIds, companions: template.companions, days });
    navigation.navigate("CardPicker", { suggestedIds: pickedIds });
  }

  return (
    <Screen isFullBleed>
      <ScrollView onScroll={onScroll} scrollEventThrottle={32}>
        <RemoteImage
          path={template.imagePath}
          style={{ height: top + COVER_HEIGHT_BELOW_STATUS_BAR }}
        />
        <Column gap={12} padding={16} style={styles.content}>
          <Card gap={6} style={shadows.floating}>
            <Row gap={6}>
              <Tag
                label={format.tripLength(nights, days)}
                tone="accent"
                background="solid"
                isPill
              />
              <Tag label={t(`common.companions.${template.companions}`)} isPill />
            </Row>
            <Text variant="title1" role="heading">
              {format.text(template.title)}
            </Text>
            <Text color="muted">{format.text(template.description)}</Text>
          </Card>
          <RemoteImage
            path={`/maps/route.svg?cityIds=${cityIds.join(",")}&width=${MAP_SIZE.width}&height=${MAP_SIZE.height}`}
            style={styles.map}
          />
          <Card>
            <RouteTimeline stops={stops} legs={route?.legs} flights={route?.flights} />
          </Card>
        </Column>
      </ScrollView>
      <CoverHeader title={format.text(template.title)} isCollapsed={isCollapsed} />
      <Footer>
        <Button
          label={t("plan.templates.changeCities")}
          variant="secondary"
          onPress={changeCities}
          flex
        />
        <UseTemplateButton template={template} days={days} legs={route?.legs} />
      </Footer>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { marginTop: -72 },
  map: {
    aspectRatio: MAP_SIZE.width / MAP_SIZE.height,
    borderRadius: radii.card,
    borderWidth: 4,
    borderColor: colors.surface,
  },
});
