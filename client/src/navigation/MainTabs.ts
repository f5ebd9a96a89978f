import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BookOpen from "lucide-react-native/icons/book-open";
import Compass from "lucide-react-native/icons/compass";
import House from "lucide-react-native/icons/house";
import Luggage from "lucide-react-native/icons/luggage";
import UserRound from "lucide-react-native/icons/user-round";
import { UnreadBadge } from "../components/UnreadBadge";
import { AccountScreen } from "../screens/account/AccountScreen";
import { ExploreScreen } from "../screens/explore/ExploreScreen";
import { StartScreen } from "../screens/start/StartScreen";
import { colors } from "../ui";
import { GuidesStack } from "./GuidesStack";
import { renderScreenLayout } from "./screenLayout";
import { TripsStack } from "./TripsStack";
import { createTabOptions } from "./tabOptions";

export const MainTabs = createBottomTabNavigator({
  screenLayout: renderScreenLayout,
  screenOptions: {
    headerShown: false,
    tabBarLabelPosition: "below-icon",
    tabBarIconStyle: { height: 26 },
    tabBarStyle: { borderTopColor: colors.divider },
  },
  screens: {
    Start: { screen: StartScreen, options: createTabOptions("start", House), linking: "" },
    Explore: {
      screen: ExploreScreen,
      options: createTabOptions("explore", Compass),
      linking: "explore",
    },
    Guides: {
      screen: GuidesStack,
      options: createTabOptions("guides", BookOpen),
      linking: { initialRouteName: "GuideList" },
    },
    Trips: {
      screen: TripsStack,
      options: createTabOptions("trips", Luggage, UnreadBadge),
      linking: { initialRouteName: "MyTrips" },
    },
    Account: {
      screen: AccountScreen,
      options: createTabOptions("account", UserRound),
      linking: "account",
    },
  },
});
