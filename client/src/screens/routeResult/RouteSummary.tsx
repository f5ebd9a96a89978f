import { StackActions, useNavigation } from "@react-navigation/native";
import Clock from "lucide-react-native/icons/clock";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import type { Recommendation } from "../../api/routes";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import type { Draft } from "../../state/draft";
import { Banner, Column, Icon, IconButton, Row, radii, Tag, Text, tones } from "../../ui";
import { getEndDate } from "../../utils/tripProgress";

const SAVING_STEP_MINUTES = 5;

export function RouteSummary({ route, draft }: { route: Recommendation; draft: Draft }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { startDate, days, companions } = draft;
  const arrival = route.flights.arrival.airportId;
  const departure = route.flights.departure.airportId;
  const details = [
    startDate && format.dateRange(startDate, getEndDate({ startDate, days }), { hasYear: true }),
    t(`common.companions.${companions}`),
    t(arrival === departure ? "plan.result.airport" : "plan.result.airports", {
      arrival,
      departure,
    }),
  ];
  return (
    <Column gap={10}>
      <Column gap={2}>
        <Row gap={8}>
          <Text variant="title1" role="heading" flex>
            {format.tripLength(route.totalNights, days)}
          </Text>
          {route.isOptimal && route.stops.length > 1 && (
            <Tag label={t("plan.result.bestOrder")} tone="accent" isPill />
          )}
          <IconButton
            icon={Pencil}
            variant="fill"
            size={32}
            accessibilityLabel={t("plan.result.changeSetup")}
            onPress={() => navigation.dispatch(StackActions.popTo("TripSetup"))}
          />
        </Row>
        <Text variant="bodySmall" color="muted">
          {details.join(" · ")}
        </Text>
      </Column>
      {route.reason && <ReasonLine reason={route.reason} />}
      {route.isTooShort && (
        <Banner
          icon={Clock}
          tone="amber"
          title={t("plan.result.tooShortTitle")}
          message={t("plan.result.tooShortMessage")}
        />
      )}
    </Column>
  );
}

function ReasonLine({ reason }: { reason: NonNullable<Recommendation["reason"]> }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const roundedMinutes =
    Math.round(reason.minutesSaved / SAVING_STEP_MINUTES) * SAVING_STEP_MINUTES;
  return (
    <Row
      gap={8}
      paddingX={10}
      paddingY={8}
      style={{ borderRadius: radii.control, backgroundColor: tones.green.tint }}
    >
      <Icon icon={Lightbulb} size={15} color="green" />
      <Text variant="captionStrong" color="green" flex>
        {t(`plan.result.reasons.${reason.kind}`, {
          city: getCityName(reason.cityId),
          duration: format.duration(roundedMinutes),
        })}
      </Text>
    </Row>
  );
}
