import CalendarClock from "lucide-react-native/icons/calendar-clock";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import Inbox from "lucide-react-native/icons/inbox";
import Moon from "lucide-react-native/icons/moon";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";
import { Flag } from "../../components/Flag";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { useSegmentText } from "../../hooks/useSegmentText";
import type { Trip } from "../../sync";
import { Banner, Button, ListCard, ListRow, Sheet, Tag, Text } from "../../ui";
import { getEndDate } from "../../utils/tripProgress";
import type { ChangePreview, TripChange } from "./previewChange";

type Props = {
  trip: Trip;
  preview: ChangePreview;
  isSaving: boolean;
  onSave: () => void;
  onClose: () => void;
};

export function ChangePreviewSheet({ trip, preview, isSaving, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getTitle } = useSegmentText();
  const { changes, movedItemCount, unscheduledItemCount, mismatchedSegments, openNights } = preview;

  const formatDates = (value: TripChange) =>
    format.dateRange(value.startDate, getEndDate(value), { hasYear: true });
  const formatParty = ({ companions, party }: TripChange) =>
    [
      t(`common.companions.${companions}`),
      t("tripForm.ages", { ages: party.ages.join(", ") }),
      t("tripForm.rooms", { count: party.roomCount }),
    ].join(" · ");
  const fields = [
    { icon: CalendarRange, before: formatDates(trip), after: formatDates(changes) },
    { icon: Users, before: formatParty(trip), after: formatParty(changes) },
  ].filter(({ before, after }) => before !== after);
  const changedStops = changes.stops.flatMap((after, index) => {
    const before = trip.stops[index];
    const isSame = before?.arrivalDate === after.arrivalDate && before.nights === after.nights;
    return before && !isSame ? [{ before, after }] : [];
  });

  return (
    <Sheet title={t("trips.settings.previewTitle")} background="page" onClose={onClose}>
      {mismatchedSegments.length > 0 && (
        <Banner
          icon={TriangleAlert}
          tone="danger"
          title={t("trips.settings.mismatchedBookings", { count: mismatchedSegments.length })}
          message={mismatchedSegments.map((segment) => getTitle(segment)).join(", ")}
        />
      )}
      <ListCard inset={48}>
        {fields.map(({ icon, before, after }) => (
          <ListRow
            key={after}
            icon={icon}
            title={after}
            subtitle={t("trips.settings.was", { before })}
          />
        ))}
        {changedStops.map((stop) => (
          <StopChangeRow key={stop.after.id} {...stop} />
        ))}
        {movedItemCount > 0 && (
          <ListRow
            icon={CalendarClock}
            title={t("trips.settings.movedItems", { count: movedItemCount })}
          />
        )}
      </ListCard>
      {unscheduledItemCount > 0 && (
        <Banner
          icon={Inbox}
          tone="amber"
          title={t("trips.settings.unscheduledItems", { count: unscheduledItemCount })}
          message={t("trips.settings.nothingDeleted")}
        />
      )}
      {openNights > 0 && (
        <Banner
          icon={Moon}
          tone="accent"
          title={t("trips.settings.openNights", { count: openNights })}
          message={t("trips.settings.openNightsHint")}
        />
      )}
      <Text variant="caption" color="muted">
        {t("trips.settings.footnote")}
      </Text>
      <Button label={t("trips.settings.apply")} isLoading={isSaving} onPress={onSave} />
    </Sheet>
  );
}

function StopChangeRow({ before, after }: Record<"before" | "after", Trip["stops"][number]>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCity, getCityName } = useCities();
  const nights = { before: before.nights, after: t("format.nights", { count: after.nights }) };
  return (
    <ListRow
      leading={<Flag country={getCity(after.cityId)?.country} size={20} />}
      title={getCityName(after.cityId)}
      subtitle={t("trips.settings.change", {
        before: format.dateRange(before.arrivalDate, before.departureDate),
        after: format.dateRange(after.arrivalDate, after.departureDate),
      })}
      trailing={
        before.nights !== after.nights && (
          <Tag label={t("trips.settings.change", nights)} tone="amber" />
        )
      }
    />
  );
}
