import { type StaticScreenProps, useIsFocused, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useSetAtom } from "jotai";
import Unlink from "lucide-react-native/icons/unlink";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useTranslation } from "react-i18next";
import { hasErrorCode } from "../../api/errors";
import { joinTrip } from "../../api/trips";
import { ErrorState } from "../../components/ErrorState";
import { PostcardScreen, PosterFan } from "../../components/PostcardScreen";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useOpenTrip } from "../../hooks/useOpenTrip";
import { useIsSignedIn } from "../../hooks/useSession";
import { pendingShareTokenAtom } from "../../state/invitation";
import { refreshTrip } from "../../sync";
import {
  Button,
  type ButtonProps,
  Column,
  Footer,
  IconTile,
  IllustratedMessage,
  ScrollBody,
  showToast,
} from "../../ui";

const POSTER_CITY_IDS = ["venice", "paris", "interlaken"];
const FINAL_ERROR_CODES = ["share_link_not_found", "too_many_members"];

export function JoinTripScreen({ route }: StaticScreenProps<{ token: string }>) {
  const { token } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openTrip = useOpenTrip();
  const getErrorMessage = useErrorMessage();
  const setPendingToken = useSetAtom(pendingShareTokenAtom);
  const isSignedIn = useIsSignedIn();
  // Sign-in covers this screen, and goes on to ask a new user's name.
  const canJoin = useIsFocused() && isSignedIn;
  const { mutate, error } = useMutation({
    async mutationFn(shareToken: string) {
      const trip = await joinTrip(shareToken);
      await refreshTrip(trip.id);
      return trip;
    },
  });

  function startJoining(shareToken: string): void {
    mutate(shareToken, {
      onSuccess(trip) {
        openTrip(trip.id);
        showToast({ message: t("share.join.done", { title: trip.title }) });
      },
    });
  }

  const onJoinable = useEffectEvent(startJoining);
  useEffect(() => {
    if (canJoin) onJoinable(token);
  }, [canJoin, token]);

  useEffect(() => {
    void setPendingToken(token);
    return () => void setPendingToken(null);
  }, [token, setPendingToken]);

  const isRefused = FINAL_ERROR_CODES.some((code) => hasErrorCode(error, code));
  if (isRefused) {
    return (
      <InvitationFrame action={{ label: t("trips.detail.backToTrips"), onPress: openTrip }}>
        <IllustratedMessage
          illustration={<IconTile icon={Unlink} tone="amber" size={64} isRound />}
          title={t("share.join.failedTitle")}
          message={getErrorMessage(error)}
        />
      </InvitationFrame>
    );
  }
  if (error && isSignedIn) {
    return (
      <InvitationFrame>
        <ErrorState error={error} onRetry={() => startJoining(token)} />
      </InvitationFrame>
    );
  }
  return (
    <InvitationFrame
      action={{
        label: t(isSignedIn ? "share.join.joining" : "share.join.signIn"),
        isLoading: isSignedIn,
        onPress: () => navigation.navigate("SignIn", { message: t("share.join.signInReason") }),
      }}
    >
      <IllustratedMessage
        illustration={<PosterFan cityIds={POSTER_CITY_IDS} width={128} />}
        title={t("share.join.heading")}
        message={t("share.join.message")}
      />
    </InvitationFrame>
  );
}

function InvitationFrame({ action, children }: { action?: ButtonProps; children: ReactNode }) {
  return (
    <PostcardScreen>
      <ScrollBody>
        <Column flex justify="center">
          {children}
        </Column>
      </ScrollBody>
      {action && (
        <Footer>
          <Button {...action} flex />
        </Footer>
      )}
    </PostcardScreen>
  );
}
