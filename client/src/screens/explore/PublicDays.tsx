import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { PublicTrip } from "../../api/explore";
import { Flag } from "../../components/Flag";
import { getPlaceAppearance } from "../../components/place/placeKinds";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Button, Column, IconTile, ListCard, Row, SectionHeader, Text } from "../../ui";

const INITIAL_DAY_COUNT = 3;

export function PublicDays({ days }: { days: PublicTrip["itinerary"] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCity, getCityName } = useCities();
  const [isExpanded, setIsExpanded] = useState(false);
  const shownDays = isExpanded ? days : days.slice(0, INITIAL_DAY_COUNT);
  return (
    <>
      <SectionHeader title={t("explore.days")} />
      <ListCard>
        {shownDays.map((day, dayIndex) => (
          <Column key={dayIndex} gap={10} padding={16}>
            <Row gap={6}>
              <Text variant="label" color="accent">
                {t("trips.dayNumber", { number: day.dayNumber })}
              </Text>
              <Text variant="label">{getCityName(day.cityId)}</Text>
              <Flag country={getCity(day.cityId)?.country} />
            </Row>
            {day.places.map((place, placeIndex) => (
              <Row key={placeIndex} gap={10}>
                <IconTile {...getPlaceAppearance(place)} size={32} />
                <Text flex>{format.name(place)}</Text>
              </Row>
            ))}
          </Column>
        ))}
      </ListCard>
      {shownDays.length < days.length && (
        <Button
          label={t("explore.showAllDays")}
          variant="secondary"
          size="medium"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}
