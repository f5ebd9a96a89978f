import { useMutation } from "@tanstack/react-query";
import Paperclip from "lucide-react-native/icons/paperclip";
import Route from "lucide-react-native/icons/route";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import UsersRound from "lucide-react-native/icons/users-round";
import { useTranslation } from "react-i18next";
import { requestPlanner } from "../../api/chat";
import { OfflineBanner } from "../../components/OfflineBanner";
import { PosterFan } from "../../components/PostcardScreen";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import { flushEdits, refreshTrip, type Trip } from "../../sync";
import {
  Banner,
  Button,
  Column,
  Footer,
  IconTile,
  IllustratedMessage,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  ScrollBody,
  Text,
} from "../../ui";

const BENEFITS = [
  { name: "advice", icon: Route, tone: "accent" },
  { name: "files", icon: Paperclip, tone: "teal" },
  { name: "companions", icon: UsersRound, tone: "rose" },
] as const;

export function PlannerRequest({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const cityIds = trip.stops.map(({ cityId }) => cityId);
  return (
    <Screen>
      <NavigationHeader title={t("chat.request.title")} subtitle={trip.title} />
      <ScrollBody gap={16}>
        <OfflineBanner message={t("chat.request.offline")} />
        <IllustratedMessage
          illustration={<PosterFan cityIds={[...cityIds, ...cityIds, ...cityIds]} width={96} />}
          title={t("chat.request.heading")}
          message={t("chat.request.message")}
        />
        <ListCard inset={68}>
          {BENEFITS.map(({ name, icon, tone }) => (
            <ListRow
              key={name}
              leading={<IconTile icon={icon} tone={tone} />}
              title={t(`chat.request.${name}`)}
              subtitle={t(`chat.request.${name}Detail`)}
            />
          ))}
        </ListCard>
      </ScrollBody>
      {trip.role === "owner" && (
        <Footer>
          <Column flex gap={12}>
            <RequestButton tripId={trip.id} label={t("chat.request.submit")} />
          </Column>
        </Footer>
      )}
    </Screen>
  );
}

export function PlannerLeftFooter({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const isOwner = trip.role === "owner";
  return (
    <Footer>
      <Column flex gap={12}>
        <Text variant="bodySmall" color="muted" align="center">
          {t("chat.request.plannerLeft")} {!isOwner && t("chat.request.askOwner")}
        </Text>
        {isOwner && <RequestButton tripId={trip.id} label={t("chat.request.submitAgain")} />}
      </Column>
    </Footer>
  );
}

function RequestButton({ tripId, label }: { tripId: string; label: string }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  const request = useMutation({
    async mutationFn() {
      // The trip itself may still be in the queue.
      await flushEdits();
      await requestPlanner(tripId);
      await refreshTrip(tripId);
    },
  });
  return (
    <>
      {request.error && (
        <Banner
          icon={TriangleAlert}
          tone="amber"
          title={t("chat.request.failed")}
          message={getErrorMessage(request.error)}
        />
      )}
      <Button
        label={label}
        isDisabled={!isOnline}
        isLoading={request.isPending}
        onPress={request.mutate}
      />
    </>
  );
}
