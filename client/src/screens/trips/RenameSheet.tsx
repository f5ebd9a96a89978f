import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAction } from "../../hooks/useAction";
import { type Trip, updateTrip } from "../../sync";
import { Button, Sheet, TextField } from "../../ui";
import { MAX_TITLE_LENGTH } from "../../utils/tripLimits";

export function RenameSheet({ trip, onClose }: { trip: Trip; onClose: () => void }) {
  const { t } = useTranslation();
  const [snapshot] = useState(trip);
  const titleSchema = z
    .string()
    .trim()
    .min(1, t("trips.detail.nameRequired"))
    .refine(
      (title) => [...title].length <= MAX_TITLE_LENGTH,
      t("trips.detail.nameTooLong", { max: MAX_TITLE_LENGTH }),
    );
  const form = useForm({
    resolver: zodResolver(z.object({ title: titleSchema })),
    defaultValues: { title: snapshot.title },
  });
  const rename = useAction(async (title: string) => {
    if (title !== snapshot.title) await updateTrip(snapshot, { title });
    onClose();
  });
  const submitForm = form.handleSubmit(({ title }) => rename.mutate(title));

  return (
    <Sheet title={t("trips.detail.rename")} onClose={onClose}>
      <Controller
        control={form.control}
        name="title"
        render={({ field, fieldState }) => (
          <TextField
            autoFocus
            selectTextOnFocus
            label={t("trips.detail.nameLabel")}
            returnKeyType="done"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button label={t("common.save")} isLoading={rename.isPending} onPress={submitForm} />
    </Sheet>
  );
}
