import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  FlatList,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import type { Card } from "../../hooks/useCards";
import { Button, Row } from "../../ui";
import { Postcard } from "./Postcard";

export const POSTCARD_SIZE = { width: 299, height: 392 };
const MIN_FULL_BACK_HEIGHT = 360;
const NEIGHBOUR_SCALE = 0.9;
/** A neighbour is scaled down, which opens the gap between cards. */
const CARD_OVERLAP = 3;
const VERTICAL_MARGIN = 12;

type Props = { cards: Card[]; pickedIds: string[]; onToggle: (card: Card) => void };

/** Give it a `key` that changes with `cards`, so that it starts again at the first card. */
export function PostcardCarousel({ cards, pickedIds, onToggle }: Props) {
  const { t } = useTranslation();
  const list = useRef<FlatList<Card>>(null);
  const [currentIndex, setCurrentIndex] = useState(0);
  const [flippedId, setFlippedId] = useState<string | null>(null);
  const [listHeight, setListHeight] = useState(POSTCARD_SIZE.height);
  const screenWidth = useWindowDimensions().width;
  const width = Math.min(POSTCARD_SIZE.width, screenWidth - 64);
  const height = Math.min(POSTCARD_SIZE.height, listHeight - 2 * VERTICAL_MARGIN);
  const pitch = width - CARD_OVERLAP;

  const currentCard = cards[currentIndex];
  if (!currentCard) return null;
  const isPicked = pickedIds.includes(currentCard.id);
  const isFlipped = flippedId === currentCard.id;
  const flipCard = () => setFlippedId(isFlipped ? null : currentCard.id);

  function trackScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const index = Math.round(nativeEvent.contentOffset.x / pitch);
    setCurrentIndex(Math.max(0, Math.min(index, cards.length - 1)));
  }

  return (
    <>
      <FlatList
        ref={list}
        horizontal
        data={cards}
        extraData={[pickedIds, flippedId, currentIndex, height]}
        decelerationRate="fast"
        getItemLayout={(_, index) => ({ index, length: pitch, offset: pitch * index })}
        initialNumToRender={3}
        keyboardDismissMode="on-drag"
        onLayout={(event) => setListHeight(event.nativeEvent.layout.height)}
        onScroll={trackScroll}
        scrollEventThrottle={32}
        showsHorizontalScrollIndicator={false}
        snapToInterval={pitch}
        windowSize={5}
        style={styles.list}
        contentContainerStyle={{
          paddingHorizontal: (screenWidth - pitch) / 2,
          alignItems: "center",
        }}
        renderItem={({ item, index }) => (
          <View style={{ width: pitch, alignItems: "center" }}>
            <CardSlot width={width} height={height} isCurrent={index === currentIndex}>
              <Postcard
                card={item}
                isPicked={pickedIds.includes(item.id)}
                isCompact={height < MIN_FULL_BACK_HEIGHT}
                isFlipped={item.id === flippedId}
                onPress={
                  index === currentIndex
                    ? flipCard
                    : () => list.current?.scrollToOffset({ offset: index * pitch })
                }
              />
            </CardSlot>
          </View>
        )}
      />
      <Row gap={8} style={[styles.actions, { width }]}>
        <Button
          label={t(isFlipped ? "plan.picker.flipBack" : "plan.picker.flip")}
          icon={RefreshCw}
          variant="surface"
          size="medium"
          onPress={flipCard}
          flex
        />
        <Button
          label={t(isPicked ? "plan.picker.added" : "plan.picker.add")}
          icon={isPicked ? Check : Plus}
          variant={isPicked ? "accent" : "surfaceAccent"}
          size="medium"
          onPress={() => onToggle(currentCard)}
          flex
        />
      </Row>
    </>
  );
}

function CardSlot({
  width,
  height,
  isCurrent,
  children,
}: {
  width: number;
  height: number;
  isCurrent: boolean;
  children: ReactNode;
}) {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isCurrent ? 1 : NEIGHBOUR_SCALE, { duration: 200 }) }],
  }));
  return <Animated.View style={[{ width, height }, scaleStyle]}>{children}</Animated.View>;
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  actions: { alignSelf: "center", marginBottom: 16 },
});
