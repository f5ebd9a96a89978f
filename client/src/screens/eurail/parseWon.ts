const WON_UNIT = /^(₩|KRW)\s*|\s*(원|KRW|won)$/gi;
const WHOLE_NUMBER = /^(\d+|\d{1,3}([,. ]\d{3})+)$/;

/** Reads "450000", "450,000" or "₩450,000". Null for anything else, such as a price with cents. */
export function parseWon(text: string): number | null {
  const digits = text.normalize("NFKC").trim().replace(WON_UNIT, "");
  return WHOLE_NUMBER.test(digits) ? Number(digits.replace(/\D/g, "")) : null;
}
