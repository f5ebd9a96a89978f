import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { QueryView } from "../../components/QueryView";
import { TEMPLATE_CARD_WIDTH, TemplateCard } from "../../components/TemplateCard";
import { useTemplates } from "../../hooks/useTemplates";
import { LinkButton, Row, SCREEN_MARGIN, SectionHeader, Skeleton, SkeletonGroup } from "../../ui";

export function TemplateCarousel() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTemplates();
  return (
    <>
      <SectionHeader
        title={t("plan.templates.title")}
        trailing={
          <LinkButton label={t("common.seeAll")} onPress={() => navigation.navigate("Templates")} />
        }
      />
      <QueryView query={query} skeleton={<CarouselSkeleton />}>
        {(templates) => (
          <FlatList
            horizontal
            data={templates}
            initialNumToRender={3}
            renderItem={({ item }) => (
              <Row flex align="stretch">
                <TemplateCard template={item} />
              </Row>
            )}
            showsHorizontalScrollIndicator={false}
            style={styles.carousel}
            contentContainerStyle={styles.carouselContent}
          />
        )}
      </QueryView>
    </>
  );
}

function CarouselSkeleton() {
  return (
    <SkeletonGroup>
      <Row gap={12}>
        <Skeleton width={TEMPLATE_CARD_WIDTH} height={184} radius="card" />
        <Skeleton width={TEMPLATE_CARD_WIDTH} height={184} radius="card" />
      </Row>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  carousel: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  carouselContent: { gap: 12, paddingHorizontal: SCREEN_MARGIN },
});
