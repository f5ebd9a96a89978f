import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Card } from "../../ui";
import { INCHEON_ID, isTransport } from "../../utils/segments";
import { FormTextField } from "./fields";
import { PriceFields } from "./PriceFields";
import type { BookingFormValues } from "./schema";

export function DetailFields() {
  const { t } = useTranslation();
  const { watch, formState } = useFormContext<BookingFormValues>();
  const [type, status, fromCityId] = watch(["type", "status", "fromCityId"]);
  const { errors } = formState;
  const isRoundTrip = type === "flight" && fromCityId === INCHEON_ID;
  // A field with an error stays visible, or the form could not be saved.
  const hasPurchaseFields =
    status === "booked" || errors.amount || errors.reference || errors.carrier;
  return (
    <>
      {hasPurchaseFields && (
        <Card gap={12}>
          <FormTextField
            name="reference"
            label={t("bookings.fields.reference")}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          {(isTransport({ type }) || errors.carrier) && (
            <FormTextField name="carrier" label={t("bookings.fields.carrier")} />
          )}
          <PriceFields
            hint={t(isRoundTrip ? "bookings.fields.roundTripHint" : "bookings.fields.priceHint")}
          />
        </Card>
      )}
      <Card gap={12}>
        {(type === "stay" || errors.position) && (
          <FormTextField
            name="position"
            label={t("bookings.fields.position")}
            hint={t("bookings.fields.positionHint")}
            placeholder="48.8566, 2.3522"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
        <FormTextField
          name="url"
          label={t("bookings.fields.url")}
          placeholder="https://"
          keyboardType="url"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <FormTextField name="note" label={t("bookings.fields.note")} multiline />
      </Card>
    </>
  );
}
