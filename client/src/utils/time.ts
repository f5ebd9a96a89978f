const TIME_PATTERN =
  /^(오전|오후|아침|저녁)?(\d{1,2})(?:[:.h시]?(\d{2})|시(\d)(?=분)|시(반)|[h시])?분?(am|pm)?$/;
const AFTERNOON_MARKERS = ["pm", "오후", "저녁"];

/** "9", "930", "9.30", "9h30", "9:30 pm" or "오후 9시 반" as HH:MM; null if it is no time of day. */
export function parseTime(text: string): string | null {
  const compact = text
    .normalize("NFKC")
    .toLowerCase()
    .replace(/\s/g, "")
    .replace(/([ap])\.m\.?$/, "$1m");
  const [, prefix, hourText, twoDigits, oneDigit, half, suffix] = compact.match(TIME_PATTERN) ?? [];
  if (!hourText || (prefix && suffix)) return null;
  const marker = prefix ?? suffix;
  const minute = half ? 30 : Number(twoDigits ?? oneDigit ?? 0);
  const isAfternoon = marker !== undefined && AFTERNOON_MARKERS.includes(marker);
  let hour = Number(hourText);
  if (marker && hour <= 12) hour = (hour % 12) + (isAfternoon ? 12 : 0);
  if (hour > (marker && !isAfternoon ? 11 : 23) || minute > 59) return null;
  return [hour, minute].map((part) => String(part).padStart(2, "0")).join(":");
}
