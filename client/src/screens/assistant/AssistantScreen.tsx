import type { StaticScreenProps } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import Lock from "lucide-react-native/icons/lock";
import Trash2 from "lucide-react-native/icons/trash-2";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { ChatBody } from "../../components/chat/ChatBody";
import { Composer } from "../../components/chat/Composer";
import { StaleHistoryNotice } from "../../components/chat/StaleHistoryNotice";
import { loadNextPage, NextPageStatus } from "../../components/NextPageStatus";
import { QueryView } from "../../components/QueryView";
import { TripView } from "../../components/trip/TripView";
import { type Question, useAssistantChat } from "../../hooks/useAssistantChat";
import { useChatDraft } from "../../hooks/useChatDraft";
import { useIsOnline } from "../../hooks/useIsOnline";
import { usePackGate } from "../../hooks/usePacks";
import type { Trip } from "../../sync";
import {
  Button,
  confirmAction,
  Footer,
  IconButton,
  NavigationHeader,
  SCREEN_MARGIN,
  Screen,
  ScrollBody,
} from "../../ui";
import { ExchangeView } from "./ExchangeView";
import { SuggestionChips, Welcome } from "./Suggestions";

const MAX_QUESTION_LENGTH = 1000;

export function AssistantScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("assistant.title")}>
      {(trip) => <AssistantChat trip={trip} />}
    </TripView>
  );
}

function AssistantChat({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const gate = usePackGate("assistant");
  const { history, send, clear } = useAssistantChat(trip.id);
  const [text, setText] = useChatDraft(`${trip.id}/assistant`);
  const list = useRef<FlatList>(null);
  const exchanges = history.data ?? [];
  const isWaiting = send.isPending || exchanges[0]?.status === "pending";
  const canAsk = isOnline && !isWaiting;

  function sendQuestion(question: Question): void {
    gate.runUnlocked(() => {
      list.current?.scrollToOffset({ offset: 0 });
      // Unlike a callback of `mutate`, this also runs after the screen has closed.
      send.mutateAsync(question).then(
        // What was typed meanwhile, or instead of a suggestion, stays.
        () => setText((typed) => (typed.trim() === question.text ? "" : typed)),
        () => undefined,
      );
    });
  }

  function askText(questionText: string): void {
    // A send that timed out may have arrived, so its repeat uses the same id.
    const isRepeat = send.isError && send.variables.text === questionText;
    sendQuestion(isRepeat ? send.variables : { id: randomUUID(), text: questionText });
  }

  async function clearChat(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("assistant.clear.title"),
      message: t("assistant.clear.message"),
      confirmLabel: t("assistant.clear.confirm"),
      isDestructive: true,
    });
    if (isConfirmed) clear.mutate();
  }

  return (
    <Screen>
      <NavigationHeader
        title={t("assistant.title")}
        subtitle={trip.title}
        trailing={
          exchanges.length > 0 && (
            <IconButton
              icon={Trash2}
              accessibilityLabel={t("assistant.clear.label")}
              isDisabled={!canAsk}
              onPress={clearChat}
            />
          )
        }
      />
      <ChatBody>
        {exchanges.length > 0 ? (
          <>
            <StaleHistoryNotice query={history} />
            <FlatList
              ref={list}
              inverted
              data={exchanges}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <ExchangeView
                  trip={trip}
                  exchange={item}
                  canRetry={canAsk}
                  onRetry={() => sendQuestion({ id: item.id, text: item.text })}
                />
              )}
              onEndReached={() => loadNextPage(history)}
              ListFooterComponent={<NextPageStatus query={history} />}
              keyboardShouldPersistTaps="handled"
              keyboardDismissMode="on-drag"
              contentContainerStyle={{ gap: 16, padding: SCREEN_MARGIN }}
            />
            {gate.isUnlocked && isOnline && text === "" && (
              <SuggestionChips trip={trip} onAsk={canAsk ? askText : undefined} />
            )}
          </>
        ) : (
          <ScrollBody>
            <QueryView query={history}>
              {() => <Welcome trip={trip} onAsk={canAsk ? askText : undefined} />}
            </QueryView>
          </ScrollBody>
        )}
        {gate.isUnlocked ? (
          <Composer
            value={text}
            onChangeText={setText}
            onSend={askText}
            placeholder={t("assistant.placeholder")}
            maxLength={MAX_QUESTION_LENGTH}
            isSendDisabled={isWaiting}
          />
        ) : (
          <Footer>
            <Button
              flex
              label={t("aiDraft.unlock")}
              icon={Lock}
              onPress={() => gate.runUnlocked(() => {})}
            />
          </Footer>
        )}
      </ChatBody>
    </Screen>
  );
}
