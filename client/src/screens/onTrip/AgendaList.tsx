import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { formatLocalLeg } from "../../components/itinerary/formatLocalLeg";
import { useAgendaText } from "../../components/itinerary/useAgendaText";
import { useJourneyText } from "../../components/itinerary/useJourneyText";
import { useFormat } from "../../hooks/useFormat";
import { Icon, IconTile, ListCard, Row, radii, Tag, Text, Touchable, tones } from "../../ui";
import type { AgendaProgress, AgendaRow } from "../../utils/agenda";

const TIME_WIDTH = 42;

type Props = {
  rows: AgendaRow[];
  progress: AgendaProgress;
  focusedRow: AgendaRow | undefined;
  onFocus: (rowId: string) => void;
};

/** The day's rows, without the one that the card above shows. */
export function AgendaList({ rows, progress, focusedRow, onFocus }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const getText = useAgendaText();
  const getJourneyText = useJourneyText();
  const hasTimes = rows.some((row) => row.time);
  if (rows.every((row) => row === focusedRow)) return null;

  function renderRow(row: AgendaRow, index: number) {
    if (row === focusedRow) return null;
    const { title, icon, tone } = getText(row);
    const isOver = index < progress.firstOpenIndex;
    const tag =
      (row === progress.current && t("onTrip.now")) || (row === progress.next && t("onTrip.next"));
    const number = row.kind === "item" ? row.entry.number : null;
    const hint =
      row.kind === "item"
        ? row.entry.inboundLeg && formatLocalLeg(row.entry.inboundLeg, t, format)
        : getJourneyText(row).label;
    return (
      <Touchable
        key={row.id}
        accessibilityLabel={[tag, row.time, title, hint].filter(Boolean).join(", ")}
        hasHaptic
        style={styles.row}
        onPress={() => onFocus(row.id)}
      >
        {hasTimes && (
          <Text
            variant="labelSmall"
            color={tag ? "accent" : isOver ? "muted" : "text"}
            style={styles.time}
          >
            {row.time}
          </Text>
        )}
        {number ? (
          <View style={styles.number}>
            <Text variant="microStrong" color="accent" allowFontScaling={false}>
              {number}
            </Text>
          </View>
        ) : (
          <IconTile icon={icon} tone={tone} size={24} isRound />
        )}
        <Row flex gap={6}>
          <Text variant="label" color={isOver ? "muted" : "text"} numberOfLines={2}>
            {title}
          </Text>
          {tag ? <Tag label={tag} tone="accent" /> : null}
        </Row>
        {isOver ? (
          <Icon icon={Check} size={16} color="muted" />
        ) : (
          <Text variant="caption" color="muted" align="right" style={styles.hint}>
            {hint}
          </Text>
        )}
      </Touchable>
    );
  }

  return <ListCard inset={hasTimes ? TIME_WIDTH + 26 : 16}>{rows.map(renderRow)}</ListCard>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 6,
  },
  time: { minWidth: TIME_WIDTH, flexShrink: 0 },
  number: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: tones.accent.tint,
  },
  hint: { maxWidth: "32%" },
});
