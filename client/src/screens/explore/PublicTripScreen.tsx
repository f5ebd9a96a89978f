import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl } from "react-native";
import { hasErrorStatus } from "../../api/errors";
import { getPublicTripQuery, type PublicTrip, refreshExplore } from "../../api/explore";
import {
  CommentedBody,
  type CommentedBodyHandle,
  type CommentTarget,
} from "../../components/comments/CommentedBody";
import { ContentMenu } from "../../components/comments/ContentMenu";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryView } from "../../components/QueryView";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { runSignedIn } from "../../hooks/useSignInGate";
import {
  Button,
  Column,
  Footer,
  IconButton,
  IconTile,
  NavigationHeader,
  Screen,
  ScrollBody,
  StateCard,
} from "../../ui";
import { CopyRouteSheet } from "./CopyRouteSheet";
import { PublicTripContent, PublicTripSkeleton } from "./PublicTripContent";
import { CommentsButton, LikeButton } from "./Reactions";

export function PublicTripScreen({ route }: StaticScreenProps<{ tripId: string } & CommentTarget>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tripId, ...target } = route.params;
  const query = useQuery(getPublicTripQuery(tripId));
  const isGone = hasErrorStatus(query.error, 404);
  if (query.data && !isGone) return <LoadedTrip key={tripId} trip={query.data} target={target} />;
  return (
    <Screen>
      <NavigationHeader title={t("explore.publicTrip")} />
      <ScrollBody>
        {isGone ? (
          <StateCard
            illustration={<IconTile icon={MapPinOff} tone="neutral" size={64} isRound />}
            title={t("explore.goneTitle")}
            message={t("explore.errors.public_trip_not_found")}
            action={{ label: t("explore.goBack"), onPress: navigation.goBack }}
          />
        ) : (
          <QueryView query={query} skeleton={<PublicTripSkeleton />}>
            {() => null}
          </QueryView>
        )}
      </ScrollBody>
    </Screen>
  );
}

function LoadedTrip({ trip, target }: { trip: PublicTrip; target: CommentTarget }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTrip = useOpenTrip();
  const body = useRef<CommentedBodyHandle>(null);
  const pullToRefresh = usePullToRefresh(refreshExplore);
  const [openSheet, setOpenSheet] = useState<"menu" | "copy" | null>(null);

  const footer = (
    <Footer>
      <LikeButton trip={trip} />
      <CommentsButton count={trip.commentCount} onPress={() => body.current?.scrollToComments()} />
      {trip.isOwn ? (
        <Button label={t("explore.openOwnTrip")} onPress={() => openTrip(trip.id)} flex />
      ) : (
        <Button
          label={t("explore.useRoute")}
          onPress={() =>
            runSignedIn(() => setOpenSheet("copy"), { message: t("explore.signInToCopy") })
          }
          flex
        />
      )}
    </Footer>
  );

  return (
    <Screen>
      <NavigationHeader
        title={t("explore.publicTrip")}
        trailing={
          !trip.isOwn && (
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t("moderation.menu")}
              onPress={() =>
                runSignedIn(() => setOpenSheet("menu"), { message: t("moderation.signIn") })
              }
            />
          )
        }
      />
      <CommentedBody
        {...target}
        ref={body}
        tripId={trip.id}
        isPublic
        isTripOwner={trip.isOwn}
        refreshControl={<RefreshControl {...pullToRefresh} />}
        footer={footer}
      >
        <Column gap={12} padding={16} style={{ paddingTop: 4 }}>
          <OfflineBanner message={t("explore.offline")} />
          <PublicTripContent trip={trip} />
        </Column>
      </CommentedBody>
      {openSheet === "copy" && <CopyRouteSheet trip={trip} onClose={() => setOpenSheet(null)} />}
      {openSheet === "menu" && !trip.isOwn && (
        <ContentMenu
          content={{ tripId: trip.id }}
          authorName={trip.authorName}
          isOwn={false}
          onBlocked={navigation.goBack}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
