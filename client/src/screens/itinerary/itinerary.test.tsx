import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, userEvent, waitFor } from "@testing-library/react-native";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildBookedSegment, buildMayTrip, buildPlaceItem } from "../../../test/fixtures/itinerary";
import { buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { serveTrips, startSyncWithTrips } from "../../../test/sync";
import { getCurrentTrip, refreshTrip, updateDayItem } from "../../sync";
import { DayItemScreen } from "../dayItem/DayItemScreen";
import { OnTripScreen } from "../onTrip/OnTripScreen";
import { DayWarnings } from "./DayWarnings";
import { ItineraryScreen } from "./ItineraryScreen";

// It renders once for each render of the day's view.
jest.mock("./DayWarnings", () => ({ DayWarnings: jest.fn(() => null) }));

const LOUVRE = buildPlaceItem("Louvre", 1);
const TOWER = buildPlaceItem("Tower", 2, { startTime: "18:00" });
const TUESDAY_ITEM = buildPlaceItem("Orsay", 1, { dayOffset: 2 });
const TRIP = buildMayTrip({ dayItems: [LOUVRE, TOWER, TUESDAY_ITEM] });

async function openScreen(Screen, trip, params = {}) {
  await startSyncWithTrips([trip]);
  return renderScreen(Screen, { params: { tripId: trip.id, ...params } });
}

function setClock(instant) {
  jest.useFakeTimers({ now: new Date(instant), advanceTimers: true });
}

async function receiveTrip(trip) {
  serveTrips([{ ...JSON.parse(JSON.stringify(trip)), version: 2 }]);
  await act(() => refreshTrip(trip.id));
}

function goOffline() {
  for (const { id } of TRIP.dayItems) {
    fakeApi.refuse(`PUT /trips/${TRIP.id}/day-items/${id}`, refusals.offline);
  }
  act(() => onlineManager.setOnline(false));
}

const listItemIds = () => getCurrentTrip(TRIP.id).dayItems.map(({ id }) => id);

afterEach(() => jest.useRealTimers());

describe("Itinerary", () => {
  async function openMonday(trip = TRIP) {
    await openScreen(ItineraryScreen, trip, { date: "2027-05-10" });
    await screen.findByText("Day 2 · Paris");
  }

  it("opens on today during the trip", async () => {
    setClock("2027-05-15T10:00+02:00");

    await openScreen(ItineraryScreen, TRIP);

    expect(await screen.findByText("Day 7 · Rome")).toBeOnTheScreen();
  });

  it("jumps to the first day of a city on a long trip", async () => {
    await openMonday(buildMayTrip({ days: 20 }));

    fireEvent.press(screen.getByRole("button", { name: "Jump to a city" }));
    fireEvent.press(await screen.findByRole("button", { name: /^Rome, / }));

    expect(await screen.findByText("Day 6 · Interlaken → Rome")).toBeOnTheScreen();
  });

  it("does not render a day again when an item of another day changes", async () => {
    await openMonday();
    DayWarnings.mockClear();

    await receiveTrip(
      buildMayTrip({ dayItems: [LOUVRE, TOWER, { ...TUESDAY_ITEM, note: "New" }] }),
    );

    expect(DayWarnings).not.toHaveBeenCalled();
  });

  it("marks an item edited offline as queued", async () => {
    await openMonday();
    goOffline();

    await act(() => updateDayItem(TRIP.id, TOWER, { note: "Sunset" }));

    expect(
      await screen.findByRole("button", { name: /^Tower.*Sunset, Queued$/ }),
    ).toBeOnTheScreen();
  });

  it("lets a screen reader move an item down", async () => {
    await openMonday();
    goOffline();

    fireEvent(await screen.findByRole("button", { name: /^Louvre/ }), "accessibilityAction", {
      nativeEvent: { actionName: "moveDown" },
    });

    await waitFor(() => expect(listItemIds()).toEqual(["Tower", "Louvre", "Orsay"]));
  });

  it("offers a viewer no way to add", async () => {
    await openMonday({ ...TRIP, role: "viewer" });

    expect(screen.queryByRole("button", { name: "Add from guide" })).toBeNull();
  });
});

describe("the item form", () => {
  async function typeNote(text) {
    await openScreen(DayItemScreen, TRIP, { itemId: "Tower" });
    fireEvent.changeText(await screen.findByLabelText("Note (optional)"), text);
  }

  async function saveOffline() {
    goOffline();
    await userEvent.press(screen.getByRole("button", { name: "Save" }));
  }

  const findTower = () => getCurrentTrip(TRIP.id).dayItems.find(({ id }) => id === "Tower");

  it("keeps my text when a companion removes the day", async () => {
    await typeNote("Sunset");
    const stops = buildTrip({ startDate: TRIP.startDate }).stops.slice(1);
    await receiveTrip(buildMayTrip({ stops, dayItems: [TOWER] }));

    await saveOffline();

    await waitFor(() => expect(findTower()).toMatchObject({ note: "Sunset", date: null }));
  });

  it("restores an item that a companion removed, with my text", async () => {
    await typeNote("Sunset");
    await receiveTrip(buildMayTrip());

    await saveOffline();

    await waitFor(() => expect(findTower()).toMatchObject({ note: "Sunset" }));
  });

  it("names the cause of an invalid time and keeps the note", async () => {
    await typeNote("Sunset");
    fireEvent.changeText(screen.getByLabelText("Time (optional)"), "25:00");

    await saveOffline();

    expect(await screen.findByText(/^Enter a time such as/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Sunset")).toBeOnTheScreen();
  });
});

describe("On-Trip", () => {
  it("shows the date at the stop at 23:30, when Seoul is a day ahead", async () => {
    setClock("2027-05-10T23:30+02:00");

    await openScreen(OnTripScreen, TRIP);

    expect(await screen.findByText("Paris · Mon 10 May")).toBeOnTheScreen();
  });

  it("shows the flight on the trip's last day", async () => {
    setClock("2027-05-18T12:00+09:00");
    const flight = buildBookedSegment("flight", {
      ...{ type: "flight", fromCityId: "rome", toCityId: "incheon", startDate: "2027-05-17" },
      ...{ endDate: "2027-05-18", endTime: "15:45" },
    });

    await openScreen(OnTripScreen, buildMayTrip({ segments: [flight] }));

    expect(await screen.findByRole("heading", { name: "Rome → Incheon" })).toBeOnTheScreen();
  });

  it("opens the saved ticket of the current place without a connection", async () => {
    setClock("2027-05-10T18:30+02:00");
    const file = { id: "file-1", name: "입장권.pdf", mediaType: "application/pdf", sizeBytes: 1 };
    const segments = [buildBookedSegment("ticket", { placeId: "Tower", files: [file] })];
    const trip = buildMayTrip({ dayItems: [TOWER], segments });
    const { fileStore } = (await openScreen(OnTripScreen, trip)).adapters;
    fileStore.findFile = async () => "file:///ticket.pdf";
    const [button] = await screen.findAllByRole("button", { name: "Show ticket" });
    goOffline();

    fireEvent.press(button);

    await waitFor(() => expect(fileStore.openFile.mock.lastCall[0]).toBe("file:///ticket.pdf"));
  });

  it("opens without asking for the position", async () => {
    setClock("2027-05-10T18:30+02:00");

    const { adapters } = await openScreen(OnTripScreen, TRIP);

    await screen.findByRole("button", { name: "Show my position" });
    expect(adapters.locator.requestPermission).not.toHaveBeenCalled();
  });

  it("works when the position is denied", async () => {
    setClock("2027-05-10T18:30+02:00");
    await openScreen(OnTripScreen, TRIP);

    fireEvent.press(await screen.findByRole("button", { name: "Show my position" }));

    expect(await screen.findByText(/^Location is off/)).toBeOnTheScreen();
    expect(screen.getByText("Now · until 20:00")).toBeOnTheScreen();
  });

  it.each([
    ["2027-05-06T12:00+09:00", "3 days to go"],
    ["2027-05-19T12:00+09:00", "Welcome home"],
  ])("at %s says %s", async (instant, title) => {
    setClock(instant);

    await openScreen(OnTripScreen, TRIP);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });
});
