import { useTranslation } from "react-i18next";
import type { Schemas } from "../../api/types";
import { useFormat } from "../../hooks/useFormat";

const MIN_ADULT_AGE = 18;

type PriceLabels = {
  party: (party: Schemas["Party"]) => string;
  validity: (validity: Schemas["PassValidity"]) => string;
  dates: (dates: string[]) => string;
  euroRate: (rates: Schemas["QuoteRates"]) => string;
  rateDate: (rates: Schemas["QuoteRates"]) => string;
  range: (range: Schemas["PriceRange"]) => string;
};

export function usePriceLabels(): PriceLabels {
  const { t } = useTranslation();
  const format = useFormat();
  return {
    party({ ages }) {
      const adultCount = ages.filter((age) => age >= MIN_ADULT_AGE).length;
      const childCount = ages.length - adultCount;
      return [
        adultCount && t("quote.adults", { count: adultCount }),
        childCount && t("quote.children", { count: childCount }),
      ]
        .filter(Boolean)
        .join(", ");
    },
    validity({ days, months, travelDays }) {
      if (travelDays) return t("eurail.validity.flexi", { days: travelDays, count: months });
      if (months) return t("eurail.validity.months", { count: months });
      return t("eurail.validity.days", { days });
    },
    dates: (dates) => dates.map((date) => format.date(date)).join(", "),
    euroRate: (rates) => `€1 = ${format.won(Math.round(Number(rates.wonPerEuro)))}`,
    rateDate: ({ rateDate, isStale }) =>
      t(isStale ? "quote.staleRateDate" : "quote.rateDate", {
        date: format.date(rateDate, "dayMonthYear"),
      }),
    range: ({ lowKrw, highKrw }) =>
      t("format.range", { start: format.won(lowKrw), end: format.won(highKrw) }),
  };
}
