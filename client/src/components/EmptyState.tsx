import Plus from "lucide-react-native/icons/plus";
import type { ComponentProps } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Column, colors, Icon, Row, radii, StateCard, shadows, Text } from "../ui";
import { MiniPostcard } from "./MiniPostcard";

export function EmptyState(props: Omit<ComponentProps<typeof StateCard>, "illustration">) {
  return <StateCard illustration={<BlankPostcard />} {...props} />;
}

function BlankPostcard() {
  const { t } = useTranslation();
  return (
    <View style={styles.illustration}>
      <MiniPostcard imagePath="/posters/santorini.svg" width={108} rotation={-10} />
      <Row align="stretch" gap={12} padding={12} style={styles.postcard}>
        <Column flex gap={8}>
          <Text variant="numeralSmall" color="postmark" allowFontScaling={false}>
            {t("common.emptyPostcard")}
          </Text>
          <View style={styles.rule} />
          <View style={styles.rule} />
          <View style={[styles.rule, styles.shortRule]} />
        </Column>
        <View style={styles.fold} />
        <Column flex gap={10} justify="space-between">
          <Column align="center" justify="center" style={styles.stampOutline}>
            <Icon icon={Plus} size={16} color="accent" />
          </Column>
          <Column gap={8}>
            <View style={styles.rule} />
            <View style={styles.rule} />
          </Column>
        </Column>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: 262, height: 172, paddingTop: 6 },
  postcard: {
    position: "absolute",
    right: 0,
    bottom: 8,
    width: 190,
    height: 126,
    borderRadius: radii.thumbnail,
    backgroundColor: colors.paper,
    transform: [{ rotate: "5deg" }],
    ...shadows.postcard,
  },
  rule: { height: 2, borderRadius: radii.full, backgroundColor: colors.paperRule },
  shortRule: { width: "60%" },
  fold: { width: 1, backgroundColor: colors.paperRule },
  stampOutline: {
    alignSelf: "flex-end",
    width: 40,
    height: 48,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.controlOutline,
    borderRadius: 4,
  },
});
