import { type Ref, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { listMessages } from "../../api/chatCache";
import { StaleHistoryNotice } from "../../components/chat/StaleHistoryNotice";
import { QueryView } from "../../components/QueryView";
import { findChatContact, useChat } from "../../hooks/useChat";
import type { Trip } from "../../sync";
import {
  Avatar,
  Column,
  LinkButton,
  SCREEN_MARGIN,
  ScrollBody,
  Skeleton,
  SkeletonGroup,
  Text,
} from "../../ui";
import { MessageRow } from "./MessageRow";
import { UnsentRow } from "./UnsentRow";
import { useReadMarker } from "./useReadMarker";
import { useUnsentMessages } from "./useUnsentMessages";

/** Follows new messages near the end of the chat, and holds still while the user reads history. */
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

export function MessageList({ trip, ref }: { trip: Trip; ref: Ref<FlatList> }) {
  const query = useChat(trip);
  const messages = listMessages(query.data);
  const unsentMessages = useUnsentMessages(trip.id, messages);
  const requestOlderPage = useOlderPageRequest(query, messages.at(-1)?.sequence);
  useReadMarker(trip.id, messages, query.data?.pages[0]?.unreadCount ?? 0);

  if (!query.data && unsentMessages.length === 0) {
    return (
      <ScrollBody>
        <QueryView query={query} skeleton={<BubbleSkeletons />}>
          {() => null}
        </QueryView>
      </ScrollBody>
    );
  }
  const items = [...unsentMessages, ...messages];
  return (
    <>
      <StaleHistoryNotice query={query} />
      <FlatList<(typeof items)[number]>
        ref={ref}
        inverted
        data={items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) =>
          "sequence" in item ? (
            <MessageRow
              message={item}
              newer={messages[index - unsentMessages.length - 1]}
              older={messages[index - unsentMessages.length + 1]}
            />
          ) : (
            <UnsentRow message={item} />
          )
        }
        ListFooterComponent={<HistoryStart trip={trip} query={query} />}
        ListFooterComponentStyle={styles.start}
        onEndReached={requestOlderPage}
        onEndReachedThreshold={1}
        initialNumToRender={20}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

/** The list reports its end once, so the request is kept until a refetch no longer displaces it. */
function useOlderPageRequest(query: ReturnType<typeof useChat>, oldestSequence?: number) {
  const [reachedSequence, setReachedSequence] = useState<number>();
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isRequested = reachedSequence !== undefined && (oldestSequence ?? 0) >= reachedSequence;
  const shouldFetch = isRequested && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setReachedSequence(oldestSequence);
}

/** Above the oldest loaded message: the state of the next page, or the chat's introduction. */
function HistoryStart({ trip, query }: { trip: Trip; query: ReturnType<typeof useChat> }) {
  const { t } = useTranslation();
  if (query.hasNextPage || !query.data) {
    if (!query.isError || query.isFetching) return <BubbleSkeletons />;
    return (
      <Column align="center" gap={8} paddingY={16}>
        <Text variant="bodySmall" color="muted">
          {t("chat.olderFailed")}
        </Text>
        <LinkButton label={t("common.retry")} onPress={query.fetchNextPage} />
      </Column>
    );
  }
  const isPlanner = trip.role === "planner";
  const name = findChatContact(trip)?.displayName;
  if (!name) return null;
  return (
    <Column align="center" gap={6} padding={16}>
      <Avatar name={name} size={64} />
      <Text variant="headline" role="heading" align="center">
        {t(isPlanner ? "chat.start.plannerTitle" : "chat.start.title", { name })}
      </Text>
      <Text variant="bodySmall" color="muted" align="center">
        {t(isPlanner ? "chat.start.plannerMessage" : "chat.start.message")}
      </Text>
    </Column>
  );
}

function BubbleSkeletons() {
  return (
    <SkeletonGroup>
      <Skeleton width="62%" height={62} radius="card" />
      <Column align="flex-end">
        <Skeleton width="48%" height={41} radius="card" />
      </Column>
      <Skeleton width="54%" height={41} radius="card" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 12 },
  start: { flexGrow: 1, justifyContent: "center" },
});
