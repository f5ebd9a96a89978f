import { useNavigation } from "@react-navigation/native";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Check from "lucide-react-native/icons/check";
import Paperclip from "lucide-react-native/icons/paperclip";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { SegmentIcon } from "../../components/booking/SegmentIcon";
import { useFormat } from "../../hooks/useFormat";
import { useOpenSite } from "../../hooks/useOpenSite";
import { useSegmentText } from "../../hooks/useSegmentText";
import type { Segment } from "../../sync";
import { Button, Column, colors, Icon, IconButton, Row, Tag, Text, Touchable } from "../../ui";
import { memoDeep } from "../../utils/memoDeep";
import { getSegmentState } from "../../utils/segments";
import { AlertSwitch } from "./AlertSwitch";
import { BookOnSiteButton } from "./BookOnSiteButton";
import { useSegmentActions } from "./useSegmentActions";
import { useSegmentSummary } from "./useSegmentSummary";

/** The width of the date column, at which dividers start. */
export const ROW_INSET = 52;

type Props = {
  tripId: string;
  segment: Segment;
  today: string;
  canEdit: boolean;
  /** Shows the buttons of the booking to make next. */
  isNext: boolean;
  /** For a list that spans several months. */
  hasMonth: boolean;
};

export const SegmentRow = memoDeep(function SegmentRow(props: Props) {
  const { tripId, segment, today, canEdit, isNext, hasMonth } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const openSite = useOpenSite();
  const actions = useSegmentActions(tripId, segment);
  const title = useSegmentText().getTitle(segment);
  const summary = useSegmentSummary()(segment, today);
  const { startDate, url } = segment;
  const state = getSegmentState(segment, today);
  const isOpen = state === "due" || state === "upcoming";
  const warningColor = state === "flagged" ? "danger" : state === "due" && "amber";

  return (
    <Column style={[styles.row, isNext && styles.nextRow]}>
      <Row gap={10}>
        <Touchable
          accessibilityLabel={`${title}, ${format.date(startDate, "weekdayDayMonth")}, ${summary}`}
          onPress={() => navigation.navigate("Booking", { tripId, segmentId: segment.id })}
          style={styles.content}
        >
          <Column align="center" style={styles.date}>
            <Text variant="numeralSmall">{Number(startDate.slice(8))}</Text>
            <Text variant="micro" color="muted">
              {format.date(startDate, hasMonth ? "month" : "standaloneWeekday")}
            </Text>
          </Column>
          <SegmentIcon segment={segment} />
          <Column flex gap={2} style={styles.texts}>
            <Row gap={4}>
              <Text
                variant="label"
                color={state === "skipped" ? "muted" : "text"}
                numberOfLines={3}
              >
                {title}
              </Text>
              {segment.files.length > 0 && <Icon icon={Paperclip} size={13} color="muted" />}
            </Row>
            <Text
              variant={warningColor ? "captionStrong" : "caption"}
              color={warningColor || "muted"}
            >
              {summary}
            </Text>
          </Column>
        </Touchable>
        {isOpen && url && !isNext && (
          <IconButton
            icon={ArrowUpRight}
            size={24}
            variant="accentTint"
            accessibilityLabel={t("bookings.openSiteFor", { title })}
            onPress={() => openSite(url)}
          />
        )}
        {/* The key keeps the thumb from sliding when the list reuses this row. */}
        {isOpen && canEdit && <AlertSwitch key={segment.id} title={title} actions={actions} />}
        {state === "booked" && <Tag label={t("bookings.booked")} tone="green" icon={Check} />}
        {state === "flagged" && (
          <Tag label={t("bookings.check")} tone="danger" icon={TriangleAlert} />
        )}
      </Row>
      {isNext && (
        <Row gap={8} style={styles.buttons}>
          {url && <BookOnSiteButton url={url} size="small" />}
          <Button
            label={t("bookings.markBooked")}
            variant="secondary"
            size="small"
            flex={!url}
            onPress={actions.markBooked}
          />
        </Row>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingRight: 16 },
  nextRow: { backgroundColor: colors.dueRow },
  content: {
    flex: 1,
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    paddingVertical: 8,
  },
  date: { width: ROW_INSET },
  texts: { marginLeft: 12 },
  buttons: { paddingLeft: 16, paddingBottom: 12 },
});
