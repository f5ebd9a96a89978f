import { createStackNavigator } from "@react-navigation/stack";
import { CardPickerScreen } from "../screens/cardPicker/CardPickerScreen";
import { RouteResultScreen } from "../screens/routeResult/RouteResultScreen";
import { TasteQuizScreen } from "../screens/tasteQuiz/TasteQuizScreen";
import { TemplateDetailScreen } from "../screens/templates/TemplateDetailScreen";
import { TemplatesScreen } from "../screens/templates/TemplatesScreen";
import { TripSetupScreen } from "../screens/tripSetup/TripSetupScreen";
import { MainTabs } from "./MainTabs";
import { stackOptions } from "./stackOptions";

export const RootStack = createStackNavigator({
  initialRouteName: "Main",
  screenOptions: stackOptions,
  screens: {
    Main: MainTabs,
    CardPicker: CardPickerScreen,
    TasteQuiz: TasteQuizScreen,
    TripSetup: TripSetupScreen,
    RouteResult: RouteResultScreen,
    Templates: TemplatesScreen,
    TemplateDetail: { screen: TemplateDetailScreen, linking: "templates/:templateId" },
  },
});

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
