import Navigation from "lucide-react-native/icons/navigation";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAgendaText } from "../../components/itinerary/useAgendaText";
import { useMapsApp } from "../../hooks/useMapsApp";
import type { Segment } from "../../sync";
import { Button, Card, Column, colors, IconTile, Row, radii, Text } from "../../ui";
import type { AgendaProgress, AgendaRow } from "../../utils/agenda";
import { TicketButton } from "./TicketButton";

type Props = { tripId: string; row: AgendaRow; progress: AgendaProgress };

/** What is happening now or next, or the row that the traveller tapped. */
export function FocusCard({ tripId, row, progress }: Props) {
  const { t } = useTranslation();
  const { openDirections } = useMapsApp();
  const { title, detail, icon, tone } = useAgendaText()(row);
  const { location } = row;
  const isCurrent = row === progress.current;
  const status = isCurrent
    ? [t("onTrip.now"), row.endTime && t("onTrip.until", { time: row.endTime })]
    : [row === progress.next && t("onTrip.next"), row.time];
  const segments = listSegments(row);
  const bookings = segments.filter((segment) => segment.status === "booked");
  const booking = bookings.find(({ files }) => files.length > 0) ?? bookings[0] ?? segments[0];
  const references = bookings.map(({ reference }) => reference).filter(Boolean);
  const isWalk = row.kind === "item" && row.entry.inboundLeg?.transit?.kind === "walk";

  return (
    <Card gap={12}>
      <Row gap={12}>
        <Column flex gap={2}>
          <Row gap={6}>
            {isCurrent && <View style={styles.liveDot} />}
            <Text variant="labelSmall" color="accent">
              {status.filter(Boolean).join(" · ") || t("itinerary.today")}
            </Text>
          </Row>
          <Text variant="title2" role="heading">
            {title}
          </Text>
          {detail ? (
            <Text variant="bodySmall" color="muted" selectable>
              {detail}
            </Text>
          ) : null}
          {references.length > 0 && (
            <Text variant="labelSmall" selectable>
              {t("onTrip.reference", { reference: references.join(", ") })}
            </Text>
          )}
        </Column>
        <IconTile icon={icon} tone={tone} size={64} />
      </Row>
      {(booking || location) && (
        <Row gap={8}>
          {booking && <TicketButton tripId={tripId} segment={booking} size="medium" flex />}
          {location && (
            <Button
              flex
              label={t("onTrip.directions")}
              icon={Navigation}
              variant={booking ? "secondary" : "primary"}
              size="medium"
              onPress={() => openDirections({ to: location, mode: isWalk ? "walking" : "transit" })}
            />
          )}
        </Row>
      )}
    </Card>
  );
}

function listSegments(row: AgendaRow): Segment[] {
  if (row.kind === "item") return row.entry.tickets;
  return row.kind === "segment" ? [row.segment] : [];
}

const styles = StyleSheet.create({
  liveDot: { width: 8, height: 8, borderRadius: radii.full, backgroundColor: colors.accent },
});
