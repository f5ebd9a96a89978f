import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import type { Exchange } from "../../api/assistant";
import { Bubble } from "../../components/chat/Bubble";
import type { Trip } from "../../sync";
import { Button, Column, foregrounds, Row, Text } from "../../ui";
import { DayProposalCard, RouteProposalCard } from "./ProposalCards";
import { ReportAnswerButton } from "./ReportAnswerButton";
import { SuggestedPlaces } from "./SuggestedPlaces";

const ROUTE_BY_SCREEN = {
  quote: "Quote",
  eurail: "Eurail",
  bookings: "Bookings",
  itinerary: "Itinerary",
} as const;

type Props = { trip: Trip; exchange: Exchange; canRetry: boolean; onRetry: () => void };

export function ExchangeView({ trip, exchange, canRetry, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <Column gap={8}>
      <Bubble isOwn tone="ai" text={exchange.text} />
      {exchange.status === "pending" && (
        <Bubble isOwn={false}>
          <Row role="status" gap={8}>
            <ActivityIndicator size="small" color={foregrounds.ai} />
            <Text color="muted">{t("assistant.thinking")}</Text>
          </Row>
        </Bubble>
      )}
      {exchange.status === "failed" && (
        <Bubble isOwn={false} text={t("assistant.failed")}>
          <Row>
            <Button
              label={t("common.retry")}
              icon={RefreshCw}
              variant="ai"
              size="small"
              isDisabled={!canRetry}
              onPress={onRetry}
            />
          </Row>
        </Bubble>
      )}
      {exchange.reply && <Reply trip={trip} exchangeId={exchange.id} reply={exchange.reply} />}
    </Column>
  );
}

type ReplyProps = { trip: Trip; exchangeId: string; reply: NonNullable<Exchange["reply"]> };

function Reply({ trip, exchangeId, reply }: ReplyProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Row gap={8} align="flex-end">
        <Bubble isOwn={false} text={reply.text}>
          {reply.screens.length > 0 && (
            <Row gap={8} wrap>
              {reply.screens.map((screen) => (
                <Button
                  key={screen}
                  label={t(`assistant.screens.${screen}`)}
                  trailingIcon={ChevronRight}
                  variant="ai"
                  size="small"
                  onPress={() => navigation.navigate(ROUTE_BY_SCREEN[screen], { tripId: trip.id })}
                />
              ))}
            </Row>
          )}
        </Bubble>
        <ReportAnswerButton exchangeId={exchangeId} />
      </Row>
      {reply.places.length > 0 && <SuggestedPlaces trip={trip} places={reply.places} />}
      {reply.proposals.map((proposal) =>
        proposal.kind === "route" ? (
          <RouteProposalCard key={proposal.title} trip={trip} proposal={proposal} />
        ) : (
          <DayProposalCard key={proposal.title} trip={trip} proposal={proposal} />
        ),
      )}
    </>
  );
}
