import { createStaticNavigation, DefaultTheme } from "@react-navigation/native";
import { createURL } from "expo-linking";
import * as SplashScreen from "expo-splash-screen";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useAdapters } from "../adapters";
import { GuidePrefetcher } from "../components/guide/GuidePrefetcher";
import { useGuidebookCleanup } from "../hooks/useGuidebook";
import { useInboxSync } from "../hooks/useInbox";
import { usePurchaseRecovery } from "../hooks/usePacks";
import { useTokenRevocation, useUserSync } from "../hooks/useSession";
import { colors } from "../ui";
import { BookingEffects } from "./BookingEffects";
import { navigationRef } from "./navigationRef";
import { RootStack } from "./RootStack";
import { resumeInvitation } from "./resumeInvitation";

const Navigation = createStaticNavigation(RootStack);

const theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.page, primary: colors.accent },
};

export function AppNavigation() {
  const { apiUrl } = useAdapters();
  // Re-renders on a change of language, which recomputes the tab labels.
  useTranslation();
  useUserSync();
  useTokenRevocation();
  useInboxSync();
  usePurchaseRecovery();
  useGuidebookCleanup();
  const [isReady, setIsReady] = useState(false);
  return (
    <>
      <GuidePrefetcher />
      <Navigation
        ref={navigationRef}
        theme={theme}
        linking={{
          enabled: true,
          prefixes: [createURL("/"), apiUrl],
          config: { initialRouteName: "Main" },
        }}
        onReady={() => {
          resumeInvitation();
          setIsReady(true);
          SplashScreen.hide();
        }}
      />
      {isReady && <BookingEffects />}
    </>
  );
}
