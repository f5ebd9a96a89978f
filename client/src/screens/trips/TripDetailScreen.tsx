import type { StaticScreenProps } from "@react-navigation/native";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { RefreshControl, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { refreshExplore } from "../../api/explore";
import { AlertBanner } from "../../components/booking/AlertBanner";
import { CoverHeader, useCoverScroll } from "../../components/CoverHeader";
import { CommentedBody } from "../../components/comments/CommentedBody";
import { SyncBanner } from "../../components/SyncBanner";
import { SyncStatusTag } from "../../components/SyncStatusTag";
import { NightsBar } from "../../components/trip/NightsBar";
import { TripCover } from "../../components/trip/TripCover";
import { TripHeading } from "../../components/trip/TripHeading";
import { TripView } from "../../components/trip/TripView";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { refreshTrip, type Trip } from "../../sync";
import { Card, Column, IconButton, Screen, shadows } from "../../ui";
import { TripHub } from "./hub/TripHub";
import { TripMenu } from "./TripMenu";
import { TripRoute } from "./TripRoute";

const COVER_HEIGHT_BELOW_STATUS_BAR = 238;

export function TripDetailScreen({
  route,
}: StaticScreenProps<{ tripId: string; commentId?: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("trips.detail.title")}>
      {(trip) => (
        <TripDetail
          key={`${trip.id}/${route.params.commentId}`}
          trip={trip}
          commentId={route.params.commentId}
        />
      )}
    </TripView>
  );
}

function TripDetail({ trip, commentId }: { trip: Trip; commentId?: string }) {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { isCollapsed, onScroll } = useCoverScroll();
  const pullToRefresh = usePullToRefresh(async () => {
    await Promise.all([refreshTrip(trip.id), refreshExplore()]);
  });
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <Screen isFullBleed>
      <CommentedBody
        tripId={trip.id}
        isPublic={trip.visibility === "public"}
        isTripOwner={trip.role === "owner"}
        commentId={commentId}
        onScroll={onScroll}
        refreshControl={<RefreshControl {...pullToRefresh} progressViewOffset={top} />}
      >
        <TripCover stops={trip.stops} height={top + COVER_HEIGHT_BELOW_STATUS_BAR} />
        <Column gap={12} padding={16} style={styles.content}>
          <Card gap={12} style={shadows.floating}>
            <TripHeading
              trip={trip}
              titleVariant="title1"
              syncStatus={<SyncStatusTag tripId={trip.id} />}
            />
            <NightsBar stops={trip.stops} legs={trip.legs} days={trip.days} />
          </Card>
          <SyncBanner tripId={trip.id} />
          <AlertBanner trip={trip} />
          <TripHub trip={trip} />
          <TripRoute trip={trip} />
        </Column>
      </CommentedBody>
      <CoverHeader
        title={trip.title}
        isCollapsed={isCollapsed}
        trailing={
          <IconButton
            icon={Ellipsis}
            variant={isCollapsed ? "surface" : "floating"}
            accessibilityLabel={t("trips.detail.menu")}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isMenuOpen && <TripMenu trip={trip} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { marginTop: -98 } });
