import { openBrowserAsync } from "expo-web-browser";
import { useTranslation } from "react-i18next";
import { showToast } from "../ui";

/** Opens a web address in the in-app browser. */
export function useOpenSite(): (url: string) => void {
  const { t } = useTranslation();
  return (url) =>
    void openBrowserAsync(url).catch(() => showToast({ message: t("quote.siteFailed") }));
}
