import Headset from "lucide-react-native/icons/headset";
import { useTranslation } from "react-i18next";
import { loadNextPage, NextPageStatus } from "../../components/NextPageStatus";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryView } from "../../components/QueryView";
import { usePlannerInbox } from "../../hooks/useChat";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import {
  Column,
  IconTile,
  NavigationHeader,
  SCREEN_MARGIN,
  Screen,
  StateCard,
  VirtualList,
} from "../../ui";
import { ConsultationCard } from "./ConsultationCard";

export function PlannerInboxScreen() {
  const { t } = useTranslation();
  const query = usePlannerInbox();
  const pullToRefresh = usePullToRefresh(async () => {
    await query.refetch({ throwOnError: true });
  });
  const consultations = query.data?.pages.flatMap((page) => page.consultations) ?? [];
  return (
    <Screen>
      <NavigationHeader title={t("chat.inbox.title")} />
      <VirtualList
        {...pullToRefresh}
        data={consultations}
        keyExtractor={({ tripId }) => tripId}
        renderItem={({ item }) => <ConsultationCard consultation={item} />}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={
          <Column paddingY={4}>
            {query.data && <OfflineBanner message={t("chat.inbox.offline")} />}
          </Column>
        }
        ListEmptyComponent={
          <QueryView query={query}>
            {() => (
              <StateCard
                illustration={<IconTile icon={Headset} tone="teal" size={64} isRound />}
                title={t("chat.inbox.emptyTitle")}
                message={t("chat.inbox.emptyMessage")}
              />
            )}
          </QueryView>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
      />
    </Screen>
  );
}
