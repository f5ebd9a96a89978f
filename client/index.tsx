import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { App } from "./src/App";
import { createNativeAdapters } from "./src/adapters/native";

const adapters = createNativeAdapters(Constants.expoConfig?.extra?.apiUrl);

registerRootComponent(() => <App adapters={adapters} />);
