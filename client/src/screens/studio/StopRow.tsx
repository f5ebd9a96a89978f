import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Sortable from "react-native-sortables";
import { RemoteImage } from "../../components/RemoteImage";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import type { Trip } from "../../sync";
import { Column, colors, Icon, Row, radii, Stepper, Text, Touchable } from "../../ui";
import { memoDeep } from "../../utils/memoDeep";
import { getNightsLimit, MAX_DAYS } from "../../utils/tripLimits";
import type { StopActions } from "./useStopActions";

export const STOP_ROW_HEIGHT = 60;

type Props = {
  stop: Trip["stops"][number];
  index: number;
  stopCount: number;
  isSelected: boolean;
  arrivalAirportId: string | undefined;
  actions: StopActions;
  onOpenOptions: (stopId: string) => void;
};

/** A tap selects the stop; a tap on the selected stop opens its options. */
export const StopRow = memoDeep(function StopRow({
  stop,
  index,
  stopCount,
  isSelected,
  arrivalAirportId,
  actions,
  onOpenOptions,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCity, getCityName } = useCities();
  const city = getCityName(stop.cityId);
  const isFirst = index === 0;
  const isLast = index === stopCount - 1;
  const airport = isFirst ? arrivalAirportId : undefined;
  const details = [
    format.dateRange(stop.arrivalDate, stop.departureDate),
    stop.nights === 0 && t("route.dayVisit"),
    airport && t("studio.stop.landAt", { airport }),
    isLast && t("studio.stop.flyHome"),
  ];
  const detail = details.filter(Boolean).join(" · ");

  const accessibilityActions = [
    { name: "moveUp", isAvailable: !isFirst, run: () => actions.moveStop(stop, index - 1) },
    { name: "moveDown", isAvailable: !isLast, run: () => actions.moveStop(stop, index + 1) },
    { name: "remove", isAvailable: stopCount > 1, run: () => actions.removeStop(stop.id) },
  ] as const;

  return (
    <Row role="listitem" style={[styles.card, isSelected && styles.selectedCard]}>
      <DragHandle />
      <Touchable
        accessibilityLabel={`${t("studio.stop.label", { number: index + 1, city })}, ${detail}`}
        accessibilityHint={isSelected ? t("studio.stop.optionsHint") : undefined}
        accessibilityActions={accessibilityActions
          .filter((action) => action.isAvailable)
          .map(({ name }) => ({ name, label: t(`studio.stop.${name}`) }))}
        aria-selected={isSelected}
        onAccessibilityAction={({ nativeEvent }) =>
          accessibilityActions.find(({ name }) => name === nativeEvent.actionName)?.run()
        }
        onPress={() => (isSelected ? onOpenOptions(stop.id) : actions.selectStop(stop))}
        style={styles.body}
      >
        <Thumbnail path={getCity(stop.cityId)?.imagePath} style={styles.thumbnail} />
        <Column flex>
          <Row gap={6}>
            <Text variant="headline" numberOfLines={2}>
              {city}
            </Text>
            {isSelected && <Icon icon={Ellipsis} size={18} color="accent" />}
          </Row>
          <Text variant="caption" color="muted">
            {detail}
          </Text>
        </Column>
      </Touchable>
      <NightsStepper
        stopId={stop.id}
        city={city}
        nights={stop.nights}
        onChange={actions.changeStop}
      />
    </Row>
  );
});

// The parts below are memoised too, because one more night changes the dates of every later row.

const Thumbnail = memo(RemoteImage);

const DragHandle = memo(function DragHandle() {
  return (
    <Sortable.Handle style={styles.handleArea}>
      <Column flex align="center" justify="center" testID="drag-handle">
        <Icon icon={GripVertical} color="muted" />
      </Column>
    </Sortable.Handle>
  );
});

type NightsStepperProps = {
  stopId: string;
  city: string;
  nights: number;
  onChange: StopActions["changeStop"];
};

const NightsStepper = memo(function NightsStepper({
  stopId,
  city,
  nights,
  onChange,
}: NightsStepperProps) {
  const { t } = useTranslation();
  return (
    <Stepper
      label={t("studio.stop.nights", { city })}
      value={nights}
      min={0}
      max={getNightsLimit(MAX_DAYS)}
      onChange={(value) => onChange(stopId, { nights: value })}
    />
  );
});

const styles = StyleSheet.create({
  card: {
    minHeight: STOP_ROW_HEIGHT,
    paddingRight: 10,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selectedCard: { borderColor: colors.accent },
  handleArea: { width: 36, alignSelf: "stretch" },
  body: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingVertical: 6,
    paddingRight: 4,
  },
  thumbnail: { width: 40, height: 40, borderRadius: radii.thumbnail },
});
