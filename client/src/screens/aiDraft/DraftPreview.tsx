import { StackActions, useNavigation } from "@react-navigation/native";
import CalendarX from "lucide-react-native/icons/calendar-x";
import Check from "lucide-react-native/icons/check";
import Sparkles from "lucide-react-native/icons/sparkles";
import Undo2 from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import type { ItineraryDraft } from "../../api/assistant";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useApplyDraft } from "../../hooks/useApplyDraft";
import type { Trip } from "../../sync";
import { Banner, Button, Column, Footer, SCREEN_MARGIN, Text, VirtualList } from "../../ui";
import { listDraftedItems } from "../../utils/draftItems";
import { DraftDayCard } from "./DraftDayCard";

const BANNERS = {
  open: { icon: Sparkles, tone: "ai" },
  applied: { icon: Check, tone: "green" },
  outdated: { icon: CalendarX, tone: "amber" },
} as const;

type Props = {
  trip: Trip;
  draft: ItineraryDraft;
  /** The date that is being redrafted, or whose redraft failed. */
  redraft?: { date: string; error: Error | null };
  onRedraft: (date: string) => void;
  onRestart: () => void;
};

export function DraftPreview({ trip, draft, redraft, onRedraft, onRestart }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { state, isBusy, apply, undo } = useApplyDraft(trip, draft.days);
  const isRedrafting = !!redraft && !redraft.error;
  const count = listDraftedItems(draft.days).length;
  const bannerKey = state === "open" && count === 0 ? "empty" : state;

  return (
    <>
      <Column gap={8} paddingX={SCREEN_MARGIN} paddingY={4}>
        <Banner
          {...BANNERS[state]}
          title={t(`aiDraft.states.${bannerKey}.title`)}
          message={t(`aiDraft.states.${bannerKey}.message`)}
        />
        <OfflineBanner message={t("aiDraft.offline")} />
      </Column>
      <VirtualList
        data={[...new Set(draft.days.map(({ date }) => date))]}
        keyExtractor={(date) => date}
        contentContainerStyle={{ paddingHorizontal: SCREEN_MARGIN }}
        ListFooterComponent={
          <Column paddingY={12}>
            <Text variant="caption" color="muted">
              {t("aiDraft.checkHours")}
            </Text>
          </Column>
        }
        renderItem={({ item: date }) => (
          <DraftDayCard
            trip={trip}
            date={date}
            days={draft.days.filter((day) => day.date === date)}
            redraft={redraft?.date === date ? redraft : undefined}
            isRedraftDisabled={isRedrafting || isBusy}
            onRedraft={state === "open" ? () => onRedraft(date) : undefined}
          />
        )}
      />
      <Footer>
        {state === "open" && (
          <Button
            flex
            label={t("aiDraft.apply", { count })}
            isLoading={isBusy}
            isDisabled={isRedrafting || count === 0}
            onPress={apply}
          />
        )}
        {state === "applied" && (
          <>
            <Button
              label={t("common.undo")}
              icon={Undo2}
              variant="secondary"
              isLoading={isBusy}
              onPress={undo}
            />
            <Button
              flex
              label={t("aiDraft.viewItinerary")}
              onPress={() =>
                navigation.dispatch(StackActions.popTo("Itinerary", { tripId: trip.id }))
              }
            />
          </>
        )}
        {state === "outdated" && (
          <Button flex label={t("aiDraft.restart")} icon={Sparkles} onPress={onRestart} />
        )}
      </Footer>
    </>
  );
}
