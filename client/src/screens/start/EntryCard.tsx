import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import Plane from "lucide-react-native/icons/plane";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { PostcardFan } from "../../components/MiniPostcard";
import { Column, colors, gradients, Icon, Row, radii, Text, TouchableCard } from "../../ui";

const POSTER_CITY_IDS = ["interlaken", "paris", "rome"] as const;

export function EntryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cards = POSTER_CITY_IDS.map((cityId) => ({
    imagePath: `/posters/${cityId}.svg`,
    title: t(`plan.start.posters.${cityId}`),
  }));
  return (
    <TouchableCard
      accessibilityLabel={t("plan.start.europeTrip")}
      onPress={() => navigation.navigate("CardPicker")}
    >
      <LinearGradient colors={gradients.sky} style={styles.art}>
        <Svg
          style={styles.flightPath}
          viewBox="0 0 358 176"
          preserveAspectRatio="none"
          width="100%"
          height="100%"
        >
          <Path
            d="M0 140C20 60 150 20 322 28"
            fill="none"
            stroke={colors.accent}
            strokeWidth={1.5}
            strokeDasharray="1 6"
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.plane}>
          <Icon icon={Plane} color="accent" isFilled strokeWidth={1} />
        </View>
        <PostcardFan cards={cards} />
      </LinearGradient>
      <Row gap={12} paddingX={16} paddingY={12}>
        <Column flex gap={2}>
          <Text variant="title3">{t("plan.start.europeTrip")}</Text>
          <Text variant="bodySmall" color="muted">
            {t("plan.start.europeTripHint")}
          </Text>
        </Column>
        <View style={styles.arrow}>
          <Icon icon={ArrowRight} color="onDark" />
        </View>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  art: { height: 176, justifyContent: "center", overflow: "hidden" },
  flightPath: { position: "absolute" },
  plane: { position: "absolute", top: 12, right: 12 },
  arrow: {
    width: 44,
    height: 44,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
});
