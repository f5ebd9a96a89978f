import { createStackNavigator } from "@react-navigation/stack";
import { PlannerInboxScreen } from "../screens/chat/PlannerInboxScreen";
import { InboxScreen } from "../screens/inbox/InboxScreen";
import { OnTripScreen } from "../screens/onTrip/OnTripScreen";
import { MyTripsScreen } from "../screens/trips/MyTripsScreen";
import { TripDetailScreen } from "../screens/trips/TripDetailScreen";
import { MotionAwareStack } from "./MotionAwareStack";
import { renderScreenLayout } from "./screenLayout";
import { stackOptions } from "./stackOptions";

export const TripsStack = createStackNavigator({
  initialRouteName: "MyTrips",
  screenLayout: renderScreenLayout,
  screenOptions: stackOptions,
  screens: {
    MyTrips: { screen: MyTripsScreen, linking: "trips" },
    Inbox: { screen: InboxScreen, linking: "inbox" },
    PlannerInbox: { screen: PlannerInboxScreen, linking: "consultations" },
    TripDetail: { screen: TripDetailScreen, linking: "trips/:tripId" },
    OnTrip: { screen: OnTripScreen, linking: "trips/:tripId/today" },
  },
}).with(MotionAwareStack);
