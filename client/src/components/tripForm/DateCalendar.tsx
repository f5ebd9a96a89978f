import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";
import { useFormat } from "../../hooks/useFormat";
import { Card, colors, IconButton, Row, radii, Text, Touchable, tones } from "../../ui";
import { addCalendarDays, addCalendarMonths } from "../../utils/dates";

const A_SUNDAY = "2023-01-01";
const WEEKDAY_DATES = Array.from({ length: 7 }, (_, index) => addCalendarDays(A_SUNDAY, index));
const DAY_SIZE = 34;

type Selection = {
  startDate: string | null;
  endDate?: string | null;
  minDate?: string;
  onSelect: (date: string) => void;
};

/** A month grid that picks `startDate` and shades the days up to `endDate`. */
export function DateCalendar({ initialDate, ...selection }: Selection & { initialDate: string }) {
  const [month, setMonth] = useState(`${initialDate.slice(0, 7)}-01`);
  return (
    <Card padding={12}>
      <MonthHeader month={month} minDate={selection.minDate} onChange={setMonth} />
      <Calendar
        key={month}
        current={month}
        customHeader={NoHeader}
        dayComponent={({ date }: { date?: DateData }) =>
          date && <Day date={date.dateString} {...selection} />
        }
        hideExtraDays
        style={styles.calendar}
        theme={{ weekVerticalMargin: 1 }}
      />
    </Card>
  );
}

function NoHeader() {
  return null;
}

function MonthHeader({
  month,
  minDate = "",
  onChange,
}: {
  month: string;
  minDate?: string;
  onChange: (month: string) => void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Row gap={8} paddingX={6}>
        <Text variant="label" role="heading" flex>
          {format.date(month, "monthYear")}
        </Text>
        <IconButton
          icon={ChevronLeft}
          size={32}
          accessibilityLabel={t("tripForm.previousMonth")}
          isDisabled={month <= minDate}
          onPress={() => onChange(addCalendarMonths(month, -1))}
        />
        <IconButton
          icon={ChevronRight}
          size={32}
          accessibilityLabel={t("tripForm.nextMonth")}
          onPress={() => onChange(addCalendarMonths(month, 1))}
        />
      </Row>
      <Row aria-hidden paddingY={6}>
        {WEEKDAY_DATES.map((date) => (
          <Text key={date} variant="caption" color="muted" align="center" flex>
            {format.date(date, "weekday").charAt(0)}
          </Text>
        ))}
      </Row>
    </>
  );
}

function Day({ date, startDate, endDate, minDate = "", onSelect }: Selection & { date: string }) {
  const format = useFormat();
  const isEnd = date === startDate || date === endDate;
  const isInRange = Boolean(startDate && endDate && startDate <= date && date <= endDate);
  const isDisabled = date < minDate;
  const weekday = new Date(date).getUTCDay();
  const innerColor = isInRange ? "accent" : "text";
  return (
    <Touchable
      accessibilityLabel={format.date(date, "dayMonthYear")}
      aria-selected={date === startDate}
      disabled={isDisabled}
      onPress={() => onSelect(date)}
      style={[styles.day, isDisabled && !isInRange && styles.disabledDay]}
    >
      {isInRange && (
        <View
          style={[
            styles.band,
            weekday === 0 && styles.bandWeekStart,
            weekday === 6 && styles.bandWeekEnd,
            date === startDate && styles.bandStart,
            date === endDate && styles.bandEnd,
          ]}
        />
      )}
      <View style={[styles.circle, isEnd && styles.endCircle]}>
        <Text variant={isInRange || isEnd ? "label" : "body"} color={isEnd ? "onDark" : innerColor}>
          {Number(date.slice(8))}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  day: { alignSelf: "stretch", alignItems: "center" },
  disabledDay: { opacity: 0.3 },
  band: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: 0,
    right: 0,
    backgroundColor: tones.accent.tint,
  },
  bandWeekStart: { left: 6, borderTopLeftRadius: radii.full, borderBottomLeftRadius: radii.full },
  bandWeekEnd: { right: 6, borderTopRightRadius: radii.full, borderBottomRightRadius: radii.full },
  bandStart: { left: "50%" },
  bandEnd: { right: "50%" },
  circle: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
  },
  endCircle: { backgroundColor: colors.accent },
});
