import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { createTestNotifier } from "../../../test/adapters";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildSegment } from "../../../test/fixtures/segments";
import { buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { buildEntitlement, signInTestUser } from "../../../test/session";
import { startSyncWithTrips } from "../../../test/sync";
import { BookingEffects } from "../../navigation/BookingEffects";
import { stopSync } from "../../sync/session";
import { BookingScreen } from "./BookingScreen";
import { BookingsScreen } from "./BookingsScreen";

const params = { tripId: "trip-1", segmentId: "segment-1" };

async function startWithSegment(segmentFields = {}, tripFields = {}) {
  await signInTestUser({ entitlements: [buildEntitlement()] });
  await startSyncWithTrips([buildTrip({ segments: [buildSegment(segmentFields)], ...tripFields })]);
}

afterEach(() => jest.useRealTimers());

it("counts a booking that is marked offline", async () => {
  await startWithSegment();
  fakeApi.refuse("PUT /trips/trip-1/segments/segment-1", refusals.offline);
  renderScreen(BookingsScreen, { params });

  fireEvent.press(await screen.findByRole("button", { name: "Mark booked" }));

  expect(await screen.findByLabelText("1 of 1 booked")).toBeVisible();
});

it("totals prices paid in euros, francs and forints in won", async () => {
  const segments = [
    { pricePaid: { amount: "100", currency: "EUR" }, paidKrw: 150_000 },
    { pricePaid: { amount: "100", currency: "CHF" }, paidKrw: 165_000 },
    { pricePaid: { amount: "10000", currency: "HUF" }, paidKrw: 39_000 },
  ].map((price, index) => buildSegment({ id: `segment-${index}`, status: "booked", ...price }));
  await startWithSegment({}, { segments });
  renderScreen(BookingsScreen, { params });

  expect(await screen.findByText("₩354,000")).toBeVisible();
});

it("shows a viewer the booking window and no controls", async () => {
  await startWithSegment({}, { role: "viewer" });
  renderScreen(BookingsScreen, { params });

  expect(await screen.findByText("Best to book today")).toBeVisible();
  expect(screen.queryByRole("switch")).toBeNull();
  expect(screen.queryByRole("button", { name: "Mark booked" })).toBeNull();
});

it("still offers tonight's train when Seoul is a day ahead of the stop", async () => {
  jest.useFakeTimers({ now: new Date("2027-05-12T18:00+02:00"), advanceTimers: true });
  await startWithSegment({ bookBy: "2027-03-13" }, { startDate: "2027-05-09" });
  renderScreen(BookingsScreen, { params });

  expect(await screen.findByText("Book now")).toBeVisible();
});

it("marks an arrival on the next day with +1", async () => {
  const schedule = { startDate: "2027-05-17", startTime: "21:25", endDate: "2027-05-18" };
  await startWithSegment({ ...schedule, endTime: "15:45", durationMinutes: 680 });
  renderScreen(BookingScreen, { params });

  expect(await screen.findByText("+1")).toBeVisible();
  expect(screen.getByText("11h 20m")).toBeVisible();
});

it("cancels the scheduled alerts when the account's trips are gone", async () => {
  await startWithSegment();
  const notifier = createTestNotifier();
  const getScheduled = () => notifier.replaceScheduled.mock.lastCall?.[0];
  renderScreen(BookingEffects, { adapters: { notifier } });
  await waitFor(() => expect(getScheduled()).toHaveLength(1));

  act(stopSync);

  await waitFor(() => expect(getScheduled()).toEqual([]));
});
