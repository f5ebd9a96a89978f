import { fireEvent, screen } from "@testing-library/react-native";
import { renderScreen } from "../../test/render";
import { Text } from "../ui";
import { renderScreenLayout } from "./screenLayout";

it("replaces a screen that throws with an error state, whose Retry renders it again", () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
  const getTitle = jest.fn(() => {
    throw new Error("The render failed.");
  });
  const Title = () => <Text>{getTitle()}</Text>;
  renderScreen(() => renderScreenLayout({ children: <Title /> }));
  getTitle.mockReturnValue("Paris");

  fireEvent.press(screen.getByRole("button", { name: "Retry" }));

  expect(screen.getByText("Paris")).toBeOnTheScreen();
});
