import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { fakeApi } from "../../../test/fakeApi";
import { buildDayItem, buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { buildEntitlement, signInTestUser } from "../../../test/session";
import { startSyncWithTrips } from "../../../test/sync";
import { listDraftedItems, listItemsToAdd, listItemsToRemove } from "../../utils/draftItems";
import { AiDraftScreen } from "./AiDraftScreen";

const trip = buildTrip();
const louvre = { id: "paris.louvre", name: "Louvre Museum", kind: "gallery", theme: "sight" };
const item = {
  ...{ id: "drafted-1", source: "drafted", order: 1, startTime: "10:00", note: "", meal: null },
  ...{ place: louvre, ownPlace: null, visitMinutes: 180, travelMinutes: 0 },
};
const day = { stopId: "stop-paris", dayOffset: 0, cityId: "paris", date: trip.startDate };
const days = [{ ...day, items: [item] }];
const draft = { id: "draft-1", status: "ready", pace: "balanced", interests: [], days };

async function openDraft({ latest = null, hasPack = true, shownTrip = trip } = {}) {
  await signInTestUser({ entitlements: hasPack ? [buildEntitlement({ pack: "aiSelf" })] : [] });
  await startSyncWithTrips([shownTrip]);
  fakeApi.answer(`GET /trips/${trip.id}/itinerary-draft`, { draft: latest });
  fakeApi.answer("POST /ai/itinerary", { ...draft, status: "pending", days: [] });
  return renderScreen(AiDraftScreen, { params: { tripId: trip.id } });
}

it("opens the Paywall without the AI Self Pack", async () => {
  const { onNavigate } = await openDraft({ hasPack: false });

  fireEvent.press(await screen.findByRole("button", { name: "Unlock with the AI Self Pack" }));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "Paywall" }));
});

it("disables drafting while offline", async () => {
  await openDraft();
  const button = await screen.findByRole("button", { name: "Draft my days" });

  act(() => onlineManager.setOnline(false));

  expect(button).toBeDisabled();
});

it("offers Retry after a failed draft", async () => {
  await openDraft();
  fakeApi.answer("GET /ai/itinerary/draft-1", { ...draft, status: "failed", days: [] });

  fireEvent.press(await screen.findByRole("button", { name: "Draft my days" }));

  expect(await screen.findByRole("button", { name: "Retry" })).toBeOnTheScreen();
});

it("does not apply a draft after the trip's dates moved", async () => {
  await openDraft({ latest: draft, shownTrip: buildTrip({ startDate: "2090-05-01" }) });

  expect(await screen.findByText("The trip has changed")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: /^Add/ })).toBeNull();
});

it("does not add a place that was added after drafting", () => {
  const dayItems = [buildDayItem({ placeId: louvre.id })];

  expect(listItemsToAdd(buildTrip({ dayItems }), days)).toEqual([]);
});

it("keeps an edited item on undo", () => {
  const dayItems = listDraftedItems(days).map((added) => ({ ...added, note: "Pyramid entrance" }));

  expect(listItemsToRemove(buildTrip({ dayItems }), days)).toEqual([]);
});
