import { getStringAsync } from "expo-clipboard";
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste";
import MailOpen from "lucide-react-native/icons/mail-open";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import type { SignInResult } from "../../api/account";
import { hasErrorStatus } from "../../api/errors";
import { OfflineBanner } from "../../components/OfflineBanner";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import {
  Button,
  Column,
  FieldError,
  IconTile,
  IllustratedMessage,
  LinkButton,
  Row,
  showToast,
  Text,
} from "../../ui";
import { CODE_LENGTH, CodeField, extractCode } from "./CodeField";
import { useCountdown } from "./useCountdown";
import { useRequestCode, useVerifyCode } from "./useSignIn";

const RESEND_DELAY_SECONDS = 30;

type Props = {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (result: SignInResult) => void;
};

export function CodeStep({ email, onChangeEmail, onSignedIn }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const [code, setCode] = useState("");
  const verify = useVerifyCode(email);
  const resend = useRequestCode();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const error = verify.error ?? resend.error;

  function changeCode(nextCode: string): void {
    if (verify.isPending) return;
    setCode(nextCode);
    verify.reset();
    if (nextCode.length < CODE_LENGTH) return;
    verify.mutate(nextCode, {
      onSuccess: onSignedIn,
      // After a network failure the code is still good, so it stays.
      onError: (cause) => hasErrorStatus(cause, 422) && setCode(""),
    });
  }

  async function pasteCode(): Promise<void> {
    const pastedCode = extractCode(await getStringAsync());
    if (pastedCode.length === CODE_LENGTH) changeCode(pastedCode);
    else showToast({ message: t("signIn.code.nothingToPaste") });
  }

  function resendCode(): void {
    changeCode("");
    resend.mutate(email, {
      onSuccess() {
        countdown.restart();
        showToast({ message: t("signIn.code.resent") });
      },
    });
  }

  return (
    <>
      <IllustratedMessage
        illustration={<IconTile icon={MailOpen} size={64} isRound isOnTint />}
        title={t("signIn.code.title")}
        message={t("signIn.code.message", { email })}
      />
      <OfflineBanner message={t("signIn.offline")} />
      <Column gap={8}>
        <CodeField code={code} hasError={verify.isError} onChange={changeCode} />
        {error && <FieldError message={getErrorMessage(error)} />}
      </Column>
      {code.length === CODE_LENGTH ? (
        <Button
          label={t("signIn.action")}
          isLoading={verify.isPending}
          onPress={() => changeCode(code)}
        />
      ) : (
        <Button
          label={t("signIn.code.paste")}
          icon={ClipboardPaste}
          variant="secondary"
          onPress={pasteCode}
        />
      )}
      <Row gap={16} justify="space-between" wrap>
        <LinkButton label={t("signIn.code.changeEmail")} onPress={onChangeEmail} />
        {countdown.seconds > 0 || resend.isPending ? (
          <Text variant="bodySmall" color="muted">
            {resend.isPending
              ? t("signIn.code.sending")
              : t("signIn.code.resendIn", { seconds: countdown.seconds })}
          </Text>
        ) : (
          <LinkButton label={t("signIn.code.resend")} onPress={resendCode} />
        )}
      </Row>
    </>
  );
}
