import { zodResolver } from "@hookform/resolvers/zod";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { z } from "zod";
import { useFormat } from "../../hooks/useFormat";
import { Button, Sheet, TextField } from "../../ui";
import { parseWon } from "./parseWon";
import { type EurailSegment, useSegmentTitle } from "./SegmentRow";

const MAX_FARE_KRW = 100_000_000;

type Props = {
  segment: EurailSegment;
  /** Null returns to the estimate. */
  onSave: (fareKrw: number | null) => void;
  onRemoveDayTrip: () => void;
  onClose: () => void;
};

export function FareSheet({ segment, onSave, onRemoveDayTrip, onClose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const fareSchema = z
    .string()
    .transform(parseWon)
    .pipe(
      z
        .number(t("eurail.fare.invalid"))
        .max(MAX_FARE_KRW, t("eurail.fare.tooHigh", { max: format.won(MAX_FARE_KRW) })),
    );
  const form = useForm({
    resolver: zodResolver(z.object({ fare: fareSchema })),
    defaultValues: { fare: format.number(segment.fareKrw) },
  });

  function saveFare(fareKrw: number | null): void {
    onSave(fareKrw === segment.estimateKrw ? null : fareKrw);
    onClose();
  }

  const submitForm = form.handleSubmit(({ fare }) => saveFare(fare));
  return (
    <Sheet title={useSegmentTitle(segment)} onClose={onClose}>
      <Controller
        control={form.control}
        name="fare"
        render={({ field, fieldState }) => (
          <TextField
            selectTextOnFocus
            keyboardType="number-pad"
            label={t("eurail.fare.label")}
            hint={t("eurail.fare.hint", { amount: format.won(segment.estimateKrw) })}
            value={field.value}
            error={fieldState.error?.message}
            onChangeText={field.onChange}
            onSubmitEditing={() => submitForm()}
          />
        )}
      />
      <Button label={t("common.save")} onPress={submitForm} />
      {segment.isCorrected && (
        <Button
          label={t("eurail.fare.reset")}
          variant="secondary"
          size="medium"
          onPress={() => saveFare(null)}
        />
      )}
      {segment.dayTrip && (
        <Button
          label={t("eurail.dayTrip.remove")}
          variant="danger"
          size="medium"
          onPress={() => {
            onRemoveDayTrip();
            onClose();
          }}
        />
      )}
    </Sheet>
  );
}
