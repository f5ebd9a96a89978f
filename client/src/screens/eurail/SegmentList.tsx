import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { EurailComparison } from "../../api/quotes";
import type { EurailChoices } from "../../state/eurailChoices";
import type { Trip } from "../../sync";
import { ListCard, ListRow, SectionHeader, Text } from "../../ui";
import { DayTripSheets } from "./DayTripSheets";
import { FareSheet } from "./FareSheet";
import { type EurailSegment, SegmentRow } from "./SegmentRow";
import type { PassOption } from "./VerdictCard";

type Props = {
  trip: Trip;
  comparison: EurailComparison;
  pass: PassOption | undefined;
  choices: EurailChoices;
  onChange: (changes: Partial<EurailChoices>) => void;
};

export function SegmentList({ trip, comparison, pass, choices, onChange }: Props) {
  const { t } = useTranslation();
  const [editedSegment, setEditedSegment] = useState<EurailSegment>();
  const [isAddingDayTrip, setIsAddingDayTrip] = useState(false);
  const { excludedSegmentIds, correctedFares, travelClass, dayTrips } = choices;

  function toggleSegment(id: string): void {
    const otherIds = excludedSegmentIds.filter((excludedId) => excludedId !== id);
    onChange({
      excludedSegmentIds: excludedSegmentIds.includes(id) ? otherIds : [...otherIds, id],
    });
  }

  function correctFare(id: string, fareKrw: number | null): void {
    const { [id]: _replacedFare, ...otherFares } = correctedFares[travelClass];
    const fares = fareKrw === null ? otherFares : { ...otherFares, [id]: fareKrw };
    onChange({ correctedFares: { ...correctedFares, [travelClass]: fares } });
  }

  // A date holds one day trip.
  const listOtherDayTrips = (date?: string) => dayTrips.filter((day) => day.travelDate !== date);

  return (
    <>
      <SectionHeader
        title={t("eurail.segments.title")}
        trailing={
          <Text variant="caption" color="muted">
            {t("eurail.segments.summary", {
              count: comparison.travelDayCount,
              travellers: trip.party.ages.length,
            })}
          </Text>
        }
      />
      <ListCard inset={50}>
        {comparison.segments.map((segment) => (
          <SegmentRow
            key={segment.id}
            segment={segment}
            isSelected={!excludedSegmentIds.includes(segment.id)}
            isOffPass={pass !== undefined && !pass.segmentIds.includes(segment.id)}
            onToggle={() => toggleSegment(segment.id)}
            onEdit={() => setEditedSegment(segment)}
          />
        ))}
        {trip.stops.some(({ nights }) => nights > 0) && (
          <ListRow
            icon={Plus}
            color="accent"
            title={t("eurail.dayTrip.add")}
            onPress={() => setIsAddingDayTrip(true)}
          />
        )}
      </ListCard>
      {editedSegment && (
        <FareSheet
          segment={editedSegment}
          onSave={(fareKrw) => correctFare(editedSegment.id, fareKrw)}
          onRemoveDayTrip={() =>
            onChange({ dayTrips: listOtherDayTrips(editedSegment.dayTrip?.travelDate) })
          }
          onClose={() => setEditedSegment(undefined)}
        />
      )}
      {isAddingDayTrip && (
        <DayTripSheets
          trip={trip}
          onAdd={(day) => onChange({ dayTrips: [...listOtherDayTrips(day.travelDate), day] })}
          onClose={() => setIsAddingDayTrip(false)}
        />
      )}
    </>
  );
}
