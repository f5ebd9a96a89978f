const MAX_AMOUNT = 1e9;
const MAX_URL_LENGTH = 2000;

/** "₩120,000", "12만 원", "39,90" or "1'234.50" as a decimal string; null if it is no amount. */
export function parseAmount(text: string): string | null {
  const compact = text.normalize("NFKC").replace(/[\s'’₩€원]|KRW|EUR|CHF/gi, "");
  const [, whole, cents = "0", unit] =
    compact.match(/^(\d+|\d{1,3}(?:[.,]\d{3})+)(?:[.,](\d{1,2}))?(만)?$/) ?? [];
  if (!whole) return null;
  const amount = Number(`${whole.replace(/\D/g, "")}.${cents}`) * (unit ? 10_000 : 1);
  return amount < MAX_AMOUNT ? amount.toFixed(2).replace(/\.00$/, "") : null;
}

/** Adds https:// to a bare address. Null for anything but a web address. */
export function parseWebUrl(text: string): string | null {
  // An app's share sheet copies a sentence around the link.
  const [, scheme = "https", rest = text.trim()] = text.match(/\b(https?):\/\/(\S+)/i) ?? [];
  const url = `${scheme.toLowerCase()}://${rest}`;
  const isValid = /^[^\s/?#:@[\].]+(\.[^\s/?#:@[\].]+)+(:\d{1,4})?([/?#]\S*)?$/.test(rest);
  return isValid && url.length <= MAX_URL_LENGTH ? url : null;
}
