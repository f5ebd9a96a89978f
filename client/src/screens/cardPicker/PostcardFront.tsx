import { LinearGradient } from "expo-linear-gradient";
import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Flag } from "../../components/Flag";
import { RemoteImage } from "../../components/RemoteImage";
import { Stamp } from "../../components/Stamp";
import type { Card } from "../../hooks/useCards";
import { colors, gradients, radii, Tag, Text } from "../../ui";
import { Postmark } from "./Postmark";
import { useCardCaption } from "./useCardCaption";

/** A short card crops mostly sky, and keeps the poster's dark ground behind the title. */
const POSTER_POSITION = { top: "80%", left: "50%" } as const;

export function PostcardFront({ card, isPicked }: { card: Card; isPicked: boolean }) {
  const { t } = useTranslation();
  const { title, cities, countryNames, usualStay } = useCardCaption(card);
  return (
    <View style={styles.card}>
      <View style={styles.poster}>
        <RemoteImage
          path={card.imagePath}
          contentPosition={POSTER_POSITION}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient colors={gradients.titleScrim} style={styles.caption}>
          <Text variant="postcardTitle" color="onDark" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="bodySmall" color="onDark">
            {countryNames} · {usualStay}
          </Text>
        </LinearGradient>
        <Postmark color="onDark" style={styles.postmark} />
        <View style={styles.stamp}>
          <Stamp width={48} height={56}>
            <Flag country={cities[0]?.country} size={26} />
          </Stamp>
        </View>
        {isPicked && (
          <View style={styles.pickedTag}>
            <Tag
              label={t("plan.picker.added")}
              icon={Check}
              tone="accent"
              background="surface"
              isPill
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: 10, borderRadius: radii.card, backgroundColor: colors.surface },
  poster: {
    flex: 1,
    justifyContent: "flex-end",
    borderRadius: radii.thumbnail,
    overflow: "hidden",
  },
  caption: { paddingTop: 36, paddingHorizontal: 14, paddingBottom: 8 },
  stamp: { position: "absolute", top: 12, right: 12 },
  postmark: { top: 24, right: 48 },
  pickedTag: { position: "absolute", top: 12, left: 12 },
});
