import Plane from "lucide-react-native/icons/plane";
import PlaneLanding from "lucide-react-native/icons/plane-landing";
import { Fragment } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Leg } from "../../api/routes";
import type { Schemas } from "../../api/types";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import {
  Column,
  colors,
  IconTile,
  type LucideIcon,
  NumberBadge,
  Row,
  radii,
  Tag,
  Text,
} from "../../ui";
import { memoDeep } from "../../utils/memoDeep";
import { Flag } from "../Flag";
import { RemoteImage } from "../RemoteImage";
import { formatLeg } from "./formatLeg";
import { travelModeIcons } from "./travelModeIcons";

const POSTER = { width: 60, height: 76 };
const NEARBY_AREA_COUNT = 2;

export type TimelineStop = {
  cityId: string;
  nights: number;
  summary?: string;
  tag?: string;
} & Partial<
  Pick<Schemas["RecommendedStop"], "activities" | "nearby" | "enRoute" | "departureDate">
>;

type Props = {
  stops: TimelineStop[];
  /** `legs[i]` leaves `stops[i]`. */
  legs?: (Leg | null)[];
  flights?: Schemas["RouteFlights"] | null;
  isLastNightOnPlane?: boolean;
};

/** A route as a list: its stops, the legs between them, and the flights at both ends. */
export const RouteTimeline = memoDeep(function RouteTimeline({
  stops,
  legs = [],
  flights,
  isLastNightOnPlane = true,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const homeDate = stops.at(-1)?.departureDate;
  const arrivalLeg = flights?.arrival.accessLeg;
  const departureLeg = flights?.departure.accessLeg;

  return (
    <View role="list">
      {arrivalLeg && (
        <TransferRow
          icon={PlaneLanding}
          title={t("route.landIn", { city: getCityName(arrivalLeg.fromCityId) })}
          detail={formatLeg(arrivalLeg, t, format)}
        />
      )}
      {stops.map((stop, index) => (
        <Fragment key={index}>
          <StopRow stop={stop} number={index + 1} />
          {index < stops.length - 1 && (
            <LegRow leg={legs[index] ?? undefined} enRoute={stop.enRoute} />
          )}
        </Fragment>
      ))}
      {departureLeg && (
        <LegRow
          leg={departureLeg}
          detail={t("route.toAirport", { city: getCityName(departureLeg.toCityId) })}
        />
      )}
      <TransferRow
        icon={Plane}
        title={
          homeDate ? t("route.flyHomeOn", { date: format.date(homeDate) }) : t("route.flyHome")
        }
        detail={isLastNightOnPlane ? t("route.nightOnPlane") : undefined}
        isLast
      />
    </View>
  );
});

function StopRow({ stop, number }: { stop: TimelineStop; number: number }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCity, getCityName, getCountryName } = useCities();
  const city = getCity(stop.cityId);
  const summary =
    stop.summary ??
    stop.activities?.map(format.text).join(", ") ??
    getCountryName(city?.country ?? "");
  return (
    <Row role="listitem" gap={12} align="stretch">
      <View>
        <View style={styles.connector} />
        <RemoteImage path={city?.imagePath} style={styles.poster} />
        <View style={styles.badge}>
          <NumberBadge number={number} />
        </View>
      </View>
      <Column flex gap={4} justify="center">
        <Row gap={6}>
          <Row flex wrap gap={6}>
            <Text variant="headline">{getCityName(stop.cityId)}</Text>
            <Flag country={city?.country} />
            {stop.tag ? <Tag label={stop.tag} tone="accent" /> : null}
          </Row>
          <Text variant="label">
            {stop.nights === 0 ? t("route.dayVisit") : t("format.nights", { count: stop.nights })}
          </Text>
        </Row>
        <Text variant="bodySmall">{summary}</Text>
        {stop.nearby?.length ? (
          <Row gap={6} wrap>
            <Text variant="caption" color="muted">
              {t("route.nearby")}
            </Text>
            {stop.nearby.slice(0, NEARBY_AREA_COUNT).map((area) => (
              <Tag key={area.name} label={format.name(area)} />
            ))}
          </Row>
        ) : null}
      </Column>
    </Row>
  );
}

function LegRow({ leg, enRoute = [], detail }: { leg?: Leg; enRoute?: string[]; detail?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  if (!leg || leg.rides.length === 0) return <TransferRow />;
  const details = [
    detail,
    enRoute.length > 0 && t("route.enRoute", { cities: enRoute.map(getCityName).join(", ") }),
    leg.isOvernight && t("route.nightOnBoard"),
    leg.isOutOfSeason && t("route.outOfSeason"),
  ];
  return (
    <TransferRow
      icon={travelModeIcons[leg.mode]}
      title={formatLeg(leg, t, format)}
      detail={details.filter(Boolean).join(" · ")}
    />
  );
}

type TransferRowProps = { icon?: LucideIcon; title?: string; detail?: string; isLast?: boolean };

function TransferRow({ icon, title, detail, isLast }: TransferRowProps) {
  return (
    <Row gap={12} style={styles.transfer}>
      <Column align="center" justify="center" style={styles.rail}>
        <View style={[styles.connector, isLast && styles.lastConnector]} />
        {icon && <IconTile icon={icon} size={24} isRound />}
      </Column>
      <Text variant="caption" color="muted" flex>
        <Text variant="captionStrong">{title}</Text>
        {detail ? ` · ${detail}` : null}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  poster: { ...POSTER, borderRadius: radii.thumbnail },
  badge: { position: "absolute", top: -6, left: -6 },
  transfer: { minHeight: 44 },
  rail: { width: POSTER.width, alignSelf: "stretch" },
  connector: {
    position: "absolute",
    top: 0,
    bottom: 0,
    left: POSTER.width / 2 - 1,
    width: 2,
    backgroundColor: colors.accentSoft,
  },
  lastConnector: { bottom: "50%" },
});
