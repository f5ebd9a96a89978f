import { useTranslation } from "react-i18next";
import type { Segment } from "../sync";
import { INCHEON_ID } from "../utils/segments";
import { useCities } from "./useCatalog";

type SegmentText = {
  getCityName: (cityId: string) => string;
  getTitle: (segment: Pick<Segment, "type" | "title" | "fromCityId" | "toCityId">) => string;
};

export function useSegmentText(): SegmentText {
  const { t } = useTranslation();
  const cities = useCities();
  const getCityName = (cityId: string) =>
    cityId === INCHEON_ID ? t("bookings.incheon") : cities.getCityName(cityId);
  return {
    getCityName,
    getTitle({ type, title, fromCityId, toCityId }) {
      if (title) return title;
      const city = getCityName(fromCityId);
      if (toCityId) return `${city} → ${getCityName(toCityId)}`;
      return t("bookings.inCity", { type: t(`bookings.types.${type}`), city });
    },
  };
}
