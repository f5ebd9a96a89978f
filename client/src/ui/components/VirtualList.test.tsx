import { act, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { VirtualList } from "./VirtualList";

const createList = (data) => (
  <VirtualList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it("survives a late layout event of a row that the data no longer has", async () => {
  render(createList(["Louvre", "Orsay", "Rodin"]));
  const onLayout = findLayoutHandler(await screen.findByText("Rodin"));

  screen.rerender(createList(["Rodin"]));

  expect(() =>
    act(() => onLayout({ nativeEvent: { layout: { width: 1, height: 1 } } })),
  ).not.toThrow();
});
