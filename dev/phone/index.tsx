import { App } from "@duru/client/src/App";
import type { Adapters } from "@duru/client/src/adapters";
import { createNativeAdapters } from "@duru/client/src/adapters/native";
import { createFakeBilling } from "@duru/dev-fakes/billing";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

// The dev server runs on the machine that serves the bundle.
const bundlerHost = Constants.expoConfig?.hostUri?.split(":")[0];
const apiUrl: string = Constants.expoConfig?.extra?.apiUrl ?? `http://${bundlerHost}:8000`;

const adapters: Adapters = {
  ...createNativeAdapters(apiUrl),
  billing: createFakeBilling(() => process.env.EXPO_PUBLIC_FAKE_STORE),
};

registerRootComponent(() => <App adapters={adapters} />);
