import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../../adapters";
import { fetchCalendar } from "../../api/bookings";
import { useAction } from "../../hooks/useAction";
import { useFormat } from "../../hooks/useFormat";
import { flushEdits } from "../../sync";
import { ListRow } from "../../ui";

export function CalendarExportRow({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const { fileSharer } = useAdapters();
  const { mutate, isPending } = useAction(async () => {
    await flushEdits();
    const content = await fetchCalendar(tripId, language);
    await fileSharer.shareFile({ name: "duru.ics", mimeType: "text/calendar", content });
  });
  return (
    <ListRow
      icon={CalendarPlus}
      title={t("bookings.exportCalendar")}
      value={isPending ? t("common.loading") : ".ics"}
      onPress={() => isPending || mutate()}
    />
  );
}
