import type { FlashListRef } from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import type { Place } from "../../api/guides";
import { Column, Divider, IconTile, LinkButton, Text, VirtualList } from "../../ui";

type Props = {
  places: Place[];
  header: ReactElement | null;
  /** How much of the list lies below the screen while its sheet is not fully open. */
  hiddenHeight: number;
  renderPlace: (place: Place) => ReactElement;
  onClearFilter: () => void;
  ref: Ref<FlashListRef<Place>>;
};

export function PlaceList({
  places,
  header,
  hiddenHeight,
  renderPlace,
  onClearFilter,
  ref,
}: Props) {
  const { t } = useTranslation();
  return (
    <VirtualList
      ref={ref}
      contentContainerStyle={{ paddingBottom: hiddenHeight + 16 }}
      data={places}
      ItemSeparatorComponent={PlaceDivider}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      keyExtractor={(place) => place.id}
      ListEmptyComponent={
        <Column align="center" gap={8} padding={24}>
          <IconTile icon={SearchX} tone="neutral" size={48} isRound />
          <Text color="muted" align="center">
            {t("guides.noPlaces")}
          </Text>
          <LinkButton label={t("guides.showAllPlaces")} onPress={onClearFilter} />
        </Column>
      }
      ListHeaderComponent={header}
      renderItem={({ item }) => renderPlace(item)}
    />
  );
}

function PlaceDivider() {
  return (
    <Column paddingX={16}>
      <Divider inset={60} />
    </Column>
  );
}
