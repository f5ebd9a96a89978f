import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { hasErrorCode } from "../../api/errors";
import { OfflineBanner } from "../../components/OfflineBanner";
import { PosterFan } from "../../components/PostcardScreen";
import { useErrorMessage } from "../../hooks/useErrorMessage";
import { useIsOnline } from "../../hooks/useIsOnline";
import { Button, Column, IllustratedMessage, TextField } from "../../ui";
import { TermsNotice } from "./TermsNotice";
import { useRequestCode } from "./useSignIn";

// Catches slips only; the server decides what an address is.
const formSchema = z.object({
  email: z
    .string()
    .normalize("NFKC")
    .trim()
    .regex(/^\S+@\S+\.\S+$/),
});

type Props = { initialEmail: string; message: string; onCodeSent: (email: string) => void };

export function EmailStep({ initialEmail, message, onCodeSent }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOnline = useIsOnline();
  const request = useRequestCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: initialEmail },
  });
  const submitEmail = handleSubmit(({ email }) => {
    if (!request.isPending) request.mutate(email, { onSuccess: () => onCodeSent(email) });
  });

  function getFieldError(isInvalid: boolean): string | undefined {
    if (isInvalid || hasErrorCode(request.error, "invalid_input")) return t("signIn.email.invalid");
    return request.error ? getErrorMessage(request.error) : undefined;
  }

  return (
    <>
      <IllustratedMessage
        illustration={<PosterFan cityIds={["interlaken", "paris", "rome"]} />}
        title={t("signIn.title")}
        message={message}
      />
      <OfflineBanner message={t("signIn.offline")} />
      <Column gap={16}>
        <Controller
          control={control}
          name="email"
          render={({ field, fieldState }) => (
            <TextField
              label={t("signIn.email.label")}
              hint={t("signIn.email.hint")}
              error={getFieldError(fieldState.invalid)}
              placeholder={t("signIn.email.placeholder")}
              value={field.value}
              onChangeText={field.onChange}
              onSubmitEditing={() => submitEmail()}
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              inputMode="email"
              returnKeyType="send"
            />
          )}
        />
        <Button
          label={t("signIn.email.submit")}
          isDisabled={!isOnline}
          isLoading={request.isPending}
          onPress={submitEmail}
        />
        <TermsNotice />
      </Column>
    </>
  );
}
