import { type Currency, findCurrency } from "./currencies";

const MAX_AMOUNT = 1e9;
const MAX_URL_LENGTH = 2000;

/** "₩120,000", "12만 원", "39,90" or "1'234.50" as a decimal string; null if it is no amount. */
export function parseAmount(text: string): string | null {
  const { digits, unit } = splitPrice(text);
  if (unit && !findCurrency(unit)) return null;
  const [, whole, cents = "0", tenThousands] =
    digits.match(/^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,](\d{1,2}))?(만)?$/) ?? [];
  if (!whole) return null;
  const amount = Number(`${whole.replace(/\D/g, "")}.${cents}`) * (tenThousands ? 10_000 : 1);
  return amount < MAX_AMOUNT ? amount.toFixed(2).replace(/\.00$/, "") : null;
}

/** The currency that `text` names, as in "£45" or "1200 Kč". */
export function parseCurrency(text: string): Currency | undefined {
  return findCurrency(splitPrice(text).unit);
}

function splitPrice(text: string): { digits: string; unit: string } {
  const compact = text.normalize("NFKC").replace(/[\s'’]/g, "");
  const [, prefix = "", digits = "", suffix = ""] = compact.match(/^(\D*)([\d.,]*만?)(.*)$/) ?? [];
  return { digits, unit: prefix + suffix };
}

/** Adds https:// to a bare address. Null for anything but a web address. */
export function parseWebUrl(text: string): string | null {
  // An app's share sheet copies a sentence around the link.
  const [, scheme = "https", rest = text.trim()] = text.match(/\b(https?):\/\/(\S+)/i) ?? [];
  const url = `${scheme.toLowerCase()}://${rest}`;
  const isValid = /^[^\s/?#:@[\].]+(\.[^\s/?#:@[\].]+)+(:\d{1,4})?([/?#]\S*)?$/.test(rest);
  return isValid && url.length <= MAX_URL_LENGTH ? url : null;
}
