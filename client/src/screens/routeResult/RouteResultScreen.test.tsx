import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import { fakeApi } from "../../../test/fakeApi";
import { buildTrip } from "../../../test/fixtures/trips";
import { renderScreen } from "../../../test/render";
import { queryClient } from "../../api/queryClient";
import { draftAtom, EMPTY_DRAFT, togglePickedAtom } from "../../state/draft";
import { getToday } from "../../utils/dates";
import { RouteResultScreen } from "./RouteResultScreen";

const store = getDefaultStore();

async function setDraft(changes) {
  const draft = { ...EMPTY_DRAFT, pickedIds: ["paris", "rome"], startDate: getToday() };
  await store.set(draftAtom, { ...draft, ...changes });
}

async function renderRefusal(field, changes = {}) {
  const body = { code: "invalid_input", message: "Refused.", fields: { [field]: "refused" } };
  fakeApi.refuse("POST /recommend", { status: 422, body });
  await setDraft(changes);
  renderScreen(RouteResultScreen);
}

it.each([
  ["startDate", "That date has passed in Korea"],
  ["cities", "We can’t plan with these places"],
  ["lastCityId", "Too few days between your flights"],
  ["requiredCityIds", "Too few days between your flights"],
  ["party.ages", "Check your trip setup"],
])("explains a refusal of %s for a draft without must-sees", async (field, expectedTitle) => {
  await renderRefusal(field);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

it("undoes the last must-see when they do not all fit", async () => {
  await renderRefusal("requiredCityIds", { requiredCityIds: ["paris", "rome"] });

  await userEvent.press(await screen.findByRole("button", { name: "Undo" }));

  expect(store.get(draftAtom).requiredCityIds).toEqual(["paris"]);
});

it("drops a must-see when the region that it came from is removed", async () => {
  await setDraft({ pickedIds: ["paris", "tuscany"], requiredCityIds: ["siena"] });

  await store.set(togglePickedAtom, "tuscany");

  expect(store.get(draftAtom).requiredCityIds).toEqual([]);
});

describe("night trains", () => {
  async function renderRoute(nightMode) {
    const { stops, legs, flights } = buildTrip();
    const lists = { omittedCityIds: [], suggestedCities: [] };
    const route = { ...lists, stops, legs, flights, totalNights: 8 };
    const nightLeg = {
      ...legs[1],
      mode: nightMode,
      isOvernight: true,
      rides: [{ mode: nightMode }],
    };
    fakeApi.answer("POST /recommend", ({ body }) =>
      body.prefersNightTrains ? { ...route, legs: [legs[0], nightLeg] } : route,
    );
    await setDraft({});
    renderScreen(RouteResultScreen);
    await waitFor(() => expect(fakeApi.listRequests("POST /recommend")).toHaveLength(2));
  }

  it("switches to the route with a night train in one tap", async () => {
    await renderRoute("nightTrain");

    await userEvent.press(await screen.findByLabelText("Sleep on a night train"));

    expect(await screen.findByText(/Night on board/)).toBeOnTheScreen();
  });

  it("offers none when the other route has none", async () => {
    await renderRoute("ferry");

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.queryByText("Sleep on a night train")).toBeNull();
  });
});
