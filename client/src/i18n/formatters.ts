import { format } from "date-fns/format";
import { formatDistanceToNowStrict } from "date-fns/formatDistanceToNowStrict";
import { enUS } from "date-fns/locale/en-US";
import { ko } from "date-fns/locale/ko";
import { parseISO } from "date-fns/parseISO";
import type { TFunction } from "i18next";
import type { format as formatMessages } from "./messages";
import type { Language } from "./resources";

const MINUTE_MS = 60_000;

type DatePattern = keyof (typeof formatMessages)["en"]["patterns"];

export type Formatters = {
  language: Language;
  name: (named: { name: string; nameKo?: string | null }) => string;
  text: (text: Record<Language, string>) => string;
  /** `date` is a calendar date, "2027-05-09", or an ISO instant shown in the phone's zone. */
  date: (date: string, pattern?: DatePattern) => string;
  dateRange: (startDate: string, endDate: string, options?: { hasYear: boolean }) => string;
  /** `instant` is ISO, and in the past. */
  timeAgo: (instant: string) => string;
  month: (month: number) => string;
  duration: (minutes: number) => string;
  tripLength: (nights: number, days: number) => string;
  number: (value: number) => string;
  won: (amount: number) => string;
};

export function createFormatters(t: TFunction, language: Language): Formatters {
  const locale = language === "ko" ? ko : enUS;
  const numberFormat = new Intl.NumberFormat(language);

  function formatDate(date: string, pattern: DatePattern = "dayMonth"): string {
    return format(parseISO(date), t(`format.patterns.${pattern}`), { locale });
  }

  return {
    language,
    name: ({ name, nameKo }) => (language === "ko" && nameKo) || name,
    text: (text) => text[language],
    date: formatDate,
    dateRange(startDate, endDate, options) {
      const full = options?.hasYear ? "dayMonthYear" : "dayMonth";
      if (startDate === endDate) return formatDate(startDate, full);
      const otherMonth = startDate.slice(0, 4) === endDate.slice(0, 4) ? "dayMonth" : full;
      const short = startDate.slice(0, 7) === endDate.slice(0, 7) ? "day" : otherMonth;
      // Korean states the shared year and month first, English last.
      const [start, end]: [DatePattern, DatePattern] =
        language === "ko" ? [full, short] : [short, full];
      return t("format.range", {
        start: formatDate(startDate, start),
        end: formatDate(endDate, end),
      });
    },
    timeAgo: (instant) =>
      Date.now() - parseISO(instant).getTime() < MINUTE_MS
        ? t("format.justNow")
        : formatDistanceToNowStrict(parseISO(instant), { locale, addSuffix: true }),
    month: (month) => format(new Date(2000, month - 1), t("format.patterns.month"), { locale }),
    duration(totalMinutes) {
      const hours = Math.floor(totalMinutes / 60);
      const minutes = totalMinutes % 60;
      if (hours === 0) return t("format.minutes", { minutes });
      return t(minutes === 0 ? "format.hours" : "format.hoursMinutes", { hours, minutes });
    },
    tripLength: (nights, days) =>
      t("format.tripLength", {
        nights: t("format.nights", { count: nights }),
        days: t("format.days", { count: days }),
      }),
    number: (value) => numberFormat.format(value),
    won: (amount) => t("format.won", { amount: numberFormat.format(amount) }),
  };
}
