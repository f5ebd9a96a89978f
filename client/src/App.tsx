import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { AppProviders } from "./AppProviders";
import type { Adapters } from "./adapters";
import { AppNavigation } from "./navigation/AppNavigation";
import { startApp } from "./startup";

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }) {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void startApp(adapters).finally(() => setIsStarted(true));
  }, [adapters]);

  if (!isStarted) return null;
  return (
    <AppProviders adapters={adapters}>
      <StatusBar style="dark" />
      <AppNavigation />
    </AppProviders>
  );
}
