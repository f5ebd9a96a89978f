import { useQuery } from "@tanstack/react-query";
import MountainSnow from "lucide-react-native/icons/mountain-snow";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { getCityDetailQuery } from "../../api/catalog";
import type { Schemas } from "../../api/types";
import { QueryView } from "../../components/QueryView";
import { useAppendDayItem } from "../../hooks/useAppendDayItem";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";
import { Button, IconTile, ListCard, ListRow, Sheet, Text } from "../../ui";
import type { StopDay } from "../../utils/tripDays";

type Props = { tripId: string; day: StopDay; onClose: () => void };

export function DayTripSheet({ tripId, day, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCityName } = useCities();
  const query = useQuery(getCityDetailQuery(day.cityId));
  const append = useAppendDayItem();

  function addDayTrip(area: Schemas["NearbyArea"]): void {
    const { lat, lng, travelMinutes } = area;
    const ownPlace = { name: format.name(area), lat, lng, dayTripMinutes: travelMinutes };
    append.mutate({ tripId, ...day, ownPlace }, { onSuccess: onClose });
  }

  return (
    <Sheet
      title={t("itinerary.dayTrip.title", { city: getCityName(day.cityId) })}
      background="page"
      onClose={onClose}
    >
      <QueryView query={query}>
        {({ nearby }) =>
          nearby.length === 0 ? (
            <Text color="muted">{t("itinerary.dayTrip.none")}</Text>
          ) : (
            <ListCard inset={68}>
              {nearby.map((area) => (
                <ListRow
                  key={area.name}
                  leading={<IconTile icon={MountainSnow} tone="green" />}
                  title={format.name(area)}
                  subtitle={t("itinerary.dayTrip.eachWay", {
                    duration: format.duration(area.travelMinutes),
                  })}
                  trailing={
                    <Button
                      label={t("guides.add")}
                      icon={Plus}
                      accessibilityLabel={`${t("itinerary.dayTrip.add")}: ${format.name(area)}`}
                      variant="accentTint"
                      size="small"
                      isDisabled={append.isPending}
                      onPress={() => addDayTrip(area)}
                    />
                  }
                />
              ))}
            </ListCard>
          )
        }
      </QueryView>
    </Sheet>
  );
}
