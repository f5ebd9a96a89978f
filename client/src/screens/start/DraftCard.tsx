import { useNavigation } from "@react-navigation/native";
import { useAtomValue } from "jotai";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { RemoteImage } from "../../components/RemoteImage";
import { useCards } from "../../hooks/useCards";
import { useFormat } from "../../hooks/useFormat";
import { useReplaceDraft } from "../../hooks/useReplaceDraft";
import { draftAtom } from "../../state/draft";
import { Card, Column, IconButton, radii, Text, Touchable } from "../../ui";
import { getToday } from "../../utils/dates";

/** Resumes the unsaved draft, if there is one. */
export function DraftCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const draft = useAtomValue(draftAtom);
  const replaceDraft = useReplaceDraft();
  const cards = useCards(draft.pickedIds);
  if (cards.length === 0) return null;
  const hasValidDate = draft.startDate !== null && draft.startDate >= getToday();

  return (
    <Card padding={12} gap={8} style={styles.card}>
      <Touchable
        accessibilityLabel={t("plan.start.continueDraft")}
        onPress={() =>
          hasValidDate ? navigation.navigate("RouteResult") : navigation.navigate("CardPicker")
        }
        style={styles.link}
      >
        <RemoteImage path={cards[0]?.imagePath} style={styles.thumbnail} />
        <Column flex gap={2}>
          <Text variant="label" color="accent">
            {t("plan.start.continueDraft")}
          </Text>
          <Text variant="bodySmall" color="muted" numberOfLines={1}>
            {cards.map(format.name).join(", ")}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon={X}
        variant="fill"
        size={32}
        accessibilityLabel={t("plan.start.discardDraft")}
        onPress={() => replaceDraft({})}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center" },
  link: { flex: 1, flexDirection: "row", alignItems: "center", gap: 12 },
  thumbnail: { width: 44, height: 44, borderRadius: radii.thumbnail },
});
