import type { StaticScreenProps } from "@react-navigation/native";
import Luggage from "lucide-react-native/icons/luggage";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import type { FlatList } from "react-native";
import { ChatBody } from "../../components/chat/ChatBody";
import { TripView } from "../../components/trip/TripView";
import { findPlanner } from "../../hooks/useChat";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import type { Trip } from "../../sync";
import { IconButton, NavigationHeader, Screen } from "../../ui";
import { MessageComposer } from "./MessageComposer";
import { MessageList } from "./MessageList";
import { PlannerLeftFooter, PlannerRequest } from "./PlannerRequest";

export function ChatScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("chat.title")}>
      {(trip) =>
        trip.kind === "consultation" ? <Chat trip={trip} /> : <PlannerRequest trip={trip} />
      }
    </TripView>
  );
}

function Chat({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const openTrip = useOpenTrip();
  const list = useRef<FlatList>(null);
  const isPlanner = trip.role === "planner";
  const title = isPlanner ? trip.members[0]?.displayName : undefined;
  return (
    <Screen>
      <NavigationHeader
        title={title ?? t("chat.title")}
        subtitle={trip.title}
        trailing={
          isPlanner && (
            <IconButton
              icon={Luggage}
              accessibilityLabel={t("chat.openTrip")}
              onPress={() => openTrip(trip.id)}
            />
          )
        }
      />
      <ChatBody>
        <MessageList trip={trip} ref={list} />
        {findPlanner(trip) ? (
          <MessageComposer
            tripId={trip.id}
            onSent={() => list.current?.scrollToOffset({ offset: 0 })}
          />
        ) : (
          <PlannerLeftFooter trip={trip} />
        )}
      </ChatBody>
    </Screen>
  );
}
