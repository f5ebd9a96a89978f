import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { ErrorBoundary } from "../components/ErrorBoundary";
import { ErrorState } from "../components/ErrorState";
import { BackButton, NavigationHeader, Screen, ScrollBody } from "../ui";

/** Wraps every screen, so that a render error replaces only that screen. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ErrorBoundary renderFallback={(reset) => <FailedScreen onRetry={reset} />}>
      {children}
    </ErrorBoundary>
  );
}

function FailedScreen({ onRetry }: { onRetry: () => void }) {
  const navigation = useNavigation();
  return (
    <Screen>
      <NavigationHeader title="" leading={navigation.canGoBack() && <BackButton />} />
      <ScrollBody>
        <ErrorState error={null} onRetry={onRetry} />
      </ScrollBody>
    </Screen>
  );
}
