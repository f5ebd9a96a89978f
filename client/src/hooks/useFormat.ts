import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { createFormatters, type Formatters } from "../i18n/formatters";
import type { Language } from "../i18n/resources";

export function useFormat(): Formatters {
  const { t, i18n } = useTranslation();
  const language = i18n.language as Language;
  return useMemo(() => createFormatters(t, language), [t, language]);
}
