import NetInfo from "@react-native-community/netinfo";
import type { Network } from "../network";

export function createNativeNetwork(apiUrl: string): Network {
  // By default, NetInfo asks Google whether the internet is reachable.
  NetInfo.configure({
    useNativeReachability: false,
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribe: (listener) =>
      // Null means not yet known, which counts as online.
      NetInfo.addEventListener((state) => listener(state.isInternetReachable !== false)),
    refresh: () => void NetInfo.refresh(),
  };
}
