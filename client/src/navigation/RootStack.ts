import { createStackNavigator } from "@react-navigation/stack";
import { MainTabs } from "./MainTabs";
import { stackOptions } from "./stackOptions";

export const RootStack = createStackNavigator({
  initialRouteName: "Main",
  screenOptions: stackOptions,
  screens: {
    Main: MainTabs,
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
