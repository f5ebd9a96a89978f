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

export function createTestBilling() {
  return {
    products: jest.fn(async () => [
      { id: "duru.self.year", displayPrice: "₩29,000", price: 29_000 },
      { id: "duru.self.month", displayPrice: "₩4,900", price: 4_900 },
    ]),
    purchase: jest.fn(async () => ({ status: "cancelled" })),
    restore: jest.fn(async () => []),
    listUnfinished: jest.fn(async () => []),
    subscribe: () => () => {},
  };
}

export function createTestAdapters() {
  return {
    apiUrl: "https://api.example.com",
    billing: createTestBilling(),
    fileSharer: { shareFile: jest.fn() },
    MapView: TestMapView,
    network: { subscribe: () => () => {}, refresh: jest.fn() },
    shareText: jest.fn(),
    tokenStore: { read: jest.fn(async () => null), write: jest.fn(), clear: jest.fn() },
  };
}
