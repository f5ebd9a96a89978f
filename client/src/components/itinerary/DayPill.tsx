import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { colors, Row, radii, shadows, Tag, Text } from "../../ui";
import type { DayPlan } from "../../utils/dayPlans";
import { useDayTitle } from "./useDayTitle";

/** The day's number, city and date, over a map. */
export function DayPill({ plan }: { plan: DayPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const title = useDayTitle(plan);
  const date = plan.stopDays.length > 1 ? "" : format.date(plan.date, "weekdayDayMonth");
  return (
    <Row gap={8} style={styles.pill}>
      <Tag
        label={t("trips.dayNumber", { number: plan.dayNumber })}
        tone="accent"
        background="solid"
        isPill
      />
      <Text variant="label" role="heading" numberOfLines={1}>
        {[title, date].filter(Boolean).join(" · ")}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexShrink: 1,
    minHeight: 40,
    paddingLeft: 8,
    paddingRight: 14,
    borderRadius: radii.full,
    backgroundColor: colors.surface,
    ...shadows.floating,
  },
});
