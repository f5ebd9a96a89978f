import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { QueryView } from "../../components/QueryView";
import { TemplateCard } from "../../components/TemplateCard";
import { useTemplates } from "../../hooks/useTemplates";
import { NavigationHeader, Row, SCREEN_MARGIN, Screen, ScrollBody } from "../../ui";

const GRID_GAP = 12;

export function TemplatesScreen() {
  const { t } = useTranslation();
  const query = useTemplates();
  const cardWidth = Math.floor((useWindowDimensions().width - 2 * SCREEN_MARGIN - GRID_GAP) / 2);
  return (
    <Screen>
      <NavigationHeader title={t("plan.templates.title")} />
      <ScrollBody>
        <QueryView query={query}>
          {(templates) => (
            <Row wrap gap={GRID_GAP} align="stretch">
              {templates.map((template) => (
                <TemplateCard key={template.id} template={template} width={cardWidth} />
              ))}
            </Row>
          )}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}
