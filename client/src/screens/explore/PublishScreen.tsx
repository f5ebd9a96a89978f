import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import Ban from "lucide-react-native/icons/ban";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { getPublicationPreview, refreshExplore, setVisibility } from "../../api/explore";
import type { Schemas } from "../../api/types";
import { OfflineBanner } from "../../components/OfflineBanner";
import { QueryView } from "../../components/QueryView";
import { TripView } from "../../components/trip/TripView";
import { useAction } from "../../hooks/useAction";
import { useIsOnline } from "../../hooks/useIsOnline";
import { flushEdits, refreshTrip, type Trip } from "../../sync";
import {
  Banner,
  Button,
  Footer,
  ListCard,
  ListRow,
  NavigationHeader,
  playSuccessHaptic,
  Screen,
  ScrollBody,
  SectionHeader,
  Switch,
  showToast,
} from "../../ui";
import { PublicTripContent, PublicTripSkeleton } from "./PublicTripContent";

export function PublishScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  return (
    <TripView tripId={route.params.tripId} title={t("publish.title")}>
      {(trip) => <PublishForm trip={trip} />}
    </TripView>
  );
}

function PublishForm({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useQuery({
    queryKey: ["publicationPreview", trip.id],
    queryFn: () => flushEdits().then(() => getPublicationPreview(trip.id)),
    // An earlier preview must never stand for what is about to be published.
    gcTime: 0,
  });
  const [quoteChoice, setQuoteChoice] = useState<boolean>();
  const preview = query.data;
  const hasQuote = Boolean(preview?.trip.quote);
  const sharesQuote = hasQuote && (quoteChoice ?? preview?.sharesQuote ?? false);
  const isPublic = trip.visibility === "public";

  const save = useAction(async (visibility: Schemas["VisibilityRequest"]["visibility"]) => {
    await setVisibility(trip.id, { visibility, sharesQuote });
    await refreshTrip(trip.id);
    navigation.goBack();
    playSuccessHaptic();
    showToast({ message: t(`publish.done.${visibility}`) });
    void refreshExplore();
  });

  return (
    <Screen>
      <NavigationHeader title={t("publish.title")} subtitle={trip.title} />
      <ScrollBody>
        {preview && <OfflineBanner message={t("publish.offline")} />}
        <QueryView query={query} skeleton={<PublicTripSkeleton />}>
          {({ trip: publicTrip, isRemoved }) => (
            <>
              {isRemoved ? (
                <Banner
                  icon={Ban}
                  tone="danger"
                  title={t("publish.removedTitle")}
                  message={t("publish.errors.publication_removed")}
                />
              ) : (
                <Banner
                  icon={ShieldCheck}
                  tone="green"
                  title={t("publish.privacyTitle")}
                  message={t("publish.privacyMessage")}
                />
              )}
              <ListCard>
                <ListRow
                  title={t("publish.shareQuote")}
                  subtitle={t(hasQuote ? "publish.shareQuoteDetail" : "publish.noQuote")}
                  trailing={
                    hasQuote && (
                      <Switch
                        accessibilityLabel={t("publish.shareQuote")}
                        isOn={sharesQuote}
                        onChange={setQuoteChoice}
                      />
                    )
                  }
                />
              </ListCard>
              <SectionHeader title={t("publish.preview")} />
              <PublicTripContent
                trip={{ ...publicTrip, quote: sharesQuote ? publicTrip.quote : null }}
              />
            </>
          )}
        </QueryView>
      </ScrollBody>
      <Footer>
        {isPublic && (
          <Button
            label={t("publish.withdraw")}
            variant="secondary"
            isDisabled={!isOnline}
            isLoading={save.isPending && save.variables === "private"}
            onPress={() => save.mutate("private")}
            flex
          />
        )}
        <Button
          label={t(isPublic ? "publish.update" : "publish.submit")}
          isDisabled={!preview || preview.isRemoved || !isOnline}
          isLoading={save.isPending && save.variables === "public"}
          onPress={() => save.mutate("public")}
          flex
        />
      </Footer>
    </Screen>
  );
}
