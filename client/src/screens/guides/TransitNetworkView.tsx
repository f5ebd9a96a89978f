import Plane from "lucide-react-native/icons/plane";
import Ticket from "lucide-react-native/icons/ticket";
import TrainFront from "lucide-react-native/icons/train-front";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { TransitNetwork } from "../../api/guides";
import { GuideFact } from "../../components/guide/GuideFact";
import { useFormat } from "../../hooks/useFormat";
import { ListCard, ListRow, radii, SectionHeader, Text } from "../../ui";

type TransitMode = TransitNetwork["lines"][number]["mode"];

/** A name such as "14" or "U2", which needs its mode to be understood. */
const LINE_CODE_PATTERN = /^[\w.]{1,3}$/;

export function TransitNetworkView({ network }: { network: TransitNetwork }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { ticket, mainStation, airports, lines } = network;
  const price = Number(ticket.price);
  const priceFormat = new Intl.NumberFormat(format.language, {
    style: "currency",
    currency: ticket.currency,
  });

  function formatLine(mode: TransitMode, name: string): string {
    const modeName = t(`guides.transit.modes.${mode}`);
    if (/^\d+$/.test(name)) {
      const key = mode === "metro" ? "numberedMetro" : "numberedLine";
      return t(`guides.transit.${key}`, { mode: modeName, name });
    }
    return LINE_CODE_PATTERN.test(name) ? `${modeName} ${name}` : name;
  }

  return (
    <>
      <ListCard inset={68}>
        <GuideFact
          icon={Ticket}
          tone="rose"
          label={t("guides.transit.ticket", { year: ticket.year })}
          text={price === 0 ? t("guides.transit.free") : priceFormat.format(price)}
        />
        <GuideFact
          icon={TrainFront}
          tone="green"
          label={t("guides.mainStation")}
          text={mainStation.name}
        />
        {airports.map(({ name, leg }) =>
          leg.durationMinutes === null ? null : (
            <GuideFact
              key={name}
              icon={Plane}
              label={name}
              text={t("guides.transit.airportLink", {
                duration: format.duration(leg.durationMinutes),
              })}
            >
              <Text variant="captionStrong" color="accent">
                {leg.steps
                  .flatMap(({ mode, line }) =>
                    mode === "walk" || !line ? [] : formatLine(mode, line),
                  )
                  .join(" → ")}
                {leg.steps.some((step) => step.hasSeparateFare) &&
                  ` · ${t("guides.transit.separateFare")}`}
              </Text>
            </GuideFact>
          ),
        )}
      </ListCard>
      <SectionHeader title={t("guides.transit.lines")} />
      <ListCard inset={34}>
        {lines.map((line) => (
          <ListRow
            key={`${line.mode}/${line.name}`}
            leading={<View style={[styles.lineColor, { backgroundColor: line.colour }]} />}
            title={formatLine(line.mode, line.name)}
            subtitle={line.hasSeparateFare ? t("guides.transit.separateFare") : undefined}
            value={t("guides.transit.headway", { minutes: line.headwayMinutes })}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="muted">
        {t("guides.transit.disclaimer")}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  lineColor: { width: 6, alignSelf: "stretch", borderRadius: radii.full },
});
