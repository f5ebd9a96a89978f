import { useNavigation } from "@react-navigation/native";
import { LinearGradient } from "expo-linear-gradient";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { gradients } from "../tokens/colors";
import { SCREEN_MARGIN } from "../tokens/layout";
import { IconButton, type IconButtonVariant } from "./IconButton";
import { Column, Row } from "./Stack";
import { Text } from "./Text";

export const HEADER_HEIGHT = 52;

export function BackButton({ variant }: { variant?: IconButtonVariant }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      variant={variant}
      accessibilityLabel={t("common.back")}
      onPress={navigation.goBack}
    />
  );
}

type HeaderProps = { title: string; subtitle?: string; leading?: ReactNode; trailing?: ReactNode };

/** The header of a pushed screen. */
export function NavigationHeader({
  title,
  subtitle,
  leading = <BackButton />,
  trailing,
}: HeaderProps) {
  return (
    <Row gap={8} style={styles.header}>
      <Row style={styles.side}>{leading}</Row>
      <Column align="center" style={styles.titles}>
        <Text variant="headline" role="heading" numberOfLines={1}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      <Row gap={8} justify="flex-end" style={styles.side}>
        {trailing}
      </Row>
    </Row>
  );
}

/** The header of a tab's first screen. */
export function TabHeader({ title, trailing }: Pick<HeaderProps, "title" | "trailing">) {
  return (
    <Row gap={8} style={styles.header}>
      <Text variant="title1" role="heading" flex>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

type FloatingHeaderProps = { children: ReactNode; scrim?: "mapScrim" | "coverScrim" };

/** Controls over a map or a cover, with a scrim that keeps the status bar legible. */
export function FloatingHeader({ children, scrim = "mapScrim" }: FloatingHeaderProps) {
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.floating, { paddingTop: top }]}>
      <LinearGradient colors={gradients[scrim]} style={[styles.scrim, { height: top + 32 }]} />
      <Row gap={8} justify="space-between" style={[styles.header, styles.passThrough]}>
        {children}
      </Row>
    </View>
  );
}

export function SectionHeader({ title, subtitle, trailing }: Omit<HeaderProps, "leading">) {
  return (
    <Row gap={8} justify="space-between" style={styles.section}>
      <Row wrap align="baseline" style={[styles.titles, { columnGap: 8 }]}>
        <Text variant="headline" role="heading">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="muted" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Row>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: HEADER_HEIGHT, paddingHorizontal: SCREEN_MARGIN },
  side: { flex: 1, minWidth: 40 },
  titles: { flexShrink: 1 },
  floating: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "box-none" },
  passThrough: { pointerEvents: "box-none" },
  scrim: { position: "absolute", top: 0, left: 0, right: 0, pointerEvents: "none" },
  section: { marginTop: 6 },
});
