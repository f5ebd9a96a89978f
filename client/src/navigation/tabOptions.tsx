import type { BottomTabNavigationOptions } from "@react-navigation/bottom-tabs";
import type { ComponentType } from "react";
import { View } from "react-native";
import { i18next } from "../i18n";
import type { common } from "../i18n/messages";
import { Icon, type LucideIcon, Text } from "../ui";

type TabName = keyof (typeof common)["en"]["tabs"];

/** A function of no arguments, so that the label follows a change of language. */
export function createTabOptions(
  name: TabName,
  icon: LucideIcon,
  Badge?: ComponentType,
): () => BottomTabNavigationOptions {
  return () => {
    const title = i18next.t(`common.tabs.${name}`);
    return {
      title,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ focused }) => (
        // The padding keeps the badge from covering the icon.
        <View style={{ paddingHorizontal: 4 }}>
          <Icon
            icon={icon}
            size={24}
            color={focused ? "accent" : "muted"}
            strokeWidth={focused ? 2.2 : 1.7}
          />
          {Badge && <Badge />}
        </View>
      ),
      tabBarLabel: ({ focused }) => (
        <Text
          variant={focused ? "microStrong" : "micro"}
          color={focused ? "accent" : "muted"}
          allowFontScaling={false}
        >
          {title}
        </Text>
      ),
    };
  };
}
