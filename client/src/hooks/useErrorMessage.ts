import { useTranslation } from "react-i18next";
import { ApiError } from "../api/errors";

/** Gives the translated text of an error's `code`: the message `<area>.errors.<code>`. */
export function useErrorMessage(): (error: unknown) => string {
  const { t, i18n } = useTranslation();
  const areas = Object.keys(i18n.getResourceBundle(i18n.language, "translation"));
  return (error) => {
    const code = error instanceof ApiError ? error.code : "unknown";
    const keys = areas.map((area) => `${area}.errors.${code}`);
    return t(keys, { defaultValue: t("common.errors.unknown") });
  };
}
