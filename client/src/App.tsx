import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { AppProviders } from "./AppProviders";
import type { Adapters } from "./adapters";
import { ErrorBoundary } from "./components/ErrorBoundary";
import { AppNavigation } from "./navigation/AppNavigation";
import { RestartScreen } from "./RestartScreen";
import { startApp } from "./startup";

void SplashScreen.preventAutoHideAsync();

export function App({ adapters }: { adapters: Adapters }) {
  const [status, setStatus] = useState<"starting" | "started" | "failed">("starting");

  useEffect(() => {
    startApp(adapters).then(
      () => setStatus("started"),
      (error: unknown) => {
        console.error("startApp failed.", error);
        setStatus("failed");
      },
    );
  }, [adapters]);

  if (status === "starting") return null;
  if (status === "failed") return <RestartScreen />;
  return (
    <ErrorBoundary renderFallback={() => <RestartScreen />}>
      <AppProviders adapters={adapters}>
        <StatusBar style="dark" />
        <AppNavigation />
      </AppProviders>
    </ErrorBoundary>
  );
}
