import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { createTestAdapters } from "../../../test/adapters";
import { fakeApi, refusals } from "../../../test/fakeApi";
import { buildEntitlement, signInTestUser } from "../../../test/session";
import { AppProviders } from "../../AppProviders";
import { usePackGate } from "../../hooks/usePacks";
import { navigationRef } from "../../navigation/navigationRef";
import { Button } from "../../ui";
import { PaywallScreen } from "./PaywallScreen";

const Stack = createStackNavigator();
const BUY_LABEL = "Get Self Pack for ₩29,000";

async function openCalculator(userFields = {}) {
  await signInTestUser(userFields);
  const adapters = createTestAdapters();
  const action = jest.fn();
  const purchase = {
    receipt: { store: "appStore", productId: "duru.self.year", purchaseId: "1" },
    finish: jest.fn(async () => {}),
  };
  adapters.billing.purchase.mockResolvedValue({ status: "purchased", purchase });
  fakeApi.answer("POST /purchases", { entitlements: [buildEntitlement()] });

  function FeatureScreen() {
    const { runUnlocked } = usePackGate("eurail");
    return <Button label="Calculator" onPress={() => runUnlocked(action)} />;
  }
  render(
    <AppProviders adapters={adapters}>
      <NavigationContainer ref={navigationRef}>
        <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
          <Stack.Screen name="Feature" component={FeatureScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  await pressButton("Calculator");
  return { billing: adapters.billing, action, purchase };
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole("button", { name }));
}

function buildCancelledPlan(remainingMs) {
  const endsAt = new Date(Date.now() + remainingMs).toISOString();
  return { entitlements: [buildEntitlement({ plan: "month", status: "cancelled", endsAt })] };
}

it("names the feature and shows both plans at the store's prices", async () => {
  await openCalculator();

  expect(await screen.findByRole("radio", { name: /12 months, ₩29,000/ })).toBeChecked();
  expect(screen.getByRole("radio", { name: /Monthly, ₩4,900/ })).toBeOnTheScreen();
  expect(screen.getByText("Unlock the Eurail calculator")).toBeOnTheScreen();
});

it("returns to the feature and resumes it once after a purchase", async () => {
  const { action } = await openCalculator();
  await pressButton(BUY_LABEL);

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
  expect(navigationRef.getCurrentRoute().name).toBe("Feature");
});

it("drops the action when the Paywall is closed", async () => {
  const { action } = await openCalculator();
  await pressButton("Close");

  await screen.findByRole("button", { name: "Calculator" });
  expect(action).not.toHaveBeenCalled();
});

it("leaves the transaction unfinished if the server fails", async () => {
  const { purchase } = await openCalculator();
  fakeApi.refuse("POST /purchases", refusals.serverError);
  await pressButton(BUY_LABEL);

  await screen.findByText(/You’ve paid/);
  expect(purchase.finish).not.toHaveBeenCalled();
});

it("delivers an unfinished payment instead of charging again", async () => {
  const { billing, purchase } = await openCalculator();
  billing.listUnfinished.mockResolvedValue([purchase]);
  await pressButton(BUY_LABEL);

  await screen.findByText(/Your pack is active/);
  expect(purchase.finish).toHaveBeenCalled();
  expect(billing.purchase).not.toHaveBeenCalled();
});

it("explains a pending payment", async () => {
  const { billing } = await openCalculator();
  billing.purchase.mockResolvedValue({ status: "pending" });
  await pressButton(BUY_LABEL);

  expect(await screen.findByText(/Waiting for your payment/)).toBeOnTheScreen();
});

it("resumes the feature after a restore", async () => {
  const { billing, action, purchase } = await openCalculator();
  billing.restore.mockResolvedValue([purchase]);
  await pressButton("Restore");

  await waitFor(() => expect(action).toHaveBeenCalledTimes(1));
});

it("keeps a cancelled plan unlocked until it ends", async () => {
  const { action } = await openCalculator(buildCancelledPlan(24 * 60 * 60 * 1000));

  expect(action).toHaveBeenCalledTimes(1);
});

it("locks a cancelled plan after it ends, without asking the server", async () => {
  await openCalculator(buildCancelledPlan(-1000));

  expect(await screen.findByRole("button", { name: BUY_LABEL })).toBeOnTheScreen();
});

it("names the selected pack in the heading", async () => {
  await openCalculator();

  fireEvent.press(await screen.findByRole("radio", { name: "AI Self Pack" }));

  expect(screen.getByText("Included in the AI Self Pack, for all your trips.")).toBeOnTheScreen();
});
