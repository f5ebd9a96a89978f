import { useTranslation } from "react-i18next";
import type { City } from "../../api/catalog";
import { type Card, listCardCityIds } from "../../hooks/useCards";
import { useCities } from "../../hooks/useCatalog";
import { useFormat } from "../../hooks/useFormat";

type CardCaption = { title: string; cities: City[]; countryNames: string; usualStay: string };

/** What both sides of a postcard say. A region sums its base cities. */
export function useCardCaption(card: Card): CardCaption {
  const { t } = useTranslation();
  const format = useFormat();
  const { getCities, getCountryName } = useCities();
  const cities = getCities(listCardCityIds(card));
  const min = cities.reduce((total, city) => total + Math.max(city.nights.min, 1), 0);
  const max = cities.reduce((total, city) => total + city.nights.usual, 0);
  return {
    title: format.name(card).toUpperCase(),
    cities,
    countryNames: [...new Set(cities.map((city) => getCountryName(city.country)))].join(", "),
    usualStay:
      min < max ? t("format.nightsRange", { min, max }) : t("format.nights", { count: max }),
  };
}
