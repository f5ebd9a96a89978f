import { TextInput } from "react-native";

// A text input in a bottom sheet calls this on blur. react-native-web has only its older name.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });
