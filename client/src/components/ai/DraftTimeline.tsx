import Check from "lucide-react-native/icons/check";
import EllipsisVertical from "lucide-react-native/icons/ellipsis-vertical";
import PartyPopper from "lucide-react-native/icons/party-popper";
import Route from "lucide-react-native/icons/route";
import Utensils from "lucide-react-native/icons/utensils";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { DraftDay, DraftItem } from "../../api/assistant";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Banner, Column, Icon, IconTile, type LucideIcon, Row, Tag, Text } from "../../ui";
import { buildDayItem } from "../../utils/draftItems";
import { getItemAppearance, getItemTitle } from "../itinerary/itemAppearance";

const TIME_WIDTH = 40;
const TILE_SIZE = 36;

/** The drafted items of one date. `days` has one entry for each stop of that date. */
export function DraftTimeline({ days }: { days: DraftDay[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName, getCountryName } = useCities();
  const holiday = days.findLast((day) => day.holiday)?.holiday;
  return (
    <Column gap={6}>
      {holiday && (
        <Banner
          icon={PartyPopper}
          tone="amber"
          title={t("itinerary.warnings.holidayTitle", {
            name: format.name(holiday),
            country: getCountryName(holiday.country),
          })}
          message={t("itinerary.warnings.holidayMessage")}
        />
      )}
      {days.map((day) => {
        const city = getCityName(day.cityId);
        return (
          <Column key={day.stopId} gap={6}>
            {day.freeFrom && (
              <Connector icon={Route} text={t("aiDraft.arrive", { city, time: day.freeFrom })} />
            )}
            {day.items.map((item) => (
              <ItemRow key={item.id} day={day} item={item} />
            ))}
            {day.freeUntil && (
              <Connector icon={Route} text={t("aiDraft.leave", { city, time: day.freeUntil })} />
            )}
          </Column>
        );
      })}
    </Column>
  );
}

function ItemRow({ day, item }: { day: DraftDay; item: DraftItem }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dayItem = buildDayItem(day, item);
  const hasLocation = !!(item.place ?? item.ownPlace);
  const isMealNote = item.meal && !hasLocation;
  const details = [
    item.meal ? t(`aiDraft.meals.${item.meal}`) : format.duration(item.visitMinutes),
    (item.place?.isExcursion || item.ownPlace?.dayTripMinutes) && t("aiDraft.dayTrip"),
    item.source === "drafted" && item.place?.bookAhead && t("aiDraft.bookAhead"),
    item.source === "drafted" && item.note,
  ];
  return (
    <>
      {item.travelMinutes > 0 && (
        <Connector
          icon={EllipsisVertical}
          text={t("aiDraft.travel", { duration: format.duration(item.travelMinutes) })}
        />
      )}
      <Row gap={10}>
        <Text variant="captionStrong" maxFontSizeMultiplier={1.1} style={styles.time}>
          {item.startTime}
        </Text>
        <IconTile
          {...(isMealNote ? { icon: Utensils, tone: "amber" } : getItemAppearance(dayItem))}
          size={TILE_SIZE}
        />
        <Column flex>
          <Text variant="label" numberOfLines={2}>
            {getItemTitle(dayItem, format)}
          </Text>
          {hasLocation && (
            <Text variant="caption" color="muted">
              {details.filter(Boolean).join(" · ")}
            </Text>
          )}
        </Column>
        {item.source === "kept" && <Tag label={t("aiDraft.kept")} tone="accent" />}
        {item.source === "ticket" && <Tag label={t("aiDraft.ticket")} tone="green" icon={Check} />}
      </Row>
    </>
  );
}

function Connector({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <Row gap={10} style={styles.connector}>
      <Column align="center" style={styles.connectorIcon}>
        <Icon icon={icon} size={14} color="muted" />
      </Column>
      <Text flex variant="caption" color="muted">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  time: { width: TIME_WIDTH },
  connector: { paddingLeft: TIME_WIDTH + 10 },
  connectorIcon: { width: TILE_SIZE },
});
