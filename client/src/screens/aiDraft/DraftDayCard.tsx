import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import type { DraftDay } from "../../api/assistant";
import { DraftTimeline } from "../../components/ai/DraftTimeline";
import { useCities } from "../../hooks/useCatalog";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useFormat } from "../../hooks/useFormat";
import { useIsOnline } from "../../hooks/useIsOnline";
import type { Trip } from "../../sync";
import { Button, Card, Column, FieldError, Row, Text } from "../../ui";
import { countDaysBetween } from "../../utils/dates";

type Props = {
  trip: Trip;
  date: string;
  days: DraftDay[];
  redraft?: { error: Error | null };
  isRedraftDisabled: boolean;
  /** Absent once the draft is applied or outdated. */
  onRedraft?: () => void;
};

export function DraftDayCard({ trip, date, days, redraft, isRedraftDisabled, onRedraft }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const { getCityName } = useCities();
  const number = countDaysBetween(trip.startDate, date) + 1;
  const dayLabel = format.date(date, "weekdayDayMonth");
  const isRedrafting = !!redraft && !redraft.error;
  const cities = days.map(({ cityId }) => getCityName(cityId)).join(" → ");
  return (
    <Card gap={12} style={{ marginVertical: 4 }}>
      <Row gap={8}>
        <Column flex gap={2}>
          <Text variant="headline" role="heading">
            {number > 0 ? `${t("trips.dayNumber", { number })} · ${cities}` : cities}
          </Text>
          <Text variant="caption" color="muted">
            {dayLabel}
          </Text>
        </Column>
        {onRedraft && (
          <Button
            label={t("aiDraft.redraft")}
            accessibilityLabel={`${t("aiDraft.redraft")}: ${dayLabel}`}
            icon={RefreshCw}
            variant="ai"
            size="small"
            isLoading={isRedrafting}
            isDisabled={!isOnline || (isRedraftDisabled && !isRedrafting)}
            onPress={onRedraft}
          />
        )}
      </Row>
      {redraft?.error && <FieldError message={getErrorMessage(redraft.error)} />}
      <DraftTimeline days={days} />
    </Card>
  );
}
