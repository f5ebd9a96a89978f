import { useState } from "react";
import { useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DateCalendar } from "../../components/tripForm/DateCalendar";
import { useFormat } from "../../hooks/useFormat";
import { Column, Row, Sheet, Text } from "../../ui";
import { addCalendarDays, countDaysBetween } from "../../utils/dates";
import { isTransport } from "../../utils/segments";
import { parseTime } from "../../utils/time";
import { FormTextField, PickerField } from "./fields";
import type { BookingFormValues } from "./schema";

type End = "start" | "end";

const LABEL_KEYS = {
  transport: { start: "departs", end: "arrives" },
  stay: { start: "checkIn", end: "checkOut" },
  activity: { start: "starts", end: "ends" },
} as const;

type Props = {
  /** Locks the dates, which the route decides until the segment is booked. */
  followsRoute: boolean;
  onPickDate: () => void;
};

export function ScheduleFields({ followsRoute, onPickDate }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { watch, setValue, formState } = useFormContext<BookingFormValues>();
  const [type, startDate, endDate] = watch(["type", "startDate", "endDate"]);
  const [openEnd, setOpenEnd] = useState<End | null>(null);
  const dates = { start: startDate, end: endDate };
  const kind = type === "stay" ? "stay" : isTransport({ type }) ? "transport" : "activity";
  const getLabel = (end: End, field: "date" | "time") =>
    t(`bookings.fields.${field}`, { end: t(`bookings.ends.${LABEL_KEYS[kind][end]}`) });

  function selectDate(date: string): void {
    const options = { shouldDirty: true, shouldValidate: formState.isSubmitted };
    if (openEnd === "start") {
      setValue("startDate", date, options);
      setValue("endDate", addCalendarDays(date, countDaysBetween(startDate, endDate)), options);
    } else {
      setValue("endDate", date, options);
    }
    onPickDate();
    setOpenEnd(null);
  }

  return (
    <>
      {(["start", "end"] as const).map((end) => (
        <Row key={end} gap={8} align="flex-start">
          <PickerField
            label={getLabel(end, "date")}
            value={format.date(dates[end], "weekdayDayMonth")}
            error={formState.errors[`${end}Date`]?.message}
            isDisabled={followsRoute}
            onPress={() => setOpenEnd(end)}
          />
          <Column flex>
            <FormTextField
              name={`${end}Time`}
              label={getLabel(end, "time")}
              placeholder="--:--"
              keyboardType="numbers-and-punctuation"
              normalize={parseTime}
            />
          </Column>
        </Row>
      ))}
      <Text variant="caption" color="muted">
        {t(followsRoute ? "bookings.fields.followsRoute" : "bookings.fields.localTimes")}
      </Text>
      {openEnd && (
        <Sheet title={getLabel(openEnd, "date")} background="page" onClose={() => setOpenEnd(null)}>
          <DateCalendar
            initialDate={dates[openEnd]}
            startDate={startDate}
            endDate={endDate}
            minDate={openEnd === "end" ? startDate : undefined}
            onSelect={selectDate}
          />
        </Sheet>
      )}
    </>
  );
}
