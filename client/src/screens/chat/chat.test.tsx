import AsyncStorage from "@react-native-async-storage/async-storage";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import { createTestFileStore } from "../../../test/adapters";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildTrip, OWNER_ID } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { signInTestUser } from "../../../test/session";
import { startSyncWithTrips } from "../../../test/sync";
import { MAX_UPLOAD_BYTES } from "../../api/files";
import { queryClient } from "../../api/queryClient";
import { deleteChatStorage, unsentTextsAtom } from "../../state/chat";
import { deleteAccountStorage, tripsAtom } from "../../sync";
import { dispatchSocketEvent } from "../../sync/socket";
import { ChatScreen } from "./ChatScreen";

const LIST_ROUTE = "GET /trips/trip-1/messages";
const SEND_ROUTE = "POST /trips/trip-1/messages";
const READ_ROUTE = "POST /trips/trip-1/messages/read";
const PLANNER = { userId: "planner-1", displayName: "Jiwoo", role: "planner" };

function buildMessage(sequence, text, fields = {}) {
  return {
    ...{ id: `message-${sequence}`, tripId: "trip-1", sequence, text },
    ...{ senderId: PLANNER.userId, senderName: "Jiwoo", role: "planner" },
    ...{ attachment: null, attachmentUrl: null, thumbnailUrl: null },
    sentAt: "2027-01-10T03:00:00Z",
    ...fields,
  };
}

function buildOwnMessage({ id, text }) {
  return buildMessage(9, text, { id, senderId: OWNER_ID, role: "user" });
}

function serveMessages(messages, unreadCount = 0) {
  fakeApi.answer(LIST_ROUTE, { messages, unreadCount, nextCursor: null });
}

async function openChat(adapters = {}) {
  await signInTestUser();
  const members = [...buildTrip().members, PLANNER];
  await startSyncWithTrips([buildTrip({ kind: "consultation", members })]);
  serveMessages([buildMessage(1, "Hello")]);
  renderScreen(ChatScreen, { params: { tripId: "trip-1" }, adapters });
  await screen.findByText("Hello");
}

function sendText(text) {
  fireEvent.changeText(screen.getByLabelText("Message"), text);
  fireEvent.press(screen.getByRole("button", { name: "Send" }));
}

beforeEach(() => deleteChatStorage(OWNER_ID));
afterEach(() => act(() => onlineManager.setOnline(true)));

it("says so when no planner is available", async () => {
  await signInTestUser();
  await startSyncWithTrips([buildTrip()]);
  const body = { code: "no_planner_available", message: "None." };
  fakeApi.refuse("POST /trips/trip-1/planner", { status: 409, body });
  renderScreen(ChatScreen, { params: { tripId: "trip-1" } });

  fireEvent.press(await screen.findByRole("button", { name: "Ask for a planner" }));

  expect(await screen.findByText(/No planner is available right now/)).toBeOnTheScreen();
});

it("retries a failed message under the same id", async () => {
  await openChat();
  fakeApi.refuse(SEND_ROUTE, refusals.timeout);
  sendText("Which pass?");
  const retryButton = await screen.findByRole("button", { name: "Retry" });
  fakeApi.answer(SEND_ROUTE, ({ body }) => buildOwnMessage(body));

  fireEvent.press(retryButton);

  await waitFor(() => expect(screen.queryByText(/Not sent|Sending/)).toBeNull());
  const [first, second] = fakeApi.listRequests(SEND_ROUTE);
  expect(second.body).toEqual(first.body);
  expect(screen.getAllByText("Which pass?")).toHaveLength(1);
});

it("shows a message once when only its response was lost", async () => {
  await openChat();
  fakeApi.refuse(SEND_ROUTE, refusals.timeout);
  sendText("Which pass?");
  await screen.findByText("Not sent");

  const message = buildOwnMessage(fakeApi.listRequests(SEND_ROUTE)[0].body);
  act(() => dispatchSocketEvent("chatMessage", message));

  await waitFor(() => expect(screen.queryByText("Not sent")).toBeNull());
  expect(screen.getAllByText("Which pass?")).toHaveLength(1);
});

it("offers to retry a text that a restart interrupted", async () => {
  const unsentText = { id: "unsent-1", userId: OWNER_ID, tripId: "trip-1", text: "Which pass?" };
  await getDefaultStore().set(unsentTextsAtom, [unsentText]);

  await openChat();

  expect(screen.getByRole("button", { name: "Retry" })).toBeEnabled();
});

it("fetches the messages that it missed when the socket reconnects", async () => {
  await openChat();
  serveMessages([buildMessage(2, "Missed"), buildMessage(1, "Hello")]);

  act(() => dispatchSocketEvent("connect", undefined));

  expect(await screen.findByText("Missed")).toBeOnTheScreen();
});

it("marks a message read when it arrives on the open screen", async () => {
  await openChat();

  act(() => dispatchSocketEvent("chatMessage", buildMessage(2, "Good news")));

  await waitFor(() => expect(fakeApi.listRequests(READ_ROUTE)[0]?.body).toEqual({ sequence: 2 }));
});

it("disables send and keeps the text while offline", async () => {
  await openChat();
  fireEvent.changeText(screen.getByLabelText("Message"), "Which pass?");

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
  expect(screen.getByDisplayValue("Which pass?")).toBeOnTheScreen();
});

it("shows the stored messages after a start without a connection", async () => {
  await openChat();
  screen.unmount();
  queryClient.clear();
  fakeApi.refuse(LIST_ROUTE, refusals.offline);

  renderScreen(ChatScreen, { params: { tripId: "trip-1" } });

  expect(await screen.findByText("Hello")).toBeOnTheScreen();
});

it("says so when the shown messages may be out of date", async () => {
  await openChat();
  fakeApi.refuse(LIST_ROUTE, refusals.timeout);

  act(() => dispatchSocketEvent("connect", undefined));

  expect(await screen.findByText("Couldn’t check for new messages")).toBeOnTheScreen();
});

it.each([
  ["the account signs out", () => deleteAccountStorage(OWNER_ID)],
  ["the trip is gone", () => startSyncWithTrips([])],
])("erases the stored messages when %s", async (_event, causeErasure) => {
  const listChatKeys = async () =>
    (await AsyncStorage.getAllKeys()).filter((key) => key.endsWith("plannerChat"));
  await openChat();
  await waitFor(async () => expect(await listChatKeys()).toHaveLength(1));
  screen.unmount();
  fakeApi.refuse("GET /trips/trip-1", { status: 404, body: { code: "trip_not_found" } });

  await causeErasure();

  expect(await listChatKeys()).toEqual([]);
});

it("refuses an oversized file without uploading it", async () => {
  const fileStore = createTestFileStore();
  fileStore.pickDocument.mockResolvedValue({ name: "film.pdf", sizeBytes: MAX_UPLOAD_BYTES + 1 });
  await openChat({ fileStore });

  fireEvent.press(screen.getByRole("button", { name: "Send a photo or file" }));
  fireEvent.press(await screen.findByRole("button", { name: /^File,/ }));

  expect(await screen.findByText("Files can be up to 20 MB.")).toBeOnTheScreen();
  expect(fakeApi.listRequests(SEND_ROUTE)).toEqual([]);
});

it("keeps a planner's assigned trips out of their own trips", async () => {
  await startSyncWithTrips([buildTrip({ role: "planner" })]);

  expect(getDefaultStore().get(tripsAtom)).toEqual([]);
});
