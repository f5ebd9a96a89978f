import { createStackNavigator } from "@react-navigation/stack";
import { CreditsScreen } from "../screens/account/CreditsScreen";
import { DeleteAccountScreen } from "../screens/account/DeleteAccountScreen";
import { LegalScreen } from "../screens/account/LegalScreen";
import { NotificationSettingsScreen } from "../screens/account/NotificationSettingsScreen";
import { AiDraftScreen } from "../screens/aiDraft/AiDraftScreen";
import { AssistantScreen } from "../screens/assistant/AssistantScreen";
import { BookingFormScreen } from "../screens/bookingForm/BookingFormScreen";
import { BookingScreen } from "../screens/bookings/BookingScreen";
import { BookingsScreen } from "../screens/bookings/BookingsScreen";
import { CardPickerScreen } from "../screens/cardPicker/CardPickerScreen";
import { ChatScreen } from "../screens/chat/ChatScreen";
import { ChecklistScreen } from "../screens/checklist/ChecklistScreen";
import { DayItemScreen } from "../screens/dayItem/DayItemScreen";
import { NewDayItemScreen } from "../screens/dayItem/NewDayItemScreen";
import { DayPreviewScreen } from "../screens/dayPreview/DayPreviewScreen";
import { EurailScreen } from "../screens/eurail/EurailScreen";
import { BlockedUsersScreen } from "../screens/explore/BlockedUsersScreen";
import { PublicTripScreen } from "../screens/explore/PublicTripScreen";
import { PublishScreen } from "../screens/explore/PublishScreen";
import { ReportQueueScreen } from "../screens/explore/ReportQueueScreen";
import { GuidebookScreen } from "../screens/guidebook/GuidebookScreen";
import { AddFromGuideScreen } from "../screens/guides/AddFromGuideScreen";
import { ItineraryScreen } from "../screens/itinerary/ItineraryScreen";
import { PaywallScreen } from "../screens/paywall/PaywallScreen";
import { QuoteScreen } from "../screens/quote/QuoteScreen";
import { RouteResultScreen } from "../screens/routeResult/RouteResultScreen";
import { JoinTripScreen } from "../screens/share/JoinTripScreen";
import { ShareScreen } from "../screens/share/ShareScreen";
import { SignInScreen } from "../screens/signIn/SignInScreen";
import { StudioScreen } from "../screens/studio/StudioScreen";
import { NotSyncedScreen } from "../screens/sync/NotSyncedScreen";
import { TasteQuizScreen } from "../screens/tasteQuiz/TasteQuizScreen";
import { TemplateDetailScreen } from "../screens/templates/TemplateDetailScreen";
import { TemplatesScreen } from "../screens/templates/TemplatesScreen";
import { TripSettingsScreen } from "../screens/tripSettings/TripSettingsScreen";
import { TripSetupScreen } from "../screens/tripSetup/TripSetupScreen";
import { MainTabs } from "./MainTabs";
import { MotionAwareStack } from "./MotionAwareStack";
import { renderScreenLayout } from "./screenLayout";
import { promptOptions, stackOptions } from "./stackOptions";

export const RootStack = createStackNavigator({
  initialRouteName: "Main",
  screenLayout: renderScreenLayout,
  screenOptions: stackOptions,
  screens: {
    Main: MainTabs,
    CardPicker: CardPickerScreen,
    TasteQuiz: TasteQuizScreen,
    TripSetup: TripSetupScreen,
    RouteResult: RouteResultScreen,
    Templates: TemplatesScreen,
    TemplateDetail: { screen: TemplateDetailScreen, linking: "templates/:templateId" },
    Itinerary: { screen: ItineraryScreen, linking: "trips/:tripId/itinerary" },
    DayItem: DayItemScreen,
    NewDayItem: NewDayItemScreen,
    DayPreview: DayPreviewScreen,
    Studio: { screen: StudioScreen, linking: "trips/:tripId/studio" },
    TripSettings: TripSettingsScreen,
    Quote: { screen: QuoteScreen, linking: "trips/:tripId/quote" },
    Eurail: { screen: EurailScreen, linking: "trips/:tripId/eurail" },
    AddFromGuide: {
      screen: AddFromGuideScreen,
      linking: { path: "trips/:tripId/add-from-guide", parse: { dayOffset: Number } },
    },
    Guidebook: { screen: GuidebookScreen, linking: "trips/:tripId/guidebook" },
    AiDraft: { screen: AiDraftScreen, linking: "trips/:tripId/ai-draft" },
    Assistant: { screen: AssistantScreen, linking: "trips/:tripId/assistant" },
    Share: ShareScreen,
    Publish: PublishScreen,
    PublicTrip: { screen: PublicTripScreen, linking: "explore/:tripId" },
    BlockedUsers: BlockedUsersScreen,
    ReportQueue: ReportQueueScreen,
    Chat: { screen: ChatScreen, linking: "trips/:tripId/chat" },
    Bookings: { screen: BookingsScreen, linking: "trips/:tripId/bookings" },
    Booking: { screen: BookingScreen, linking: "trips/:tripId/bookings/:segmentId" },
    BookingForm: BookingFormScreen,
    Checklist: { screen: ChecklistScreen, linking: "trips/:tripId/checklist" },
    JoinTrip: { screen: JoinTripScreen, linking: "share/:token" },
    NotSynced: NotSyncedScreen,
    SignIn: { screen: SignInScreen, options: promptOptions, linking: "sign-in" },
    Paywall: { screen: PaywallScreen, options: promptOptions },
    NotificationSettings: NotificationSettingsScreen,
    DeleteAccount: DeleteAccountScreen,
    Credits: CreditsScreen,
    Legal: LegalScreen,
  },
}).with(MotionAwareStack);

type RootStackType = typeof RootStack;

declare module "@react-navigation/core" {
  interface RootNavigator extends RootStackType {}
}
