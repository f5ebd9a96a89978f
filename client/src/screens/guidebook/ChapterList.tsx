import CalendarDays from "lucide-react-native/icons/calendar-days";
import Landmark from "lucide-react-native/icons/landmark";
import MapIcon from "lucide-react-native/icons/map";
import ReceiptText from "lucide-react-native/icons/receipt-text";
import Ticket from "lucide-react-native/icons/ticket";
import { useTranslation } from "react-i18next";
import { IconTile, ListCard, ListRow, SectionHeader, Text } from "../../ui";

const CHAPTERS = [
  { name: "route", icon: MapIcon, tone: "accent" },
  { name: "days", icon: CalendarDays, tone: "teal" },
  { name: "bookings", icon: Ticket, tone: "green" },
  { name: "cities", icon: Landmark, tone: "rose" },
  { name: "costs", icon: ReceiptText, tone: "amber" },
] as const;

export function ChapterList() {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader title={t("guidebook.inside")} />
      <ListCard inset={64}>
        {CHAPTERS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            leading={<IconTile icon={icon} tone={tone} size={36} />}
            title={t(`guidebook.chapters.${name}.title`)}
            subtitle={t(`guidebook.chapters.${name}.detail`)}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted" align="center">
        {t("guidebook.privacy")}
      </Text>
    </>
  );
}
