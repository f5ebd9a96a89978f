import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import type { Card } from "../../hooks/useCards";
import { useFormat } from "../../hooks/useFormat";
import { radii, shadows } from "../../ui";
import { PostcardBack } from "./PostcardBack";
import { PostcardFront } from "./PostcardFront";

const FLIP_DURATION_MS = 420;

type Props = {
  card: Card;
  isPicked: boolean;
  isFlipped: boolean;
  isCompact: boolean;
  onPress: () => void;
};

export function Postcard({ card, isPicked, isFlipped, isCompact, onPress }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const angle = useSharedValue(0);
  // The back loads the city's details, so it mounts on the first flip.
  const [hasBack, setHasBack] = useState(false);
  if (isFlipped && !hasBack) setHasBack(true);

  useEffect(() => {
    angle.value = withTiming(isFlipped ? 180 : 0, { duration: FLIP_DURATION_MS });
  }, [angle, isFlipped]);

  const frontStyle = useAnimatedStyle(() => ({
    opacity: angle.value < 90 ? 1 : 0,
    transform: [{ perspective: 1000 }, { rotateY: `${angle.value}deg` }],
  }));
  const backStyle = useAnimatedStyle(() => ({
    opacity: angle.value < 90 ? 0 : 1,
    transform: [{ perspective: 1000 }, { rotateY: `${angle.value - 180}deg` }],
  }));

  return (
    <>
      <Animated.View aria-hidden={isFlipped} style={[styles.face, frontStyle]}>
        <Pressable
          role="button"
          accessibilityLabel={t("plan.picker.postcard", { name: format.name(card) })}
          onPress={onPress}
          style={styles.content}
        >
          <PostcardFront card={card} isPicked={isPicked} />
        </Pressable>
      </Animated.View>
      {hasBack && (
        <Animated.View
          aria-hidden={!isFlipped}
          style={[styles.face, backStyle, !isFlipped && styles.inert]}
        >
          <PostcardBack card={card} isCompact={isCompact} onPress={onPress} />
        </Animated.View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  face: { position: "absolute", inset: 0, borderRadius: radii.card, ...shadows.postcard },
  content: { flex: 1 },
  inert: { pointerEvents: "none" },
});
