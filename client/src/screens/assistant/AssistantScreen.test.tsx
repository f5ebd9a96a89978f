import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { buildEntitlement, signInTestUser } from "../../../test/session";
import { startSyncWithTrips } from "../../../test/sync";
import { queryClient } from "../../api/queryClient";
import { AssistantScreen } from "./AssistantScreen";

const trip = buildTrip();
const reply = { text: "No visa is needed.", places: [], proposals: [], screens: [] };
const exchange = { id: "call-1", status: "ready", text: "Visa?", reply };

async function openChat(exchanges, { hasPack = true } = {}) {
  await signInTestUser({ entitlements: hasPack ? [buildEntitlement({ pack: "aiSelf" })] : [] });
  await startSyncWithTrips([trip]);
  fakeApi.answer(`GET /trips/${trip.id}/assistant-chat`, { exchanges, nextCursor: null });
  renderScreen(AssistantScreen, { params: { tripId: trip.id } });
  await screen.findByText(exchanges[0]?.text ?? "How can I help?");
}

function typeQuestion(text) {
  fireEvent.changeText(screen.getByLabelText("Ask about this trip"), text);
}

async function pressSend(expectedRequestCount) {
  const button = screen.getByRole("button", { name: "Send" });
  fireEvent.press(button);
  await waitFor(() =>
    expect(fakeApi.listRequests("POST /chat")).toHaveLength(expectedRequestCount),
  );
  await waitFor(() => expect(button).toBeEnabled());
}

it("disables send while offline", async () => {
  await openChat([]);
  typeQuestion("Visa?");

  act(() => onlineManager.setOnline(false));

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("repeats a send that timed out with the same text and id", async () => {
  await openChat([]);
  fakeApi.refuse("POST /chat", refusals.timeout);
  typeQuestion("Visa?");

  await pressSend(1);
  await pressSend(2);

  const [first, second] = fakeApi.listRequests("POST /chat");
  expect(second.body).toEqual(first.body);
});

it("shows the stored conversation after a start without a connection", async () => {
  await openChat([exchange]);
  screen.unmount();
  queryClient.clear();
  fakeApi.refuse(`GET /trips/${trip.id}/assistant-chat`, refusals.offline);

  renderScreen(AssistantScreen, { params: { tripId: trip.id } });

  expect(await screen.findByText(reply.text)).toBeOnTheScreen();
});

it("keeps a typed question after leaving the screen", async () => {
  await openChat([]);
  typeQuestion("Which pass?");
  screen.unmount();

  await openChat([]);

  expect(screen.getByDisplayValue("Which pass?")).toBeOnTheScreen();
});

it("shows the conversation without a composer after the pack ends", async () => {
  await openChat([exchange], { hasPack: false });

  expect(screen.getByText(reply.text)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Send" })).toBeNull();
});

it("does not apply a proposal that was made for another route", async () => {
  const before = { days: 10, stops: trip.stops.slice(0, 2) };
  const after = { days: 10, stops: trip.stops.slice(0, 1) };
  const proposals = [{ kind: "route", title: "Remove Interlaken", before, after }];

  await openChat([{ ...exchange, reply: { ...reply, proposals } }]);

  expect(screen.getByText(/The trip has changed since/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Apply" })).toBeNull();
});
