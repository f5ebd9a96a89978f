import { useQuery } from "@tanstack/react-query";
import { screen, userEvent } from "@testing-library/react-native";
import { fakeApi, refusals } from "../../test/fakeApi";
import { renderScreen } from "../../test/render";
import { sendRequest } from "../api/client";
import { Text } from "../ui";
import { QueryView } from "./QueryView";

function HealthScreen() {
  const query = useQuery({
    queryKey: ["health"],
    queryFn: () => sendRequest("get", "/health", {}),
  });
  return <QueryView query={query}>{(health) => <Text>{health.status}</Text>}</QueryView>;
}

it("shows a skeleton while the request is pending", () => {
  fakeApi.answer("GET /health", () => new Promise(() => {}));
  renderScreen(HealthScreen);

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
});

it("shows the offline state when the server is unreachable", async () => {
  fakeApi.refuse("GET /health", refusals.offline);
  renderScreen(HealthScreen);

  expect(await screen.findByText("You’re offline")).toBeOnTheScreen();
});

it("names a timeout as the cause", async () => {
  fakeApi.refuse("GET /health", refusals.timeout);
  renderScreen(HealthScreen);

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
});

it("shows the data after Retry succeeds", async () => {
  fakeApi.refuse("GET /health", refusals.serverError);
  renderScreen(HealthScreen);
  const retryButton = await screen.findByRole("button", { name: "Retry" });

  fakeApi.answer("GET /health", { status: "ok" });
  await userEvent.press(retryButton);

  expect(await screen.findByText("ok")).toBeOnTheScreen();
});
