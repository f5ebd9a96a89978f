import { fireEvent, render, screen } from "@testing-library/react-native";
import { playSelectionHaptic } from "../haptics";
import { Touchable } from "./Touchable";

jest.mock("../haptics");

beforeEach(() => jest.clearAllMocks());

it.each([
  ["radio", 1],
  ["button", 0],
])("plays a %s's selection haptic %i times", (role, expectedCount) => {
  render(<Touchable role={role} accessibilityLabel="Paris" onPress={jest.fn()} />);

  fireEvent(screen.getByRole(role), "click", { nativeEvent: {}, currentTarget: 1, target: 1 });

  expect(playSelectionHaptic).toHaveBeenCalledTimes(expectedCount);
});
