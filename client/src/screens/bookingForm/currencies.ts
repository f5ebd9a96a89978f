/** The ECB publishes a rate for each, so the server converts them to won. */
export const CURRENCIES = [
  "KRW",
  "EUR",
  "CHF",
  "GBP",
  "CZK",
  "HUF",
  "PLN",
  "DKK",
  "NOK",
  "SEK",
  "ISK",
  "RON",
  "TRY",
  "USD",
] as const;

export type Currency = (typeof CURRENCIES)[number];

const CURRENCY_BY_SYMBOL: Record<string, Currency> = {
  "₩": "KRW",
  원: "KRW",
  "€": "EUR",
  유로: "EUR",
  "£": "GBP",
  KČ: "CZK",
  FT: "HUF",
  ZŁ: "PLN",
  "₺": "TRY",
  $: "USD",
};

/** The currency of a code such as "chf" or a symbol such as "£". */
export function findCurrency(unit: string): Currency | undefined {
  const name = unit.toUpperCase();
  return CURRENCIES.find((code) => code === name) ?? CURRENCY_BY_SYMBOL[name];
}
