import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { render } from "@testing-library/react-native";
import { AppProviders } from "../src/AppProviders";
import { navigationRef } from "../src/navigation/navigationRef";
import { createTestAdapters } from "./adapters";

const Stack = createStackNavigator();

/** Renders one screen. `onNavigate` receives the `{name, params}` of each screen that it opens. */
export function renderScreen(Screen, { params = {}, adapters = {} } = {}) {
  const allAdapters = { ...createTestAdapters(), ...adapters };
  const onNavigate = jest.fn();
  render(
    <AppProviders adapters={allAdapters}>
      <NavigationContainer
        ref={navigationRef}
        onUnhandledAction={({ payload }) => onNavigate(payload)}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="ScreenUnderTest" component={Screen} initialParams={params} />
        </Stack.Navigator>
      </NavigationContainer>
    </AppProviders>,
  );
  return { adapters: allAdapters, onNavigate };
}
