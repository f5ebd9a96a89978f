import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeApi } from "../../../test/fakeApi";
import { buildDayItem, buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { startSyncWithTrips } from "../../../test/sync";
import { flushEdits, updateDayItem } from "../../sync";
import { NotSyncedScreen } from "./NotSyncedScreen";

const ITEM_ROUTE = "PUT /trips/trip-1/day-items/item-1";

beforeEach(async () => {
  await startSyncWithTrips([buildTrip()]);
  fakeApi.refuse(ITEM_ROUTE, { status: 409, body: { code: "item_deleted", message: "Deleted." } });
  await updateDayItem("trip-1", buildDayItem(), { note: "Terrace table" });
  await flushEdits();
  renderScreen(NotSyncedScreen);
});

it("lists a refused edit with its text and cause", async () => {
  expect(await screen.findByText("Terrace table")).toBeVisible();
  expect(screen.getByText("This plan was deleted in the meantime.")).toBeVisible();
});

it("brings back an item that a companion deleted", async () => {
  fakeApi.answer(ITEM_ROUTE, {});

  fireEvent.press(await screen.findByRole("button", { name: "Bring it back" }));

  await waitFor(() => expect(fakeApi.listRequests(ITEM_ROUTE)).toHaveLength(2));
  const { note, baseSnapshot } = fakeApi.listRequests(ITEM_ROUTE)[1].body;
  expect([note, baseSnapshot]).toEqual(["Terrace table", {}]);
  await screen.findByText("Every edit is saved.");
});

it("asks before discarding an edit", async () => {
  fireEvent.press(await screen.findByRole("button", { name: "Discard" }));

  expect(await screen.findByText("Discard this edit?")).toBeVisible();
});
