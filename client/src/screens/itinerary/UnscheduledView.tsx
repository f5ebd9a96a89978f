import Inbox from "lucide-react-native/icons/inbox";
import { useTranslation } from "react-i18next";
import type { DayItem } from "../../sync";
import { Column, IconTile, StateCard, Text } from "../../ui";
import { ItemCard } from "./ItemCard";

type Props = { tripId: string; items: DayItem[]; isQueueWaiting: boolean };

export function UnscheduledView({ items, ...props }: Props) {
  const { t } = useTranslation();
  if (items.length === 0) {
    return (
      <StateCard
        illustration={<IconTile icon={Inbox} tone="green" size={64} isRound />}
        title={t("itinerary.unscheduled.emptyTitle")}
        message={t("itinerary.unscheduled.emptyMessage")}
      />
    );
  }
  return (
    <>
      <Column gap={2}>
        <Text variant="title2" role="heading">
          {t("itinerary.unscheduled.title")}
        </Text>
        <Text variant="bodySmall" color="muted">
          {t("itinerary.unscheduled.hint")}
        </Text>
      </Column>
      <Column role="list" gap={8}>
        {items.map((item) => (
          <ItemCard
            key={item.id}
            entry={{
              item,
              time: item.startTime,
              tickets: [],
              unmatchedTicket: null,
              isClosed: false,
            }}
            {...props}
          />
        ))}
      </Column>
    </>
  );
}
