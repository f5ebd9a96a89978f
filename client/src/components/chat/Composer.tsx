import ArrowUp from "lucide-react-native/icons/arrow-up";
import WifiOff from "lucide-react-native/icons/wifi-off";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions } from "react-native";
import { useIsOnline } from "../../hooks/useIsOnline";
import {
  Column,
  colors,
  FieldError,
  Icon,
  IconButton,
  MAX_FONT_SCALE,
  Row,
  Text,
  TextInput,
  useBottomPadding,
} from "../../ui";

const LINE_HEIGHT = 20;
const INPUT_PADDING = 10;

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  /** Receives the trimmed text. The caller clears `value`. */
  onSend: (text: string) => void;
  /** Also the input's accessibility label. */
  placeholder: string;
  /** In code points, as the server counts. */
  maxLength: number;
  isSendDisabled?: boolean;
  /** A button before the input. */
  leading?: ReactNode;
  /** Shown above the input. */
  header?: ReactNode;
  autoFocus?: boolean;
};

/** The last child of a `ChatBody`. Offline, it keeps the text and disables send. */
export function Composer({ value, onChangeText, onSend, placeholder, maxLength, ...props }: Props) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const paddingBottom = useBottomPadding();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const singleLineHeight = LINE_HEIGHT * fontScale + 2 * INPUT_PADDING;
  const text = value.trim();
  const isTooLong = [...text].length > maxLength;
  return (
    <Column gap={8} paddingX={12} style={[styles.bar, { paddingBottom }]}>
      {props.header}
      {!isOnline && (
        <Row role="status" gap={6} justify="center">
          <Icon icon={WifiOff} size={14} color="muted" />
          <Text variant="caption" color="muted">
            {t("composer.offline")}
          </Text>
        </Row>
      )}
      {isTooLong && <FieldError message={t("composer.tooLong", { maxLength })} />}
      <Row gap={8} align="flex-end">
        {props.leading}
        <TextInput
          multiline
          autoFocus={props.autoFocus}
          accessibilityLabel={placeholder}
          placeholder={placeholder}
          value={value}
          onChangeText={onChangeText}
          style={[styles.input, value === "" && { height: singleLineHeight }]}
        />
        <IconButton
          icon={ArrowUp}
          variant="primary"
          accessibilityLabel={t("composer.send")}
          isDisabled={!isOnline || text === "" || isTooLong || props.isSendDisabled}
          onPress={() => onSend(text)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  input: {
    flex: 1,
    minHeight: 40,
    maxHeight: 120,
    paddingHorizontal: 14,
    paddingVertical: INPUT_PADDING,
    lineHeight: LINE_HEIGHT,
    borderRadius: 20,
    backgroundColor: colors.fill,
  },
});
