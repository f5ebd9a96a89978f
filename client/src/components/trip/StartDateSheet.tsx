import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";
import { Button, Sheet, Text } from "../../ui";
import { getToday } from "../../utils/dates";
import { getEndDate } from "../../utils/tripProgress";
import { DateCalendar } from "../tripForm/DateCalendar";

type Props = {
  days: number;
  /** Selected at first, unless it has passed. */
  initialDate?: string;
  submitLabel: string;
  isSubmitting?: boolean;
  onSubmit: (startDate: string) => void;
  onClose: () => void;
};

/** Asks for the departure date of a route whose length is fixed. */
export function StartDateSheet({ days, initialDate, onSubmit, onClose, ...props }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = getToday();
  const [startDate, setStartDate] = useState(
    initialDate && initialDate >= today ? initialDate : null,
  );
  const endDate = startDate && getEndDate({ startDate, days });
  return (
    <Sheet title={t("tripForm.when")} background="page" onClose={onClose}>
      <DateCalendar
        initialDate={startDate ?? today}
        startDate={startDate}
        endDate={endDate}
        minDate={today}
        onSelect={setStartDate}
      />
      <Text variant="bodySmall" color="muted" align="center">
        {endDate
          ? t("tripForm.backOn", { date: format.date(endDate, "weekdayDayMonth") })
          : t("tripForm.startDateError")}
      </Text>
      <Button
        label={props.submitLabel}
        isDisabled={!startDate}
        isLoading={props.isSubmitting}
        onPress={() => startDate && onSubmit(startDate)}
      />
    </Sheet>
  );
}
