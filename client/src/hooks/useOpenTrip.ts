import { useNavigation } from "@react-navigation/native";

/** Closes the screens above the tabs and shows Trip Detail, or without `tripId`, My Trips. */
export function useOpenTrip(): (tripId?: string, commentId?: string) => void {
  const navigation = useNavigation();
  return (tripId, commentId) => {
    const params = tripId
      ? ({
          screen: "TripDetail",
          params: { tripId, commentId },
          initial: false,
          pop: true,
        } as const)
      : ({ screen: "MyTrips", pop: true } as const);
    navigation.navigate("Main", { screen: "Trips", params }, { pop: true });
  };
}
