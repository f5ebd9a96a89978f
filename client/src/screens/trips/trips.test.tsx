import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import { RefreshControl } from "react-native";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildTrip, OWNER_ID } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { signInTestUser } from "../../../test/session";
import { serveTrips, startSyncWithTrips } from "../../../test/sync";
import { tokenAtom } from "../../state/session";
import { startSync } from "../../sync/session";
import { MyTripsScreen } from "./MyTripsScreen";
import { TripDetailScreen } from "./TripDetailScreen";

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));

async function renderTripDetail(fields) {
  await signInTestUser();
  await startSyncWithTrips([buildTrip(fields)]);
  renderScreen(TripDetailScreen, { params: { tripId: "trip-1" } });
  await screen.findByText("Paris");
}

async function renameTrip(title) {
  await pressButton("Trip options");
  await pressButton("Rename");
  fireEvent.changeText(screen.getByLabelText("Trip name"), title);
  await pressButton("Save");
}

describe("My Trips", () => {
  it("offers a guest to start a trip", async () => {
    const { onNavigate } = renderScreen(MyTripsScreen);

    await pressButton("Start a trip");

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "CardPicker" }));
  });

  it("does not claim that there are no trips while the first sync fails", async () => {
    await signInTestUser();
    fakeApi.refuse("GET /trips", refusals.serverError);
    await startSync(OWNER_ID, jest.fn());

    renderScreen(MyTripsScreen);

    expect(await screen.findByRole("button", { name: "Retry" })).toBeVisible();
    expect(screen.queryByText("No trips yet")).toBeNull();
  });

  it("lists coming trips before past ones", async () => {
    await signInTestUser();
    await startSyncWithTrips([
      buildTrip({ id: "old", title: "Old", startDate: "2020-05-09" }),
      buildTrip(),
    ]);

    renderScreen(MyTripsScreen);

    const texts = await screen.findAllByText(/^(Coming up|D-57|Past trips|Old)$/);
    expect(texts.map((text) => text.props.children)).toEqual([
      "Coming up",
      "D-57",
      "Past trips",
      "Old",
    ]);
  });

  it("keeps the trips readable after the session has ended", async () => {
    await signInTestUser();
    await startSyncWithTrips([buildTrip()]);
    getDefaultStore().set(tokenAtom, null);

    renderScreen(MyTripsScreen);

    expect(await screen.findByText("Our first Europe")).toBeVisible();
    expect(screen.getByText("Sign in to keep syncing")).toBeVisible();
  });
});

describe("Trip Detail", () => {
  it("reloads on pull-to-refresh", async () => {
    await renderTripDetail();
    serveTrips([buildTrip({ title: "Renamed", version: 2 })]);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), "refresh");

    expect(await screen.findByText("Renamed")).toBeVisible();
  });

  it("shows an offline rename at once, as waiting", async () => {
    await renderTripDetail();
    fakeApi.refuse("PUT /trips/trip-1", refusals.offline);
    act(() => onlineManager.setOnline(false));

    await renameTrip("  Honeymoon ");

    expect(await screen.findByText("1 edit waiting")).toBeVisible();
    expect(screen.getByText("Honeymoon")).toBeVisible();
  });

  it("refuses a blank name beside the field", async () => {
    await renderTripDetail();

    await renameTrip("   ");

    expect(await screen.findByText("Give the trip a name.")).toBeVisible();
  });

  it("counts the name's length in code points", async () => {
    await renderTripDetail();
    fakeApi.answer("PUT /trips/trip-1", {});

    await renameTrip("🚂".repeat(100));

    await waitFor(() => expect(fakeApi.listRequests("PUT /trips/trip-1")).toHaveLength(1));
  });

  it("offers a viewer only to duplicate or leave", async () => {
    await renderTripDetail({ role: "viewer" });

    await pressButton("Trip options");

    expect(screen.queryByText(/Rename|Dates and travellers|Delete trip/)).toBeNull();
    expect(screen.getByText("Leave trip")).toBeVisible();
  });
});
