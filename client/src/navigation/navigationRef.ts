import { createNavigationContainerRef } from "@react-navigation/native";

/** Navigates from outside a screen, as after a 401 or a tapped notification. */
export const navigationRef = createNavigationContainerRef();
