import { useTranslation } from "react-i18next";
import { Button, Column, Row, radii, SCREEN_MARGIN, shadows, Text, tones } from "../../ui";
import { getDaysForNights, getNightsLimit, MAX_DAYS } from "../../utils/tripLimits";
import type { RoutePlan } from "./useRoutePlan";

const SHEET_GAP = 8;

type Props = { plan: RoutePlan; bottom: number; onExtend: (days: number) => void };

/** Floats `bottom` above the screen's edge, so that the steppers do not move under the thumb. */
export function NightsWarning({ plan: { days, totalNights }, bottom, onExtend }: Props) {
  const { t } = useTranslation();
  const extendedDays = Math.min(getDaysForNights(totalNights), MAX_DAYS);
  return (
    <Row
      role="alert"
      aria-live="assertive"
      gap={8}
      padding={12}
      style={{
        position: "absolute",
        left: SCREEN_MARGIN,
        right: SCREEN_MARGIN,
        bottom: bottom + SHEET_GAP,
        borderRadius: radii.card,
        backgroundColor: tones.danger.tint,
        ...shadows.floating,
      }}
    >
      <Column flex gap={2}>
        <Text variant="label" color="danger">
          {t("studio.overLimitTitle")}
        </Text>
        <Text variant="caption">
          {t("studio.overLimitMessage", {
            days: t("format.days", { count: days }),
            count: getNightsLimit(days),
          })}
        </Text>
      </Column>
      {totalNights <= getNightsLimit(extendedDays) && (
        <Button
          label={t("studio.extendTrip", { days: extendedDays })}
          variant="surface"
          size="small"
          onPress={() => onExtend(extendedDays)}
        />
      )}
    </Row>
  );
}
