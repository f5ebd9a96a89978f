import { type StaticScreenProps, useNavigation } from "@react-navigation/native";
import { useAtomValue, useSetAtom } from "jotai";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet } from "react-native";
import { KeyboardAvoidingView, useKeyboardState } from "react-native-keyboard-controller";
import { EmptyState } from "../../components/EmptyState";
import { QueryView } from "../../components/QueryView";
import { type Card, listCardCityIds, useCards } from "../../hooks/useCards";
import { type Catalog, useCatalog } from "../../hooks/useCatalog";
import { draftAtom, togglePickedAtom } from "../../state/draft";
import {
  Chip,
  ChipRow,
  Column,
  NavigationHeader,
  playSelectionHaptic,
  Screen,
  ScrollBody,
  SearchField,
  Skeleton,
  SkeletonGroup,
  showToast,
} from "../../ui";
import { MAX_PICKED_COUNT } from "../../utils/tripLimits";
import { POSTCARD_SIZE, PostcardCarousel } from "./PostcardCarousel";
import { SelectedTray } from "./SelectedTray";
import { DECK_FILTERS, type DeckFilter, useDeck } from "./useDeck";

const NO_SUGGESTIONS: string[] = [];

export function CardPickerScreen({
  route,
}: StaticScreenProps<{ suggestedIds: string[] } | undefined>) {
  const { t } = useTranslation();
  const query = useCatalog();
  return (
    <Screen>
      <NavigationHeader title={t("plan.picker.title")} subtitle={t("plan.step", { step: 1 })} />
      {query.data ? (
        <CardPicker
          catalog={query.data}
          suggestedIds={route.params?.suggestedIds ?? NO_SUGGESTIONS}
        />
      ) : (
        <ScrollBody>
          <QueryView query={query} skeleton={<PickerSkeleton />}>
            {() => null}
          </QueryView>
        </ScrollBody>
      )}
    </Screen>
  );
}

function CardPicker({ catalog, suggestedIds }: { catalog: Catalog; suggestedIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickedIds } = useAtomValue(draftAtom);
  const togglePicked = useSetAtom(togglePickedAtom);
  const pickedCards = useCards(pickedIds);
  const filters: readonly DeckFilter[] =
    suggestedIds.length > 0 ? ["suggested", ...DECK_FILTERS] : DECK_FILTERS;
  const [filter, setFilter] = useState(filters[0] ?? "popular");
  const [query, setQuery] = useState("");
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const cards = useDeck(catalog, filter, query, suggestedIds);

  function toggleCard(card: Card): void {
    Keyboard.dismiss();
    const cityCount = new Set([...pickedCards, card].flatMap(listCardCityIds)).size;
    if (!pickedIds.includes(card.id) && cityCount > MAX_PICKED_COUNT) {
      showToast({ message: t("plan.picker.limitReached", { limit: MAX_PICKED_COUNT }) });
      return;
    }
    playSelectionHaptic();
    togglePicked(card.id);
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.body}>
      <Column paddingX={16} style={styles.search}>
        <SearchField placeholder={t("plan.picker.search")} value={query} onChange={setQuery} />
      </Column>
      {/* While the keyboard is open, the card and its buttons need the filters' and tray's room. */}
      {!isKeyboardVisible && (
        <ChipRow>
          {filters.map((option) => (
            <Chip
              key={option}
              label={t(`plan.picker.filters.${option}`)}
              isSelected={option === filter && !query}
              onPress={() => {
                setFilter(option);
                setQuery("");
              }}
            />
          ))}
        </ChipRow>
      )}
      {cards.length > 0 ? (
        <PostcardCarousel
          key={`${filter}/${query}`}
          cards={cards}
          pickedIds={pickedIds}
          onToggle={toggleCard}
        />
      ) : (
        <ScrollBody>
          <EmptyState
            title={t("plan.picker.noMatchTitle")}
            message={t("plan.picker.noMatchMessage")}
            action={{
              label: t("plan.picker.showAll"),
              variant: "secondary",
              onPress: () => setQuery(""),
            }}
          />
        </ScrollBody>
      )}
      {!isKeyboardVisible && (
        <SelectedTray
          cards={pickedCards}
          onRemove={toggleCard}
          onContinue={() => navigation.navigate("TripSetup")}
        />
      )}
    </KeyboardAvoidingView>
  );
}

function PickerSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={44} radius="control" />
      <Skeleton height={36} radius="full" />
      <Column align="center">
        <Skeleton {...POSTCARD_SIZE} radius="card" />
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  search: { paddingTop: 4, paddingBottom: 8 },
});
