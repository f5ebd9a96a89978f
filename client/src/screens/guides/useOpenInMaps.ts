import { useTranslation } from "react-i18next";
import { showToast } from "../../ui";
import { openPlaceInMaps } from "../../utils/mapsApp";

/** Opens a point in the phone's maps app, and shows a toast if no app takes the link. */
export function useOpenInMaps(): (point: Parameters<typeof openPlaceInMaps>[0]) => void {
  const { t } = useTranslation();
  return (point) => {
    openPlaceInMaps(point).catch(() => showToast({ message: t("guides.mapsFailed") }));
  };
}
