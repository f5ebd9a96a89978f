import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeApi } from "../../../test/fakeApi";
import { buildDayItem, buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { startSyncWithTrips } from "../../../test/sync";
import { flushEdits, updateDayItem } from "../../sync";
import { NotSyncedScreen } from "./NotSyncedScreen";

const ITEM_ROUTE = "PUT /trips/trip-1/day-items/item-1";

async function openRefusedNoteEdit(code, currentItem = buildDayItem()) {
  await startSyncWithTrips([buildTrip({ dayItems: [currentItem] })]);
  fakeApi.refuse(ITEM_ROUTE, { status: 409, body: { code, message: "Refused." } });
  await updateDayItem("trip-1", buildDayItem(), { note: "Terrace table" });
  await flushEdits();
  renderScreen(NotSyncedScreen);
}

it("lists a refused edit with its text and cause", async () => {
  await openRefusedNoteEdit("item_deleted");

  expect(await screen.findByText("Terrace table")).toBeVisible();
  expect(screen.getByText("This plan was deleted in the meantime.")).toBeVisible();
});

it("brings back an item that a companion deleted", async () => {
  await openRefusedNoteEdit("item_deleted");
  fakeApi.answer(ITEM_ROUTE, {});

  fireEvent.press(await screen.findByRole("button", { name: "Bring it back" }));

  await waitFor(() => expect(fakeApi.listRequests(ITEM_ROUTE)).toHaveLength(2));
  const { note, baseSnapshot } = fakeApi.listRequests(ITEM_ROUTE)[1].body;
  expect([note, baseSnapshot]).toEqual(["Terrace table", {}]);
  await screen.findByText("Every edit is saved.");
});

it("asks before discarding an edit", async () => {
  await openRefusedNoteEdit("item_deleted");

  fireEvent.press(await screen.findByRole("button", { name: "Discard" }));

  expect(await screen.findByText("Discard this edit?")).toBeVisible();
});

it("replaces a companion's note only after showing it", async () => {
  await openRefusedNoteEdit("note_changed", buildDayItem({ note: "Window seat" }));
  fakeApi.answer(ITEM_ROUTE, {});

  fireEvent.press(await screen.findByRole("button", { name: "Use my note" }));
  await screen.findByText("Window seat");
  fireEvent.press(screen.getAllByRole("button", { name: "Use my note" }).at(-1));

  await screen.findByText("Every edit is saved.");
  const { note, baseSnapshot } = fakeApi.listRequests(ITEM_ROUTE)[1].body;
  expect([note, baseSnapshot.note]).toEqual(["Terrace table", "Window seat"]);
});
