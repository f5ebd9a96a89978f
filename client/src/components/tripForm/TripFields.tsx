import PlaneLanding from "lucide-react-native/icons/plane-landing";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Column, Divider, FieldError, IconTile, Row, SectionHeader, Text } from "../../ui";
import { getToday } from "../../utils/dates";
import type { TripFormValues } from "../../utils/tripFormSchema";
import { hasNightFlight } from "../../utils/tripLimits";
import { getEndDate } from "../../utils/tripProgress";
import { CompanionsPicker } from "./CompanionsPicker";
import { DateCalendar } from "./DateCalendar";
import { DaysField } from "./DaysField";
import { PartyField } from "./PartyField";

type Props = {
  form: UseFormReturn<TripFormValues>;
  /** Where the calendar opens while no date is picked. */
  initialDate?: string;
};

/** Who goes, when and for how long. Its parent spaces the fields. */
export function TripFields({ form, initialDate = getToday() }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { companions, party, startDate, days } = form.watch();
  const endDate = startDate && getEndDate({ startDate, days });
  const changeOptions = { shouldDirty: true, shouldValidate: true };

  return (
    <>
      <SectionHeader title={t("tripForm.who")} />
      <CompanionsPicker
        value={companions}
        onChange={(nextCompanions) => {
          if (nextCompanions !== companions) form.setValue("party", null, changeOptions);
          form.setValue("companions", nextCompanions, changeOptions);
        }}
      />
      <PartyField
        companions={companions}
        value={party}
        onChange={(value) => form.setValue("party", value, changeOptions)}
      />

      <SectionHeader
        title={t("tripForm.when")}
        trailing={
          startDate && (
            <Text variant="labelSmall" color="accent">
              {format.date(startDate, "weekdayDayMonth")}
            </Text>
          )
        }
      />
      {form.formState.errors.startDate && <FieldError message={t("tripForm.startDateError")} />}
      <DateCalendar
        initialDate={startDate ?? initialDate}
        startDate={startDate}
        endDate={endDate}
        minDate={getToday()}
        onSelect={(date) => form.setValue("startDate", date, changeOptions)}
      />

      <DaysField value={days} onChange={(value) => form.setValue("days", value, changeOptions)}>
        {endDate ? (
          <>
            <Divider />
            <Row gap={12}>
              <IconTile icon={PlaneLanding} />
              <Column flex gap={2}>
                <Text variant="label">
                  {t("tripForm.backOn", { date: format.date(endDate, "weekdayDayMonth") })}
                </Text>
                <Text variant="bodySmall" color="muted">
                  {t(hasNightFlight(days) ? "tripForm.nightOnPlane" : "tripForm.shortTrip")}
                </Text>
              </Column>
            </Row>
          </>
        ) : null}
      </DaysField>
    </>
  );
}
