import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useContext } from "react";
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps } from "react-native";
import { colors, foregrounds } from "../tokens/colors";
import { fontFamilies } from "../tokens/typography";
import { IsInSheetContext } from "./Sheet";
import { MAX_FONT_SCALE } from "./Text";

/** An unframed input. Inside a sheet, it lifts the sheet above the keyboard. */
export function TextInput({ style, ...props }: TextInputProps) {
  const Input = useContext(IsInSheetContext) ? BottomSheetTextInput : NativeTextInput;
  return (
    <Input
      cursorColor={colors.accent}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={foregrounds.muted}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fontFamilies.regular, fontSize: 15, color: foregrounds.text, minWidth: 0 },
});
