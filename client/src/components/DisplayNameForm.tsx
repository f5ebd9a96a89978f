import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useErrorMessage } from "../hooks/useErrorMessage";
import { useUpdateUser } from "../hooks/useSession";
import { Button, Column, TextField } from "../ui";

const MAX_NAME_LENGTH = 40;

const formSchema = z.object({
  displayName: z
    .string()
    .trim()
    .refine((name) => name !== "" && [...name].length <= MAX_NAME_LENGTH),
});

type Props = { initialName: string; submitLabel: string; onSaved: () => void };

export function DisplayNameForm({ initialName, submitLabel, onSaved }: Props) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const update = useUpdateUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: initialName },
  });
  const submitName = handleSubmit((changes) => update.mutate(changes, { onSuccess: onSaved }));
  const saveError = update.error ? getErrorMessage(update.error) : undefined;

  return (
    <Column gap={16}>
      <Controller
        control={control}
        name="displayName"
        render={({ field, fieldState }) => (
          <TextField
            label={t("signIn.name.label")}
            hint={t("signIn.name.hint")}
            error={
              fieldState.invalid ? t("signIn.name.invalid", { max: MAX_NAME_LENGTH }) : saveError
            }
            value={field.value}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitName()}
            autoComplete="nickname"
            autoFocus
            returnKeyType="done"
          />
        )}
      />
      <Button label={submitLabel} isLoading={update.isPending} onPress={submitName} />
    </Column>
  );
}
