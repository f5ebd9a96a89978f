import "react-native-gesture-handler/jestSetup";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, configure } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import { queryClient } from "../src/api/queryClient";
import { i18next } from "../src/i18n";
import { restorePersistedAtoms } from "../src/state/persistedAtom";
import { tokenAtom } from "../src/state/session";
import { stopSync } from "../src/sync/session";
import { fakeApi } from "./fakeApi";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));
jest.mock("react-native-reanimated", () => ({
  ...require("react-native-reanimated/mock"),
  useAnimatedRef: () => require("react").useRef(null),
  useReducedMotion: () => false,
}));
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@gorhom/bottom-sheet", () => ({
  __esModule: true,
  ...require("@gorhom/bottom-sheet/mock"),
}));
// It needs parts of reanimated that reanimated's mock lacks. Playwright covers dragging.
jest.mock("react-native-sortables", () => {
  const { createElement, Fragment } = require("react");
  const Grid = ({ data, keyExtractor = (item) => item.id, renderItem }) =>
    data.map((item, index) =>
      createElement(Fragment, { key: keyExtractor(item) }, renderItem({ item, index })),
    );
  return { __esModule: true, default: { Grid, Handle: require("react-native").View } };
});
// jest-expo mocks only the iOS functions of this module.
jest.mock("expo-haptics");
jest.mock("expo-crypto", () => ({ randomUUID: () => require("node:crypto").randomUUID() }));
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const screen = { x: 0, y: 0, width: 390, height: 844 };
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: () => screen,
    measureFirstChildLayout: () => screen,
    measureItemLayout: () => ({ ...screen, height: 80 }),
  };
});

configure({ asyncUtilTimeout: 10_000 });

// A garbage-collection timer would keep jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Number.POSITIVE_INFINITY },
  mutations: { ...mutations, gcTime: Number.POSITIVE_INFINITY },
});

beforeEach(async () => {
  fakeApi.reset();
  queryClient.clear();
  onlineManager.setOnline(true);
  await AsyncStorage.clear();
  await restorePersistedAtoms();
  getDefaultStore().set(tokenAtom, null);
  await i18next.changeLanguage("en");
});

// A retry timer would outlive its test.
afterEach(() => act(stopSync));
