import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildDayItem, buildTrip, OWNER_ID } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { signInTestUser } from "../../../test/session";
import { serveTrips, startSyncWithTrips } from "../../../test/sync";
import { restorePersistedAtoms } from "../../state/persistedAtom";
import { deleteTripScopedValues } from "../../state/tripScopedAtom";
import { refreshTrip } from "../../sync";
import { StudioScreen } from "./StudioScreen";

async function openStudio(trip = buildTrip()) {
  await startSyncWithTrips([trip]);
  fakeApi.answer(`PUT /trips/${trip.id}`, trip);
  renderScreen(StudioScreen, { params: { tripId: trip.id } });
  await screen.findByText(/^(All nights placed|\d nights? left|You can only view this trip)$/);
  return trip;
}

function pressButton(name) {
  fireEvent.press(screen.getByRole("button", { name }));
}

function pressPin(label) {
  fireEvent.press(screen.getByLabelText(label));
}

function getStopRow(city) {
  return screen.getByLabelText(new RegExp(`^\\d+\\. ${city},`));
}

function listStopNames() {
  return screen
    .getAllByLabelText(/^\d+\. /)
    .map((row) => row.props.accessibilityLabel.match(/^\d+\. (\w+)/)[1]);
}

async function addCity(name) {
  pressButton("Add a city");
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}, `)));
}

async function saveRoute() {
  pressButton("Save");
  await waitFor(() => expect(fakeApi.listRequests("PUT /trips/trip-1")).toHaveLength(1));
  return fakeApi.listRequests("PUT /trips/trip-1")[0].body;
}

async function removeRomeRemotely(trip) {
  serveTrips([{ ...trip, version: 2, stops: trip.stops.slice(0, 2), legs: trip.legs.slice(0, 1) }]);
  await act(() => refreshTrip(trip.id));
}

describe("nights", () => {
  it("allows Save when nights equal days - 1", async () => {
    await openStudio();
    pressButton("More: Nights in Paris");
    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  });

  it("disables Save when nights exceed days - 1", async () => {
    await openStudio(buildTrip({ days: 9 }));
    pressButton("More: Nights in Paris");
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("saves the longer trip that the warning offers", async () => {
    await openStudio(buildTrip({ days: 9 }));
    pressButton("More: Nights in Paris");
    pressButton("Make it 11 days");
    expect((await saveRoute()).days).toBe(11);
  });

  it("counts a chosen night train toward the limit", async () => {
    const trip = buildTrip({ days: 9 });
    const [firstLeg, secondLeg] = trip.legs;
    const nightTrain = { ...secondLeg, connectionId: "nightjet", isOvernight: true };
    fakeApi.answer("POST /routes/legs", {
      flights: trip.flights,
      legs: [
        { ...firstLeg, alternatives: [] },
        { ...secondLeg, alternatives: [nightTrain] },
      ],
    });
    await openStudio(trip);

    fireEvent.press(await screen.findByText("Night option"));
    fireEvent.press(screen.getByText(/^Sleep on board/));

    expect(screen.getByText("1 night over")).toBeOnTheScreen();
  });

  it("shows a stop without nights as a day visit", async () => {
    await openStudio();
    pressButton("Fewer: Nights in Interlaken");
    pressButton("Fewer: Nights in Interlaken");
    expect(getStopRow("Interlaken")).toHaveTextContent(/Day visit/);
  });
});

describe("adding a stop", () => {
  it("uses the server's index", async () => {
    fakeApi.answer("POST /routes/insertion", { index: 0, addedMinutes: 60 });
    await openStudio();
    await addCity("Milan");
    await waitFor(() => expect(listStopNames()).toEqual(["Milan", "Paris", "Interlaken", "Rome"]));
  });

  it("ignores an index that arrives after another edit", async () => {
    let sendIndex = null;
    fakeApi.answer("POST /routes/insertion", () => new Promise((resolve) => (sendIndex = resolve)));
    await openStudio();
    await addCity("Milan");
    await waitFor(() => expect(sendIndex).not.toBeNull());
    pressPin("Remove stop 1, Paris");

    await act(async () => sendIndex({ index: 0, addedMinutes: 60 }));

    expect(listStopNames()).toEqual(["Interlaken", "Milan", "Rome"]);
  });

  it("uses the least straight detour offline", async () => {
    await openStudio();
    act(() => onlineManager.setOnline(false));
    await addCity("Milan");
    expect(listStopNames()).toEqual(["Paris", "Interlaken", "Milan", "Rome"]);
  });

  it("says that the new legs are unknown when the server is unreachable", async () => {
    fakeApi.refuse("POST /routes/legs", refusals.offline);
    await openStudio();
    await addCity("Milan");
    // Two legs and the total.
    await waitFor(() => expect(screen.getAllByText("Travel time unknown")).toHaveLength(3));
  });

  it("puts a second visit at the end", async () => {
    await openStudio();
    await addCity("Paris");
    expect(listStopNames()).toEqual(["Paris", "Interlaken", "Rome", "Paris"]);
  });
});

describe("removing and moving a stop", () => {
  it("restores a removed stop on Undo", async () => {
    await openStudio();
    pressPin("Remove stop 2, Interlaken");
    fireEvent.press(screen.getByText("Undo"));
    expect(listStopNames()).toEqual(["Paris", "Interlaken", "Rome"]);
  });

  it("says where the plans of a removed stop go", async () => {
    await openStudio(buildTrip({ dayItems: [buildDayItem()] }));
    pressPin("Remove stop 1, Paris");
    expect(screen.getByText("Paris removed. Its plan moves to Unscheduled.")).toBeOnTheScreen();
  });

  it("keeps the only stop", async () => {
    await openStudio();
    for (const city of ["Paris", "Interlaken", "Rome"]) pressPin(`Remove stop 1, ${city}`);
    expect(listStopNames()).toEqual(["Rome"]);
  });

  it.each([
    ["moveUp", ["Interlaken", "Paris", "Rome"]],
    ["moveDown", ["Paris", "Rome", "Interlaken"]],
  ])("performs the accessibility action %s", async (actionName, expected) => {
    await openStudio();
    fireEvent(getStopRow("Interlaken"), "accessibilityAction", { nativeEvent: { actionName } });
    expect(listStopNames()).toEqual(expected);
  });

  it("applies the order optimised with a fixed first stop", async () => {
    fakeApi.answer("POST /routes/optimization", ({ body }) =>
      body.isFirstFixed
        ? { order: [0, 2, 1], minutesSaved: 90, isOptimal: true }
        : { order: [2, 0, 1], minutesSaved: 120, isOptimal: true },
    );
    await openStudio();
    pressButton("Optimise order");
    fireEvent.press(screen.getByLabelText("Start in Paris"));
    await screen.findByText("Saves 1h 30m");

    pressButton("Use this order");

    expect(listStopNames()).toEqual(["Paris", "Rome", "Interlaken"]);
  });
});

describe("a companion's change", () => {
  it("shows at once while nothing is unsaved", async () => {
    await removeRomeRemotely(await openStudio());
    expect(listStopNames()).toEqual(["Paris", "Interlaken"]);
  });

  it("leaves unsaved edits as they are", async () => {
    const trip = await openStudio();
    pressButton("More: Nights in Paris");
    await removeRomeRemotely(trip);
    expect(screen.getByLabelText("Nights in Paris: 4")).toBeOnTheScreen();
  });

  it("does not replace the snapshot that is saved", async () => {
    const trip = await openStudio();
    pressButton("More: Nights in Paris");
    await removeRomeRemotely(trip);
    const { baseSnapshot } = await saveRoute();
    expect(baseSnapshot.stops.map((stop) => stop.nights)).toEqual([3, 2, 3]);
  });
});

describe("unsaved edits after a restart", () => {
  async function editAndRestart() {
    await signInTestUser();
    await openStudio();
    pressButton("More: Nights in Paris");
    screen.unmount();
    await restorePersistedAtoms();
  }

  it("return", async () => {
    await editAndRestart();
    await openStudio();
    expect(screen.getByLabelText("Nights in Paris: 4")).toBeOnTheScreen();
  });

  it("are hidden from another account", async () => {
    await editAndRestart();
    await signInTestUser({ id: "another-user" });
    await openStudio();
    expect(screen.getByLabelText("Nights in Paris: 3")).toBeOnTheScreen();
  });

  it("are deleted at sign-out", async () => {
    await editAndRestart();
    await deleteTripScopedValues(OWNER_ID);
    await openStudio();
    expect(screen.getByLabelText("Nights in Paris: 3")).toBeOnTheScreen();
  });

  it("do not return once saved", async () => {
    await editAndRestart();
    await openStudio();
    await saveRoute();
    screen.unmount();

    await openStudio();

    expect(screen.queryByText("Your unsaved changes are back")).toBeNull();
  });
});

describe("popularity", () => {
  it("shows a percentage with its traveller count", async () => {
    const nextStops = [{ cityId: "milan", share: 0.38, travellerCount: 19 }];
    fakeApi.answer("GET /cities/rome/popularity", { travellerCount: 50, nextStops });
    await openStudio();
    expect(await screen.findByText("38%")).toBeOnTheScreen();
    expect(screen.getByText("Of 50 travellers")).toBeOnTheScreen();
  });

  it("shows no percentage for a classic next stop", async () => {
    const nextStops = [{ cityId: "milan", share: null, travellerCount: null }];
    fakeApi.answer("GET /cities/rome/popularity", { travellerCount: null, nextStops });
    await openStudio();
    expect(await screen.findByText("Classic next stop")).toBeOnTheScreen();
    expect(screen.queryByText(/%/)).toBeNull();
  });

  it("adds a next stop after the selected stop", async () => {
    fakeApi.answer("GET /cities/paris/popularity", { nextStops: [{ cityId: "milan" }] });
    await openStudio();
    fireEvent.press(getStopRow("Paris"));
    fireEvent.press(await screen.findByLabelText("Add Milan as the next stop"));
    expect(listStopNames()).toEqual(["Paris", "Milan", "Interlaken", "Rome"]);
  });
});

it("gives a viewer no Save button", async () => {
  await openStudio(buildTrip({ role: "viewer" }));
  expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
});
