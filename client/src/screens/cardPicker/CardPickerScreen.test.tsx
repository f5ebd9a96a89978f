import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent } from "@testing-library/react-native";
import { fakeApi } from "../../../test/fakeApi";
import { renderScreen } from "../../../test/render";
import { CardPickerScreen } from "./CardPickerScreen";

async function pressButton(name) {
  await userEvent.press(await screen.findByRole("button", { name }));
}

it("disables Continue until a card is picked", async () => {
  renderScreen(CardPickerScreen);

  expect(await screen.findByRole("button", { name: "Pick at least one place" })).toBeDisabled();
});

it("opens Trip Setup once a card is picked", async () => {
  const { onNavigate } = renderScreen(CardPickerScreen);

  await pressButton("Add to trip");
  await pressButton("Continue with 1 place");

  expect(onNavigate).toHaveBeenCalledWith(expect.objectContaining({ name: "TripSetup" }));
});

it("stores the picked cards on the phone", async () => {
  renderScreen(CardPickerScreen);

  await pressButton("Add to trip");

  expect(JSON.parse(await AsyncStorage.getItem("draft")).pickedIds).toEqual(["paris"]);
});

it("removes a card from the tray", async () => {
  renderScreen(CardPickerScreen);
  await pressButton("Add to trip");

  await pressButton("Remove Paris");

  expect(screen.getByText("Postcards you add land here")).toBeOnTheScreen();
});

it("finds a city by its Korean name", async () => {
  renderScreen(CardPickerScreen);

  await userEvent.paste(await screen.findByLabelText("Search a city, region or country"), "로마");

  expect(screen.getAllByLabelText(/Postcard of/)).toEqual([
    screen.getByLabelText("Postcard of Rome"),
  ]);
});

it("shows the description on the back of a flipped card", async () => {
  fakeApi.answer("GET /cities/paris", {
    description: { en: "Museums and cafés.", ko: "미술관과 카페예요." },
    bestMonths: [5],
    activities: [],
    pairedCityIds: [],
  });
  renderScreen(CardPickerScreen);

  await pressButton("Flip card");

  expect(await screen.findByText("Museums and cafés.")).toBeOnTheScreen();
});
