import { zodResolver } from "@hookform/resolvers/zod";
import Trash from "lucide-react-native/icons/trash";
import type { ComponentProps, ReactNode } from "react";
import { FormProvider, useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useAction } from "../../hooks/useAction";
import { useCities } from "../../hooks/useCatalog";
import { useFormExit } from "../../hooks/useFormExit";
import type { Trip } from "../../sync";
import {
  Button,
  Card,
  Footer,
  ListCard,
  ListRow,
  NavigationHeader,
  Screen,
  ScrollBody,
  TextField,
} from "../../ui";
import { parseTime } from "../../utils/time";
import { listStopDays } from "../../utils/tripDays";
import { DayField } from "./DayField";
import { PositionField } from "./PositionField";
import {
  createItemSchema,
  getFormValues,
  type ItemFields,
  type ItemFormValues,
  type ItemKind,
} from "./schema";

type Props = {
  trip: Trip;
  title: string;
  kind: ItemKind;
  initial: ItemFields;
  header?: ReactNode;
  /** Resolves to false to keep the form open. */
  onSave: (fields: ItemFields) => Promise<boolean>;
  onRemove?: () => Promise<void>;
};

export function ItemForm({ trip, title, kind, initial, header, onSave, onRemove }: Props) {
  const { t } = useTranslation();
  const { getCity } = useCities();
  const form = useForm({
    resolver: zodResolver(createItemSchema(t, kind, initial)),
    defaultValues: getFormValues(initial),
  });
  const { stopId } = useWatch({ control: form.control, name: "day" });
  const stop = trip.stops.find(({ id }) => id === stopId) ?? trip.stops[0];
  const save = useAction(onSave);
  const remove = useAction(async () => onRemove?.());
  const isDone = save.data === true || remove.isSuccess;

  useFormExit({ isDirty: form.formState.isDirty, isSaved: isDone });

  const noteField = (
    <Field
      multiline
      name="note"
      label={t(kind === "note" ? "itinerary.form.note" : "itinerary.form.optionalNote")}
      placeholder={t("itinerary.form.notePlaceholder")}
      autoFocus={kind === "note" && !initial.note}
    />
  );
  return (
    <FormProvider {...form}>
      <Screen>
        <NavigationHeader title={title} subtitle={trip.title} />
        <ScrollBody>
          {header}
          <Card gap={16}>
            {kind === "note" && noteField}
            {kind === "ownPlace" && (
              <>
                <Field name="name" label={t("itinerary.form.name")} />
                <PositionField city={getCity(stop?.cityId ?? "")} />
              </>
            )}
            <Field
              name="time"
              label={t("itinerary.form.time")}
              hint={t("itinerary.form.timeHint")}
              placeholder="--:--"
              keyboardType="numbers-and-punctuation"
              onBlur={() => {
                const time = parseTime(form.getValues("time"));
                if (time) form.setValue("time", time, { shouldDirty: true });
              }}
            />
            {kind !== "note" && noteField}
          </Card>
          <ListCard inset={48}>
            <DayField days={listStopDays(trip)} />
            {onRemove && (
              <ListRow
                icon={Trash}
                color="danger"
                title={t("itinerary.form.remove")}
                trailing={false}
                onPress={remove.mutate}
              />
            )}
          </ListCard>
        </ScrollBody>
        <Footer>
          <Button
            flex
            label={t("common.save")}
            isLoading={save.isPending || isDone}
            onPress={form.handleSubmit((fields) => save.mutate(fields))}
          />
        </Footer>
      </Screen>
    </FormProvider>
  );
}

type FieldName = "name" | "time" | "note";

function Field({ name, ...props }: ComponentProps<typeof TextField> & { name: FieldName }) {
  const { field, fieldState } = useController<ItemFormValues, FieldName>({ name });
  return (
    <TextField
      value={field.value}
      error={fieldState.error?.message}
      onChangeText={field.onChange}
      {...props}
    />
  );
}
