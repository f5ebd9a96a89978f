import { FlashList } from "@shopify/flash-list";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../components/EmptyState";
import { loadNextPage, NextPageStatus } from "../../components/NextPageStatus";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryView } from "../../components/QueryView";
import { usePlannerInbox } from "../../hooks/useChat";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { Column, NavigationHeader, SCREEN_MARGIN, Screen } from "../../ui";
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
      <FlashList
        {...pullToRefresh}
        data={consultations}
        keyExtractor={({ tripId }) => tripId}
        renderItem={({ item }) => <ConsultationCard consultation={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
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
              <EmptyState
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
