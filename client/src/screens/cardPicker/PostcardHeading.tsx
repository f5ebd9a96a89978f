import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Flag } from "../../components/Flag";
import { RemoteImage } from "../../components/RemoteImage";
import { Stamp } from "../../components/Stamp";
import type { Card } from "../../hooks/useCards";
import { Column, Row, Text } from "../../ui";
import { Postmark } from "./Postmark";
import { useCardCaption } from "./useCardCaption";

/** The top of a postcard's back. */
export function PostcardHeading({ card, isCompact }: { card: Card; isCompact: boolean }) {
  const { t } = useTranslation();
  const { title, cities, countryNames } = useCardCaption(card);
  const flag = <Flag country={cities[0]?.country} />;

  if (isCompact) {
    return (
      <Row gap={8}>
        <Text variant="postcardTitleBack" color="postmark" flex>
          {title}
        </Text>
        {flag}
      </Row>
    );
  }
  return (
    <Row gap={8} align="flex-start">
      <Column flex gap={4}>
        <Text variant="caption" color="muted">
          {t("plan.picker.greeting")}
        </Text>
        <Text variant="postcardTitleBack" color="postmark">
          {title}
        </Text>
        <Row gap={6} style={styles.country}>
          {flag}
          <Text variant="bodySmall" color="muted">
            {countryNames}
          </Text>
        </Row>
      </Column>
      <Stamp width={60} height={76}>
        <RemoteImage path={card.imagePath} style={StyleSheet.absoluteFill} />
      </Stamp>
      <Postmark color="postmark" style={styles.postmark} />
    </Row>
  );
}

const styles = StyleSheet.create({
  country: { paddingRight: 44 },
  postmark: { top: 44, right: 40 },
});
