import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestFileStore } from "../../../test/adapters";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildTrip, OWNER_ID } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { buildEntitlement, signInTestUser } from "../../../test/session";
import { startSyncWithTrips } from "../../../test/sync";
import { getCollectionPath } from "../../api/files";
import { listSavedCopies, saveCopy } from "../../api/guidebooks";
import { useGuidebookCleanup } from "../../hooks/useGuidebook";
import { dispatchSocketEvent } from "../../sync/socket";
import { GuidebookScreen } from "./GuidebookScreen";

const trip = buildTrip({ version: 5 });
const PATH = `/trips/${trip.id}/guidebooks`;
const file = {
  id: "file-2",
  name: "Europe.pdf",
  tripVersion: 5,
  renderedAt: "2027-01-10T03:00:00Z",
  pageCount: 20,
  sizeBytes: 240_000,
};
const earlierFile = { ...file, id: "file-1", tripVersion: 4 };

let fileStore = createTestFileStore();

beforeEach(async () => {
  fileStore = createTestFileStore();
  await signInTestUser({ entitlements: [buildEntitlement()] });
  await startSyncWithTrips([trip]);
  for (const { id } of [file, earlierFile]) fakeApi.answer(`GET ${PATH}/${id}`, new ArrayBuffer(4));
});

afterEach(() => act(() => onlineManager.setOnline(true)));

function serveGuidebook(fields) {
  const guidebooks = fields ? [{ language: "en", status: "ready", file: null, ...fields }] : [];
  fakeApi.answer(`GET ${PATH}`, { guidebooks });
}

function openGuidebook() {
  renderScreen(GuidebookScreen, { params: { tripId: trip.id }, adapters: { fileStore } });
}

function storeCopy(savedFile, tripId = trip.id) {
  fakeApi.answer(`GET /trips/${tripId}/guidebooks/${savedFile.id}`, new ArrayBuffer(4));
  return saveCopy(fileStore, OWNER_ID, { tripId, language: "en", file: savedFile });
}

function listSavedFileIds() {
  return fileStore.listDirectory(getCollectionPath("guidebooks"));
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name, disabled: false }));
}

async function expectOpenedFile({ id }) {
  await waitFor(() => expect(fileStore.openFile.mock.calls[0]?.[0]).toContain(id));
}

it("offers the Self Pack to a user without one", async () => {
  await signInTestUser();
  serveGuidebook(null);
  openGuidebook();

  expect(await screen.findByRole("button", { name: "Unlock with the Self Pack" })).toBeEnabled();
});

it("requests the guidebook in the chosen language", async () => {
  serveGuidebook(null);
  fakeApi.answer(`POST ${PATH}`, { language: "ko", status: "pending", file: null });
  openGuidebook();

  fireEvent.press(await screen.findByRole("radio", { name: "한국어" }));
  await pressButton("Make my guidebook");

  await waitFor(() =>
    expect(fakeApi.listRequests(`POST ${PATH}`)).toMatchObject([{ query: { language: "ko" } }]),
  );
});

it("saves the file on the phone when the render ends", async () => {
  serveGuidebook({ status: "pending" });
  openGuidebook();
  await screen.findByText("Making your guidebook");

  serveGuidebook({ file });
  act(() => dispatchSocketEvent("guidebookChanged", { tripId: trip.id }));

  expect(await screen.findByText("Saved on this phone")).toBeOnTheScreen();
});

it("offers Retry after a failed render", async () => {
  serveGuidebook({ status: "failed" });
  openGuidebook();

  expect(await screen.findByRole("button", { name: "Try again" })).toBeEnabled();
});

it("opens an outdated file after the pack has ended", async () => {
  await signInTestUser();
  serveGuidebook({ file: earlierFile });
  openGuidebook();
  await screen.findByText("Your trip has changed");

  await pressButton("Open");

  await expectOpenedFile(earlierFile);
});

it("shows the other language's file when the app's language has none", async () => {
  serveGuidebook({ language: "ko", file });
  openGuidebook();
  await screen.findByText("Saved on this phone");

  expect(screen.getByRole("radio", { name: "한국어" })).toBeChecked();
});

it("opens the saved copy offline", async () => {
  await storeCopy(file);
  fakeApi.refuse(`GET ${PATH}`, refusals.offline);
  fakeApi.refuse(`GET ${PATH}/${file.id}`, refusals.offline);
  onlineManager.setOnline(false);
  openGuidebook();

  await pressButton("Open or share");

  await expectOpenedFile(file);
});

it("replaces the earlier copy with the new file", async () => {
  await storeCopy(earlierFile);
  serveGuidebook({ file });
  openGuidebook();

  await waitFor(async () => expect(await listSavedFileIds()).toEqual([file.id]));
});

it("keeps the earlier copy when the new file fails to download", async () => {
  await storeCopy(earlierFile);
  serveGuidebook({ file });
  fakeApi.refuse(`GET ${PATH}/${file.id}`, refusals.timeout);
  openGuidebook();
  await screen.findByText("Not saved on this phone");

  await pressButton("Open");

  await expectOpenedFile(earlierFile);
});

it("deletes only the copy of a trip that is gone", async () => {
  await storeCopy(file);
  await storeCopy(earlierFile, "deleted-trip");
  function Cleanup() {
    useGuidebookCleanup();
    return null;
  }

  renderScreen(Cleanup, { adapters: { fileStore } });

  await waitFor(async () => expect(await listSavedFileIds()).toEqual([file.id]));
  expect(await listSavedCopies(OWNER_ID)).toHaveLength(1);
});
