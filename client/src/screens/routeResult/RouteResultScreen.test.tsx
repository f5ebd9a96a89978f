import { screen, userEvent } from "@testing-library/react-native";
import { getDefaultStore } from "jotai";
import { fakeApi } from "../../../test/fakeApi";
import { renderScreen } from "../../../test/render";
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
