import type { StaticScreenProps } from "@react-navigation/native";
import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Lock from "lucide-react-native/icons/lock";
import SlidersHorizontal from "lucide-react-native/icons/sliders-horizontal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { OfflineBanner } from "../../components/OfflineBanner";
import { usePriceLabels } from "../../components/prices/usePriceLabels";
import { QueryView } from "../../components/QueryView";
import { TripView } from "../../components/trip/TripView";
import { useEurail } from "../../hooks/useEurail";
import { useOpenSite } from "../../hooks/useOpenSite";
import { usePackGate } from "../../hooks/usePacks";
import type { Trip } from "../../sync";
import {
  Button,
  Footer,
  IconButton,
  IconTile,
  NavigationHeader,
  Screen,
  ScrollBody,
  Skeleton,
  SkeletonGroup,
  StateCard,
  Text,
} from "../../ui";
import { CityPassInfo } from "./CityPassInfo";
import { ClassSheet } from "./ClassSheet";
import { PassList } from "./PassList";
import { SegmentList } from "./SegmentList";
import { VerdictCard } from "./VerdictCard";

export function EurailScreen({ route }: StaticScreenProps<{ tripId: string }>) {
  const { t } = useTranslation();
  const gate = usePackGate("eurail");
  return (
    <TripView tripId={route.params.tripId} title={t("eurail.title")}>
      {(trip) =>
        gate.isUnlocked ? (
          <Calculator trip={trip} />
        ) : (
          <Screen>
            <NavigationHeader title={t("eurail.title")} />
            <ScrollBody>
              <StateCard
                illustration={<IconTile icon={Lock} tone="green" size={64} isRound />}
                title={t("eurail.locked.title")}
                message={t("eurail.locked.message")}
                action={{
                  label: t("packs.offers.self"),
                  onPress: () => gate.runUnlocked(() => {}),
                }}
              />
            </ScrollBody>
          </Screen>
        )
      }
    </TripView>
  );
}

function Calculator({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const labels = usePriceLabels();
  const openSite = useOpenSite();
  const { choices, changeChoices, query } = useEurail(trip);
  const [isClassSheetOpen, setIsClassSheetOpen] = useState(false);
  const [passId, setPassId] = useState<string>();
  const result = query.data;
  const pass = result?.passes.find(({ id }) => id === passId) ?? result?.passes[0];

  return (
    <Screen>
      <NavigationHeader
        title={t("eurail.title")}
        subtitle={`${labels.party(trip.party)} · ${t(`eurail.classes.${choices.travelClass}`)}`}
        trailing={
          <IconButton
            icon={SlidersHorizontal}
            accessibilityLabel={t("eurail.classTitle")}
            onPress={() => setIsClassSheetOpen(true)}
          />
        }
      />
      <ScrollBody gap={8}>
        <QueryView query={query} skeleton={<CalculatorSkeleton />}>
          {(comparison) => (
            <>
              <OfflineBanner message={t("eurail.offline")} />
              <VerdictCard comparison={comparison} pass={pass} />
              <SegmentList
                trip={trip}
                comparison={comparison}
                pass={pass}
                choices={choices}
                onChange={(changes) => {
                  changeChoices(changes);
                  setPassId(undefined);
                }}
              />
              {pass && <PassList passes={comparison.passes} selected={pass} onSelect={setPassId} />}
              <CityPassInfo cityIds={trip.stops.map(({ cityId }) => cityId)} />
              <Text variant="caption" color="muted">
                {t("eurail.basis", { year: comparison.pricesValidFrom.slice(0, 4) })}
              </Text>
              <Text variant="caption" color={comparison.rates.isStale ? "amber" : "muted"}>
                {`${labels.euroRate(comparison.rates)} · ${labels.rateDate(comparison.rates)}`}
              </Text>
            </>
          )}
        </QueryView>
      </ScrollBody>
      {result && pass && (
        <Footer>
          <Button
            flex
            label={t("eurail.site")}
            variant={pass.savingKrw > 0 ? "primary" : "secondary"}
            trailingIcon={ArrowUpRight}
            onPress={() => openSite(result.url)}
          />
        </Footer>
      )}
      {isClassSheetOpen && (
        <ClassSheet
          trip={trip}
          travelClass={choices.travelClass}
          onChange={(travelClass) => changeChoices({ travelClass })}
          onClose={() => setIsClassSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

function CalculatorSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={196} radius="card" />
      <Skeleton width="40%" height={16} />
      <Skeleton height={240} radius="card" />
    </SkeletonGroup>
  );
}
