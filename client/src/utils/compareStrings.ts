/** Orders ISO dates and ids. On Android, each `localeCompare` calls into Java's collator. */
export function compareStrings(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
