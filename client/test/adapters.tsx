import { Pressable, View } from "react-native";
import { serverQuoteSource } from "../src/api/quotes";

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

export function createTestFileStore() {
  const uris = new Map();
  const listKeys = (path) => [...uris.keys()].filter((key) => key.startsWith(`${path.join("/")}/`));
  return {
    pickPhoto: jest.fn(async () => null),
    pickDocument: jest.fn(async () => null),
    openFile: jest.fn(),
    findFile: async (path) => uris.get(path.join("/")) ?? null,
    async saveFile(path) {
      uris.set(path.join("/"), `file:///${path.join("/")}`);
      return uris.get(path.join("/"));
    },
    listDirectory: async (path) => listKeys(path).map((key) => key.split("/")[path.length]),
    async deleteDirectory(path) {
      for (const key of listKeys(path)) uris.delete(key);
    },
  };
}

export function createTestNotifier(permission = "granted") {
  return {
    getPermission: jest.fn(async () => permission),
    requestPermission: jest.fn(async () => permission),
    openSettings: jest.fn(),
    replaceScheduled: jest.fn(async () => {}),
    subscribeToTaps: jest.fn(() => () => {}),
  };
}

function createTestTokenStore() {
  let signedOutTokens = [];
  return {
    read: jest.fn(async () => null),
    write: jest.fn(),
    clear: jest.fn(),
    readSignedOut: async () => signedOutTokens,
    async writeSignedOut(tokens) {
      signedOutTokens = tokens;
    },
  };
}

export function createTestAdapters() {
  return {
    apiUrl: "https://api.example.com",
    billing: createTestBilling(),
    fileSharer: { shareFile: jest.fn() },
    fileStore: createTestFileStore(),
    locator: {
      hasPermission: jest.fn(async () => false),
      requestPermission: jest.fn(async () => false),
      watchPosition: jest.fn(async () => () => {}),
    },
    MapView: TestMapView,
    network: { subscribe: () => () => {}, refresh: jest.fn() },
    quoteSource: serverQuoteSource,
    notifier: createTestNotifier(),
    shareText: jest.fn(),
    tokenStore: createTestTokenStore(),
  };
}
