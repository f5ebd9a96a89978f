import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import type { Segment } from "../../sync";
import { Banner, Button } from "../../ui";
import type { SegmentActions } from "./useSegmentActions";

export function FlagNotice({
  segment,
  actions,
}: {
  segment: Segment;
  actions: SegmentActions | null;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { flag, status } = segment;
  if (!flag) return null;
  const dates = flag.startDate && format.dateRange(flag.startDate, flag.endDate ?? flag.startDate);
  return (
    <Banner
      icon={TriangleAlert}
      tone="danger"
      title={t(`bookings.flags.${flag.reason}.short`)}
      message={
        status === "booked"
          ? t(`bookings.flags.${flag.reason}.advice`, { dates })
          : t("bookings.flags.keptForNotes")
      }
      trailing={
        actions && (
          <Button
            label={t("bookings.flags.keep")}
            variant="surface"
            size="small"
            onPress={() => actions.changeSegment({ dismissedFlag: flag })}
          />
        )
      }
    />
  );
}
