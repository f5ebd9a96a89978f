import { useNavigation } from "@react-navigation/native";

/** Closes the screens above the tabs and shows a city's guide in the Guides tab. */
export function useOpenGuide(): (cityId: string) => void {
  const navigation = useNavigation();
  return (cityId) => {
    const params = { screen: "CityGuide", params: { cityId }, initial: false } as const;
    navigation.navigate("Main", { screen: "Guides", params }, { pop: true });
  };
}
