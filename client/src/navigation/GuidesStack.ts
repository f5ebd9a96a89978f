import { createStackNavigator } from "@react-navigation/stack";
import { CityGuideScreen } from "../screens/guides/CityGuideScreen";
import { CountryGuidesScreen } from "../screens/guides/CountryGuidesScreen";
import { GuidesScreen } from "../screens/guides/GuidesScreen";
import { MotionAwareStack } from "./MotionAwareStack";
import { renderScreenLayout } from "./screenLayout";
import { stackOptions } from "./stackOptions";

export const GuidesStack = createStackNavigator({
  initialRouteName: "GuideList",
  screenLayout: renderScreenLayout,
  screenOptions: stackOptions,
  screens: {
    GuideList: { screen: GuidesScreen, linking: "guides" },
    CountryGuides: CountryGuidesScreen,
    CityGuide: { screen: CityGuideScreen, linking: "guides/:cityId" },
  },
}).with(MotionAwareStack);
