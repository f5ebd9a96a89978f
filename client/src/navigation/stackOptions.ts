import { type StackNavigationOptions, TransitionPresets } from "@react-navigation/stack";

export const stackOptions: StackNavigationOptions = { headerShown: false, cardStyle: { flex: 1 } };

/** A full-screen modal that slides up. */
export const promptOptions: StackNavigationOptions = TransitionPresets.ModalSlideFromBottomIOS;
