import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { FallbackAlertBanners } from "../../components/booking/AlertBanner";
import { OnTripCards } from "../../components/itinerary/OnTripCard";
import { QueryView } from "../../components/QueryView";
import { SyncBanner } from "../../components/SyncBanner";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useUser } from "../../hooks/useSession";
import { useTripProgress } from "../../hooks/useTripProgress";
import { useTrips } from "../../hooks/useTrips";
import { refreshAllTrips, type Trip } from "../../sync";
import {
  Column,
  IconButton,
  SCREEN_MARGIN,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonGroup,
  TabHeader,
  VirtualList,
} from "../../ui";
import { InboxButton } from "./InboxButton";
import { NoTrips } from "./NoTrips";
import { PlannerInboxLink } from "./PlannerInboxLink";
import { TripCard } from "./TripCard";

type SectionName = "current" | "upcoming" | "past";

export function MyTripsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useTrips();
  const isPlanner = useUser()?.isPlanner;
  return (
    <Screen>
      <TabHeader
        title={t("common.tabs.trips")}
        trailing={
          <>
            <InboxButton />
            <IconButton
              icon={Plus}
              accessibilityLabel={t("trips.list.newTrip")}
              onPress={() => navigation.navigate("CardPicker")}
            />
          </>
        }
      />
      {isPlanner && <PlannerInboxLink />}
      {query.data?.length ? (
        <TripList trips={query.data} />
      ) : (
        <ScrollBody>
          {query.data && <SyncBanner />}
          <QueryView query={query} skeleton={<TripListSkeleton />}>
            {() => <NoTrips />}
          </QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}

function TripList({ trips }: { trips: Trip[] }) {
  const { t } = useTranslation();
  const getProgress = useTripProgress();
  const pullToRefresh = usePullToRefresh(refreshAllTrips);

  const sections: Record<SectionName, Trip[]> = { current: [], upcoming: [], past: [] };
  for (const trip of trips) {
    const { status } = getProgress(trip);
    if (status === "done") sections.past.unshift(trip);
    else sections[status === "travelling" ? "current" : "upcoming"].push(trip);
  }
  const rows = (["current", "upcoming", "past"] as const).flatMap((name) =>
    sections[name].map((trip, index) => ({ trip, heading: index === 0 ? name : null })),
  );

  return (
    <VirtualList
      {...pullToRefresh}
      data={rows}
      keyExtractor={({ trip }) => trip.id}
      contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
      ListHeaderComponent={
        <Column gap={12} paddingY={4}>
          <OnTripCards />
          <SyncBanner />
          <FallbackAlertBanners trips={trips} />
        </Column>
      }
      renderItem={({ item }) => (
        <Column gap={10} style={{ paddingBottom: 12 }}>
          {item.heading && <SectionHeader title={t(`trips.list.${item.heading}`)} />}
          <TripCard trip={item.trip} />
        </Column>
      )}
    />
  );
}

function TripListSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width="30%" height={18} />
      <Skeleton height={270} radius="card" />
      <Skeleton height={270} radius="card" />
    </SkeletonGroup>
  );
}
