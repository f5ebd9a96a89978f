import Heart from "lucide-react-native/icons/heart";
import MessageCircle from "lucide-react-native/icons/message-circle";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import type { PublicTripCard } from "../../api/explore";
import { useToggleLike } from "../../hooks/useExplore";
import { useFormat } from "../../hooks/useFormat";
import { Icon, MIN_TOUCH_SIZE, Text, Touchable } from "../../ui";

const PULSE_TIMING = { duration: 120 };

export function LikeButton({ trip }: { trip: PublicTripCard }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toggleLike = useToggleLike(trip);
  const heartScale = useSharedValue(1);
  const heartStyle = useAnimatedStyle(() => ({ transform: [{ scale: heartScale.get() }] }));

  function pressHeart(): void {
    if (!trip.isLiked) {
      heartScale.set(withSequence(withTiming(1.3, PULSE_TIMING), withTiming(1, PULSE_TIMING)));
    }
    toggleLike();
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={trip.isLiked}
      accessibilityLabel={t("explore.like", { count: trip.likeCount })}
      onPress={pressHeart}
      style={styles.button}
    >
      <Animated.View style={heartStyle}>
        <Icon icon={Heart} color={trip.isLiked ? "rose" : "text"} isFilled={trip.isLiked} />
      </Animated.View>
      <Text variant="labelSmall">{format.number(trip.likeCount)}</Text>
    </Touchable>
  );
}

export function CommentsButton({ count, onPress }: { count: number; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Touchable
      accessibilityLabel={t("comments.count", { count })}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={MessageCircle} />
      <Text variant="labelSmall">{format.number(count)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
  },
});
