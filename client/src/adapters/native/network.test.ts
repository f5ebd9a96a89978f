import NetInfo from "@react-native-community/netinfo";
import { createNativeNetwork } from "./network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

it("checks reachability against the app's own server", () => {
  createNativeNetwork("https://api.example.com");

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://api.example.com/health" }),
  );
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])("reports isInternetReachable %s as online %s", (isInternetReachable, expected) => {
  const listener = jest.fn();
  createNativeNetwork("https://api.example.com").subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isInternetReachable });

  expect(listener).toHaveBeenCalledWith(expected);
});
