import { useTranslation } from "react-i18next";
import { showToast } from "../ui";
import { openDirectionsInMaps, openPlaceInMaps } from "../utils/mapsApp";

type MapsApp = {
  openPlace: (...parameters: Parameters<typeof openPlaceInMaps>) => void;
  openDirections: (...parameters: Parameters<typeof openDirectionsInMaps>) => void;
};

/** Opens the phone's maps app, and shows a toast if no app takes the link. */
export function useMapsApp(): MapsApp {
  const { t } = useTranslation();
  const showFailure = (): void => showToast({ message: t("guides.mapsFailed") });
  return {
    openPlace: (place) => void openPlaceInMaps(place).catch(showFailure),
    openDirections: (directions) => void openDirectionsInMaps(directions).catch(showFailure),
  };
}
