import Inbox from "lucide-react-native/icons/inbox";
import Plane from "lucide-react-native/icons/plane";
import { memo, type ReactNode, useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Flag } from "../../components/Flag";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { colors, Icon, radii, SCREEN_MARGIN, Text, Touchable } from "../../ui";
import type { StripDay } from "./stripDays";

export const UNSCHEDULED = "unscheduled";
const CELLS_PER_PAGE = 7;
const CELL_GAP = 6;

type Props = {
  days: StripDay[];
  today: string;
  unscheduledCount: number;
  /** A date, or `UNSCHEDULED`. */
  selection: string;
  onSelect: (selection: string) => void;
};

export function DayStrip({ days, today, unscheduledCount, selection, onSelect }: Props) {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  const hasScrolled = useRef(false);
  const pitch = (useWindowDimensions().width - 2 * SCREEN_MARGIN + CELL_GAP) / CELLS_PER_PAGE;
  const width = pitch - CELL_GAP;
  const isUnscheduledSelected = selection === UNSCHEDULED;
  const index = isUnscheduledSelected
    ? days.length
    : days.findIndex(({ date }) => date === selection);
  const offset = Math.max(0, index - Math.floor(CELLS_PER_PAGE / 2)) * pitch;

  useEffect(() => {
    if (hasScrolled.current) scrollView.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="tablist"
      contentContainerStyle={styles.content}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => {
        scrollView.current?.scrollTo({ x: offset, animated: false });
        hasScrolled.current = true;
      }}
    >
      {days.map((day) => (
        <DayCell
          key={day.date}
          {...day}
          width={width}
          isToday={day.date === today}
          isSelected={day.date === selection}
          onSelect={onSelect}
        />
      ))}
      {(unscheduledCount > 0 || isUnscheduledSelected) && (
        <Cell
          label={t("itinerary.unscheduled.label", { count: unscheduledCount })}
          caption={t("itinerary.unscheduled.short")}
          number={unscheduledCount}
          width={width}
          isSelected={isUnscheduledSelected}
          onPress={() => onSelect(UNSCHEDULED)}
        >
          <Icon icon={Inbox} size={14} color={isUnscheduledSelected ? "onDark" : "muted"} />
        </Cell>
      )}
    </ScrollView>
  );
}

type DayCellProps = Pick<Props, "onSelect"> &
  Pick<CellProps, "width" | "isSelected"> &
  StripDay & { isToday: boolean };

const DayCell = memo(function DayCell(props: DayCellProps) {
  const { date, dayNumber, cityId, hasLanding, width, isToday, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const format = useFormat();
  const { getCity } = useCities();
  const city = getCity(cityId ?? "");
  const label = [
    t("trips.dayNumber", { number: dayNumber }),
    format.date(date, "weekdayDayMonth"),
    city && format.name(city),
  ];
  return (
    <Cell
      width={width}
      isSelected={isSelected}
      label={label.filter(Boolean).join(", ")}
      caption={isToday ? t("itinerary.today") : format.date(date, "weekday")}
      number={Number(date.slice(-2))}
      isHighlighted={isToday}
      onPress={() => onSelect(date)}
    >
      {city && (
        <View style={styles.flagRing}>
          <Flag country={city.country} size={12} />
        </View>
      )}
      {!city && hasLanding && (
        <Icon icon={Plane} size={14} color={isSelected ? "onDark" : "muted"} />
      )}
    </Cell>
  );
});

type CellProps = {
  label: string;
  caption: string;
  number: number;
  width: number;
  isSelected: boolean;
  isHighlighted?: boolean;
  onPress: () => void;
  children: ReactNode;
};

function Cell({ label, caption, number, width, isSelected, isHighlighted, ...props }: CellProps) {
  const emphasis = isSelected ? "onDark" : isHighlighted ? "accent" : undefined;
  return (
    <Touchable
      role="tab"
      accessibilityLabel={label}
      aria-selected={isSelected}
      onPress={() => props.onPress()}
      style={[styles.cell, { width }, isSelected && styles.selectedCell]}
    >
      <Text variant="caption" color={emphasis ?? "muted"} numberOfLines={1} adjustsFontSizeToFit>
        {caption}
      </Text>
      <Text variant="numeralSmall" color={emphasis}>
        {number}
      </Text>
      <View style={styles.symbol}>{props.children}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: { gap: CELL_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 4, paddingBottom: 12 },
  cell: {
    minHeight: 68,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
    borderRadius: radii.control,
  },
  selectedCell: { backgroundColor: colors.accent },
  symbol: { height: 14 },
  flagRing: { padding: 1, borderRadius: radii.full, backgroundColor: colors.surface },
});
