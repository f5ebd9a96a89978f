import { Pressable, View } from "react-native";

function TestMapView({ pins }) {
  return (
    <View testID="map">
      {pins.map((pin) => (
        <Pressable key={pin.id} accessibilityLabel={pin.accessibilityLabel} onPress={pin.onPress} />
      ))}
    </View>
  );
}

export function createTestAdapters() {
  return {
    apiUrl: "https://api.example.com",
    MapView: TestMapView,
    network: { subscribe: () => () => {}, refresh: jest.fn() },
    tokenStore: { read: jest.fn(async () => null), write: jest.fn(), clear: jest.fn() },
  };
}
