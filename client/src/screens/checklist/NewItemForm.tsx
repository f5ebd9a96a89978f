import { zodResolver } from "@hookform/resolvers/zod";
import { randomUUID } from "expo-crypto";
import Plus from "lucide-react-native/icons/plus";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useAction } from "../../hooks/useAction";
import { createChecklistItem, type Trip } from "../../sync";
import { Button, Card, Chip, Row, TextField } from "../../ui";
import { createTextSchema } from "../../utils/textSchema";
import { MAX_TITLE_LENGTH } from "../../utils/tripLimits";

const IDEAS = ["insurance", "sim", "card", "medicine"] as const;

export function NewItemForm({ trip }: { trip: Trip }) {
  const { t } = useTranslation();
  const textSchema = createTextSchema(t, MAX_TITLE_LENGTH).min(1, t("checklist.textRequired"));
  const form = useForm({
    resolver: zodResolver(z.object({ text: textSchema })),
    defaultValues: { text: "" },
  });
  const addition = useAction((text: string) =>
    createChecklistItem(trip.id, { id: randomUUID(), text, isDone: false }),
  );
  const submitForm = form.handleSubmit(({ text }) =>
    addition.mutate(text, { onSuccess: () => form.reset() }),
  );
  const ideas = IDEAS.map((idea) => t(`checklist.ideas.${idea}`)).filter(
    (idea) => !trip.checklist.some(({ text }) => text === idea),
  );

  return (
    <Card gap={12}>
      <Controller
        control={form.control}
        name="text"
        render={({ field, fieldState }) => (
          <TextField
            label={t("checklist.newItem")}
            placeholder={t("checklist.placeholder")}
            returnKeyType="done"
            submitBehavior="submit"
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      {form.watch("text") ? (
        <Button
          label={t("checklist.add")}
          size="medium"
          isLoading={addition.isPending}
          onPress={submitForm}
        />
      ) : (
        ideas.length > 0 && (
          <Row wrap gap={8}>
            {ideas.map((idea) => (
              <Chip
                key={idea}
                label={idea}
                icon={Plus}
                isOnSurface
                onPress={() => addition.mutate(idea)}
              />
            ))}
          </Row>
        )
      )}
    </Card>
  );
}
