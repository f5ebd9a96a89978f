import { atom, getDefaultStore, useAtom } from "jotai";
import { useTranslation } from "react-i18next";
import { Keyboard, Modal, StyleSheet, View } from "react-native";
import { colors } from "../tokens/colors";
import { radii } from "../tokens/layout";
import { Button } from "./Button";
import { Card } from "./Card";
import { Column } from "./Stack";
import { Text } from "./Text";

type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

const confirmationAtom = atom<(Confirmation & { resolve: (answer: boolean) => void }) | null>(null);

/** Resolves to true if the user confirms. */
export function confirmAction(confirmation: Confirmation): Promise<boolean> {
  Keyboard.dismiss();
  return new Promise((resolve) => {
    getDefaultStore().set(confirmationAtom, { ...confirmation, resolve });
  });
}

export function DialogHost() {
  const { t } = useTranslation();
  const [confirmation, setConfirmation] = useAtom(confirmationAtom);
  if (!confirmation) return null;

  function closeDialog(isConfirmed: boolean): void {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      onRequestClose={() => closeDialog(false)}
    >
      <View style={styles.backdrop}>
        <Card role="alertdialog" padding={20} gap={20} style={styles.card}>
          <Column gap={8}>
            <Text variant="title3" role="heading">
              {confirmation.title}
            </Text>
            {confirmation.message ? <Text color="muted">{confirmation.message}</Text> : null}
          </Column>
          <Column gap={8}>
            <Button
              label={confirmation.confirmLabel}
              variant={confirmation.isDestructive ? "danger" : "primary"}
              onPress={() => closeDialog(true)}
            />
            <Button
              label={confirmation.cancelLabel ?? t("common.cancel")}
              variant="surface"
              size="medium"
              onPress={() => closeDialog(false)}
            />
          </Column>
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: "center", padding: 28, backgroundColor: colors.backdrop },
  card: { borderRadius: radii.sheet },
});
