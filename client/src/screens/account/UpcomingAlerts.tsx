import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import { useTranslation } from "react-i18next";
import { listAlerts } from "../../alerts/alerts";
import { SegmentIcon } from "../../components/booking/SegmentIcon";
import { useFormat } from "../../hooks/useFormat";
import { useSegmentText } from "../../hooks/useSegmentText";
import { useUser } from "../../hooks/useSession";
import { useToday } from "../../hooks/useToday";
import { tripsAtom } from "../../sync";
import { ListCard, ListRow, SectionHeader } from "../../ui";

const MAX_LISTED_COUNT = 5;

export function UpcomingAlerts() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { getTitle } = useSegmentText();
  const today = useToday();
  const alerts = listAlerts(useAtomValue(tripsAtom), useUser(), today)
    .filter(({ segment }) => segment.bookBy >= today)
    .slice(0, MAX_LISTED_COUNT);
  if (alerts.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("alerts.upcoming")} />
      <ListCard inset={64}>
        {alerts.map(({ key, trip, segment }) => (
          <ListRow
            key={key}
            leading={<SegmentIcon segment={segment} />}
            title={getTitle(segment)}
            subtitle={trip.title}
            value={format.date(segment.bookBy)}
            onPress={() =>
              navigation.navigate("Booking", { tripId: trip.id, segmentId: segment.id })
            }
          />
        ))}
      </ListCard>
    </>
  );
}
