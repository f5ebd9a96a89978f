import { useNavigation } from "@react-navigation/native";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { FeedFilters, PublicTripCard } from "../../api/explore";
import { CitySearchSheet } from "../../components/CitySearchSheet";
import { EmptyState } from "../../components/EmptyState";
import { loadNextPage, NextPageStatus } from "../../components/NextPageStatus";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryView } from "../../components/QueryView";
import { useFeed } from "../../hooks/useExplore";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { runSignedIn } from "../../hooks/useSignInGate";
import {
  Card,
  Column,
  IconButton,
  Row,
  SCREEN_MARGIN,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonGroup,
  TabHeader,
  VirtualList,
} from "../../ui";
import { CopyRouteSheet } from "./CopyRouteSheet";
import { FeedCard } from "./FeedCard";
import { FilterBar } from "./FilterBar";

export function ExploreScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [filters, setFilters] = useState<FeedFilters>({ sort: "newest" });
  const [isSearching, setIsSearching] = useState(false);
  const [tripToCopy, setTripToCopy] = useState<PublicTripCard | null>(null);
  const feed = useFeed(filters);
  const pullToRefresh = usePullToRefresh(async () => {
    await feed.refetch({ throwOnError: true });
  });

  function startCopy(trip: PublicTripCard): void {
    runSignedIn(() => setTripToCopy(trip), { message: t("explore.signInToCopy") });
  }

  return (
    <Screen>
      <TabHeader
        title={t("common.tabs.explore")}
        trailing={
          <IconButton
            icon={Search}
            accessibilityLabel={t("explore.searchCity")}
            onPress={() => setIsSearching(true)}
          />
        }
      />
      <Column style={{ paddingBottom: 8 }}>
        <FilterBar filters={filters} onChange={setFilters} />
      </Column>
      {feed.data?.length ? (
        <VirtualList
          // Other filters start at the top.
          key={JSON.stringify(filters)}
          {...pullToRefresh}
          data={feed.data}
          keyExtractor={(trip) => trip.id}
          getItemType={(trip) => (trip.quote ? "quote" : "trip")}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 }}
          onEndReached={() => loadNextPage(feed)}
          onEndReachedThreshold={1.5}
          ListHeaderComponent={
            <Column style={{ paddingBottom: isOnline ? 0 : 12 }}>
              <OfflineBanner message={t("explore.offline")} />
            </Column>
          }
          ListFooterComponent={<NextPageStatus query={feed} />}
          renderItem={({ item }) => (
            <Column style={{ paddingBottom: 12 }}>
              <FeedCard trip={item} onCopy={startCopy} />
            </Column>
          )}
        />
      ) : (
        <ScrollBody onRefresh={pullToRefresh.onRefresh} isRefreshing={pullToRefresh.refreshing}>
          <QueryView query={feed} skeleton={<FeedSkeleton />}>
            {() => <EmptyFeed filters={filters} onChange={setFilters} />}
          </QueryView>
        </ScrollBody>
      )}
      {isSearching && (
        <CitySearchSheet
          title={t("explore.searchCity")}
          onSelect={(city) => {
            setFilters({ ...filters, cityId: city.id });
            setIsSearching(false);
          }}
          onClose={() => setIsSearching(false)}
        />
      )}
      {tripToCopy && <CopyRouteSheet trip={tripToCopy} onClose={() => setTripToCopy(null)} />}
    </Screen>
  );
}

type EmptyFeedProps = { filters: FeedFilters; onChange: (filters: FeedFilters) => void };

function EmptyFeed({ filters: { sort, ...conditions }, onChange }: EmptyFeedProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return Object.values(conditions).some(Boolean) ? (
    <EmptyState
      title={t("explore.noMatchTitle")}
      message={t("explore.noMatchMessage")}
      action={{ label: t("explore.clearFilters"), onPress: () => onChange({ sort }) }}
    />
  ) : (
    <EmptyState
      title={t("explore.emptyTitle")}
      message={t("explore.emptyMessage")}
      action={{ label: t("explore.planTrip"), onPress: () => navigation.navigate("CardPicker") }}
    />
  );
}

function FeedSkeleton() {
  return (
    <SkeletonGroup>
      {["first", "second"].map((key) => (
        <Card key={key} gap={12}>
          <Row gap={8}>
            <Skeleton width={36} height={36} radius="full" />
            <Skeleton width="35%" height={14} />
          </Row>
          <Skeleton height={152} radius="control" />
          <Skeleton width="60%" height={18} />
          <Skeleton width="85%" />
        </Card>
      ))}
    </SkeletonGroup>
  );
}
