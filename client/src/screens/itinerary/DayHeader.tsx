import { useNavigation } from "@react-navigation/native";
import Box from "lucide-react-native/icons/box";
import { useTranslation } from "react-i18next";
import { useDayTitle } from "../../components/itinerary/useDayTitle";
import { useFormat } from "../../hooks/useFormat";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, Column, Row, Text } from "../../ui";
import { type DayPlan, listPlaceEntries } from "../../utils/dayPlans";

export function DayHeader({ tripId, plan }: { tripId: string; plan: DayPlan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const title = useDayTitle(plan);
  const placeCount = listPlaceEntries(plan).length;
  const facts = [
    format.date(plan.date, "weekdayDayMonth"),
    placeCount > 0 && t("itinerary.placeCount", { count: placeCount }),
  ];
  const heading = (
    <Text variant="title2" role="heading">
      {[t("trips.dayNumber", { number: plan.dayNumber }), title].filter(Boolean).join(" · ")}
    </Text>
  );
  // Several city names need the whole width.
  const isHeadingWide = plan.stopDays.length > 1;

  return (
    <Column gap={2}>
      {isHeadingWide && heading}
      <Row gap={12}>
        <Column flex gap={2}>
          {!isHeadingWide && heading}
          <Text variant="bodySmall" color="muted">
            {facts.filter(Boolean).join(" · ")}
          </Text>
        </Column>
        {placeCount > 0 && (
          <Button
            label={t("itinerary.preview.title")}
            icon={Box}
            variant="surface"
            size="small"
            isDisabled={!isOnline}
            onPress={() => navigation.navigate("DayPreview", { tripId, date: plan.date })}
          />
        )}
      </Row>
    </Column>
  );
}
