import type { StaticScreenProps } from "@react-navigation/native";
import LogOut from "lucide-react-native/icons/log-out";
import NotebookText from "lucide-react-native/icons/notebook-text";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { QueryView } from "../../components/QueryView";
import { TripView } from "../../components/trip/TripView";
import { useResetShareLink, useShareLink, useUpdateShareLink } from "../../hooks/useSharing";
import { useLeaveTrip } from "../../hooks/useTripRemoval";
import type { Trip } from "../../sync";
import {
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonGroup,
  Switch,
  Text,
} from "../../ui";
import { LinkCard } from "./LinkCard";
import { MemberList } from "./MemberList";

export function ShareScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("share.title")}>
      {(trip) => (
        <Screen>
          <NavigationHeader title={t("share.title")} subtitle={trip.title} />
          <ScrollBody>
            {trip.role === "owner" ? <OwnerView trip={trip} /> : <MemberView trip={trip} />}
          </ScrollBody>
        </Screen>
      )}
    </TripView>
  );
}

function OwnerView({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const query = useShareLink(trip.id);
  const resetLink = useResetShareLink(trip.id);
  const updateLink = useUpdateShareLink(trip.id);
  const skeleton = (
    <SkeletonGroup>
      <Skeleton height={420} radius="sheet" />
    </SkeletonGroup>
  );
  return (
    <>
      <QueryView query={query} skeleton={skeleton}>
        {(link) => <LinkCard trip={trip} link={link} />}
      </QueryView>
      {trip.members.length > 0 && <MemberList trip={trip} />}
      {query.data && (
        <ListCard inset={48}>
          <ListRow
            icon={NotebookText}
            title={t("share.showNotes")}
            subtitle={t("share.showNotesHint")}
            trailing={
              <Switch
                accessibilityLabel={t("share.showNotes")}
                isOn={query.data.showsNotes}
                onChange={(showsNotes) => updateLink({ showsNotes })}
              />
            }
          />
          <ListRow
            icon={RotateCcw}
            title={t("share.reset")}
            subtitle={t("share.resetHint")}
            onPress={resetLink}
          />
        </ListCard>
      )}
    </>
  );
}

function MemberView({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const leaveTrip = useLeaveTrip(trip);
  const owner = trip.members.find((member) => member.role === "owner");
  return (
    <>
      <MemberList trip={trip} />
      <Text variant="bodySmall" color="muted">
        {t("share.ownerInvites", { name: owner?.displayName })}
      </Text>
      <ListCard>
        <ListRow
          icon={LogOut}
          color="danger"
          title={t("share.leave")}
          trailing={false}
          onPress={leaveTrip}
        />
      </ListCard>
    </>
  );
}
