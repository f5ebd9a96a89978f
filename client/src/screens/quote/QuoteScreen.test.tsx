// biome-ignore lint/style/noRestrictedImports: a test hands the stand-in in, as a dev entry does.
import { createFakeQuoteSource } from "@duru/dev-fakes/quoteSource";
import { onlineManager } from "@tanstack/react-query";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { signInTestUser } from "../../../test/session";
import { startSyncWithTrips } from "../../../test/sync";
import { ApiError } from "../../api/errors";
import { queryClient } from "../../api/queryClient";
import { QuoteScreen } from "./QuoteScreen";

const trip = buildTrip();

async function openQuote(quoteSource, { user = {}, shownTrip = trip } = {}) {
  await signInTestUser(user);
  await startSyncWithTrips([shownTrip]);
  return renderScreen(QuoteScreen, { params: { tripId: trip.id }, adapters: { quoteSource } });
}

async function requestFreeQuote() {
  fireEvent.press(await screen.findByRole("button", { name: "Get my free quote" }));
}

it("shows three flights and the total in won", async () => {
  await openQuote(createFakeQuoteSource(trip));
  await requestFreeQuote();

  expect(await screen.findByText("₩3,400,000")).toBeOnTheScreen();
  expect(screen.getAllByRole("radio", { name: /Direct/ })).toHaveLength(3);
});

it("updates the total when another flight is chosen", async () => {
  await openQuote(createFakeQuoteSource(trip));
  await requestFreeQuote();

  fireEvent.press(await screen.findByRole("radio", { name: /Cheapest/ }));

  expect(await screen.findByText("₩3,000,000")).toBeOnTheScreen();
});

it("shares the total as an estimate", async () => {
  const { adapters } = await openQuote(createFakeQuoteSource(trip));
  await requestFreeQuote();

  fireEvent.press(await screen.findByRole("button", { name: "Share this quote" }));

  expect(adapters.shareText).toHaveBeenCalledWith(
    expect.stringContaining("Estimated total ₩3,400,000"),
  );
});

it("requests one quote for a double tap", async () => {
  const source = createFakeQuoteSource(trip);
  await openQuote(source);
  const button = await screen.findByRole("button", { name: "Get my free quote" });

  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByText("₩3,400,000");

  expect((await source.listQuotes(trip.id)).quotes).toHaveLength(1);
});

it("retries a failed quote", async () => {
  const getOutcome = jest.fn(() => "ready").mockReturnValueOnce("failed");
  await openQuote(createFakeQuoteSource(trip, getOutcome));
  await requestFreeQuote();

  fireEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(await screen.findByText("₩3,400,000")).toBeOnTheScreen();
});

it("finds the quote of a request that timed out", async () => {
  const source = createFakeQuoteSource(trip);
  async function requestQuote(tripId) {
    await source.requestQuote(tripId);
    throw new ApiError(null, { code: "timeout", message: "Timed out." });
  }
  await openQuote({ ...source, requestQuote });
  await requestFreeQuote();

  expect(await screen.findByText("₩3,400,000")).toBeOnTheScreen();
});

it("shows the stored quote after a launch without a connection", async () => {
  await openQuote(createFakeQuoteSource(trip));
  await requestFreeQuote();
  await screen.findByText("₩3,400,000");
  await act(async () => {});
  screen.unmount();
  queryClient.clear();
  const reject = () => Promise.reject(new ApiError(null, { code: "offline", message: "Offline." }));

  await openQuote({ listQuotes: reject, getQuote: reject });

  expect(await screen.findByText("₩3,400,000")).toBeOnTheScreen();
});

it("disables the request while offline", async () => {
  await openQuote(createFakeQuoteSource(trip));
  const button = await screen.findByRole("button", { name: "Get my free quote" });

  act(() => onlineManager.setOnline(false));

  expect(button).toBeDisabled();
});

it("opens the Paywall once the free quote is used", async () => {
  const { onNavigate } = await openQuote(createFakeQuoteSource(trip), {
    user: { freeQuoteUsed: true },
  });

  fireEvent.press(await screen.findByRole("button", { name: "Unlock more quotes" }));

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "Paywall" }));
});

it("does not let a viewer request a quote", async () => {
  await openQuote(createFakeQuoteSource(trip), { shownTrip: buildTrip({ role: "viewer" }) });

  expect(await screen.findByRole("button", { name: "Get my free quote" })).toBeDisabled();
});
