import { screen, userEvent } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import { fakeApi } from "../../../test/fakeApi";
import { renderScreen } from "../../../test/render";
import { draftAtom, updateDraftAtom } from "../../state/draft";
import { addCalendarDays, getToday } from "../../utils/dates";
import { TripSetupScreen } from "./TripSetupScreen";

const store = getDefaultStore();

async function renderSetup(changes) {
  fakeApi.answer("GET /default-parties", {
    couple: { ages: [30, 30], roomCount: 1 },
    solo: { ages: [30], roomCount: 1 },
  });
  await store.set(updateDraftAtom, { pickedIds: ["paris"], ...changes });
  const result = renderScreen(TripSetupScreen);
  await screen.findByText(/traveller/);
  return result;
}

async function pressButton(name) {
  await userEvent.press(screen.getByRole("button", { name }));
}

it.each([null, addCalendarDays(getToday(), -1)])("refuses the start date %s", async (startDate) => {
  await renderSetup({ startDate });

  await pressButton("Show my route");

  expect(await screen.findByRole("alert")).toHaveTextContent(/Pick the day you leave/);
});

it("opens Route Result for a trip that leaves today", async () => {
  const { onNavigate } = await renderSetup({ startDate: getToday() });

  await pressButton("Show my route");

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "RouteResult" }));
});

it("writes a change to the draft before the form is submitted", async () => {
  await renderSetup({ days: 10 });

  await pressButton("More: Days");

  expect(store.get(draftAtom).days).toBe(11);
});

it("stops the days at 60", async () => {
  await renderSetup({ days: 60 });

  expect(screen.getByRole("button", { name: "More: Days" })).toBeDisabled();
});

it("resets the party when the companions change", async () => {
  await renderSetup({ party: { ages: [41, 39, 9], roomCount: 2 } });

  await userEvent.press(screen.getByRole("radio", { name: "Solo" }));

  expect(screen.getByText("1 traveller · 1 room")).toBeOnTheScreen();
});

it("adds a room for a fifth traveller", async () => {
  await renderSetup({ party: { ages: [41, 39, 13, 9], roomCount: 1 } });
  await pressButton(/^4 travellers/);

  await pressButton("Add a traveller");

  expect(store.get(draftAtom).party.roomCount).toBe(2);
});
