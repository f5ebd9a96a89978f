/** Ends before Hangul, because a Korean particle follows a link without a space. */
const LINK_PATTERN = /(https?:\/\/[\w\-.~:/?#@!$&*+,;=%]*[\w/=#-])/;

/** `text` in order, as plain runs and web addresses. */
export function splitLinks(text: string): { text: string; isLink: boolean }[] {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => ({ text: part, isLink: index % 2 === 1 }))
    .filter((part) => part.text !== "");
}
