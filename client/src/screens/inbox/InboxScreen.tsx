import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import { useTranslation } from "react-i18next";
import { markInboxRead } from "../../api/inbox";
import { loadNextPage, NextPageStatus } from "../../components/NextPageStatus";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryView } from "../../components/QueryView";
import { useAction } from "../../hooks/useAction";
import { useInbox } from "../../hooks/useInbox";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import {
  Column,
  IconButton,
  IconTile,
  NavigationHeader,
  SCREEN_MARGIN,
  Screen,
  ScrollBody,
  StateCard,
  VirtualList,
} from "../../ui";
import { NotificationRow } from "./NotificationRow";
import { useOpenNotification } from "./useOpenNotification";

export function InboxScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const inbox = useInbox();
  const openNotification = useOpenNotification();
  const markRead = useAction(markInboxRead);
  const pullToRefresh = usePullToRefresh(async () => {
    await inbox.refetch({ throwOnError: true });
  });
  const unreadCount = inbox.data?.unreadCount ?? 0;

  return (
    <Screen>
      <NavigationHeader
        title={t("inbox.title")}
        subtitle={unreadCount > 0 ? t("inbox.unreadCount", { number: unreadCount }) : undefined}
        trailing={
          unreadCount > 0 && (
            <IconButton
              icon={CheckCheck}
              accessibilityLabel={t("inbox.markAllRead")}
              onPress={markRead.mutate}
            />
          )
        }
      />
      {inbox.data?.notifications.length ? (
        <VirtualList
          {...pullToRefresh}
          data={inbox.data.notifications}
          keyExtractor={(notification) => notification.id}
          contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 }}
          onEndReached={() => loadNextPage(inbox)}
          ListHeaderComponent={
            <Column style={{ paddingTop: 4, paddingBottom: isOnline ? 0 : 8 }}>
              <OfflineBanner message={t("inbox.offline")} />
            </Column>
          }
          ListFooterComponent={<NextPageStatus query={inbox} />}
          renderItem={({ item }) => (
            <Column style={{ paddingBottom: 8 }}>
              <NotificationRow notification={item} onPress={openNotification} />
            </Column>
          )}
        />
      ) : (
        <ScrollBody>
          <QueryView query={inbox}>
            {() => (
              <StateCard
                illustration={<IconTile icon={Bell} size={64} isRound />}
                title={t("inbox.emptyTitle")}
                message={t("inbox.emptyMessage")}
              />
            )}
          </QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}
