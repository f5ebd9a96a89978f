import { fireEvent, screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildDayItem, buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { signInTestUser } from "../../../test/session";
import { startSyncWithTrips } from "../../../test/sync";
import { AddFromGuideScreen } from "./AddFromGuideScreen";
import { CityGuideScreen } from "./CityGuideScreen";
import { listCentralPlaces, listPinnedPlaces } from "./placePins";
import { isClosedOnDate } from "./weekdays";

function buildPlace(name, fields = {}) {
  return {
    ...{ id: `paris.${name.toLowerCase()}`, cityId: "paris", name, nameKo: null, rank: 1 },
    ...{ theme: "sight", kind: "museum", lat: 48.861, lng: 2.336, visitMinutes: 60 },
    ...{ description: null, closedOn: [], bookAhead: false, isExcursion: false },
    ...fields,
  };
}

const louvre = buildPlace("Louvre", {
  nameKo: "루브르 박물관",
  localName: "Musée du Louvre",
  closedOn: ["tue"],
});
const flore = buildPlace("Flore", { theme: "food", kind: "cafe", lat: 48.854, lng: 2.333 });

const pressButton = async (name) => fireEvent.press(await screen.findByRole("button", { name }));
const renderGuide = () => renderScreen(CityGuideScreen, { params: { cityId: "paris" } });

async function signInWithTrips(trips) {
  await signInTestUser();
  await startSyncWithTrips(trips);
}

beforeEach(() => fakeApi.answer("GET /cities/paris/places", { places: [louvre, flore] }));

describe("City Guide", () => {
  it("filters the list by theme", async () => {
    renderGuide();
    await screen.findByText("Louvre");

    await pressButton("Food");

    expect(screen.queryByText("Louvre")).toBeNull();
    expect(screen.getByText("Flore")).toBeTruthy();
  });

  it.each(["루브", "musee du"])("finds a place by its Korean or local name: %s", async (text) => {
    renderGuide();
    await screen.findByText("Flore");

    fireEvent.changeText(await screen.findByLabelText("Search in Paris"), text);

    expect(screen.queryByText("Flore")).toBeNull();
    expect(screen.getByText("Louvre")).toBeTruthy();
  });

  it("shows the local name on the place sheet", async () => {
    renderGuide();

    await pressButton(/^Louvre,/);

    expect(await screen.findByText(/Musée du Louvre/)).toBeTruthy();
  });

  it("opens a place in the maps app", async () => {
    const openUrl = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    renderGuide();

    await pressButton(/^Louvre,/);
    await pressButton("Open in Maps");

    expect(openUrl).toHaveBeenCalledWith(expect.stringContaining("48.861%2C2.336"));
  });

  it("asks a guest to sign in before adding", async () => {
    const { onNavigate } = renderGuide();

    await pressButton("Add to day: Louvre");

    expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "SignIn" }));
  });

  it("offers to start a trip when the account has none", async () => {
    await signInWithTrips([]);
    renderGuide();

    await pressButton("Add to day: Louvre");

    expect(await screen.findByText("No upcoming trip yet")).toBeTruthy();
  });

  it("shows the day of a planned place", async () => {
    const stopId = buildTrip().stops[0].id;
    const item = buildDayItem({ stopId, dayOffset: 1, placeId: louvre.id, place: louvre });
    await signInWithTrips([buildTrip({ dayItems: [item] })]);

    renderGuide();

    expect(await screen.findByRole("button", { name: "On day 2: Louvre" })).toBeTruthy();
  });

  it("loads the places on Retry", async () => {
    fakeApi.refuse("GET /cities/paris/places", refusals.offline);
    renderGuide();
    await screen.findByText("You’re offline");
    fakeApi.answer("GET /cities/paris/places", { places: [louvre] });

    await pressButton("Retry");

    expect(await screen.findByText("Louvre")).toBeTruthy();
  });
});

describe("Add from guide", () => {
  async function renderDay(dayOffset) {
    const trip = buildTrip();
    await signInWithTrips([trip]);
    const params = { tripId: trip.id, stopId: trip.stops[0].id, dayOffset };
    renderScreen(AddFromGuideScreen, { params });
  }

  it("adds a place to its day with one tap, also offline", async () => {
    await renderDay(2);
    jest.spyOn(jest.requireMock("expo-crypto"), "randomUUID").mockReturnValueOnce("item-1");
    fakeApi.refuse("PUT /trips/trip-1/day-items/item-1", refusals.offline);

    await pressButton("Add: Louvre");

    expect(await screen.findByRole("button", { name: "On day 3: Louvre" })).toBeTruthy();
  });

  it("explains a day that the route no longer has", async () => {
    await renderDay(30);

    expect(await screen.findByText("You can’t add to this day")).toBeTruthy();
  });
});

describe("the guide's map", () => {
  it("leaves an excursion out of the overview", () => {
    const versailles = buildPlace("Versailles", { lat: 48.805, lng: 2.12 });

    expect(listCentralPlaces([louvre, flore, versailles])).not.toContain(versailles);
  });

  it.each([
    [10, [louvre]],
    [15, [louvre, flore]],
  ])("hides only overlapping pins at zoom %d", (zoom, expectedPlaces) => {
    expect(listPinnedPlaces([louvre, flore], { zoom })).toEqual(expectedPlaces);
  });
});

it.each([
  ["2027-05-10", false],
  ["2027-05-11", true],
])("knows whether a place that closes on Tuesdays is closed on %s", (date, isClosed) => {
  expect(isClosedOnDate(louvre, date)).toBe(isClosed);
});
