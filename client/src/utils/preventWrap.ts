/** Joins the words with no-break spaces, so that a line of several facts wraps between them. */
export function preventWrap(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}
