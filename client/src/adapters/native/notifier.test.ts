import * as Notifications from "expo-notifications";
import { createNativeNotifier } from "./notifier";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

it.each([
  [{ granted: true, canAskAgain: true }, "granted"],
  [{ granted: false, canAskAgain: true }, "undetermined"],
  [{ granted: false, canAskAgain: false }, "denied"],
])("reports %j as %s", async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);

  expect(await createNativeNotifier().getPermission()).toBe(expected);
});

it("leaves only the last of two simultaneous replacements", async () => {
  let titles = [];
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => {
    titles = [];
  });
  Notifications.scheduleNotificationAsync.mockImplementation(async ({ content }) => {
    titles.push(content.title);
  });
  const notifier = createNativeNotifier();

  await Promise.all(
    ["old", "new"].map((title) => notifier.replaceScheduled([{ title }], "Alerts")),
  );

  expect(titles).toEqual(["new"]);
});

it("reports the tap that launched the app", () => {
  const data = { tripId: "trip-1", segmentId: "segment-1" };
  Notifications.getLastNotificationResponse.mockReturnValue({
    notification: { request: { content: { data } } },
  });
  const listener = jest.fn();

  createNativeNotifier().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith(data);
});
