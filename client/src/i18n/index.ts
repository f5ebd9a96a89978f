// Hermes has no Intl.PluralRules, which i18next requires.
import "intl-pluralrules";
import { getLocales } from "expo-localization";
import i18next from "i18next";
import { initReactI18next } from "react-i18next";
import type { LanguagePreference } from "../state/language";
import { type Language, resources } from "./resources";

export function resolveLanguage(preference: LanguagePreference): Language {
  if (preference !== "system") return preference;
  return getLocales()[0]?.languageCode === "ko" ? "ko" : "en";
}

void i18next.use(initReactI18next).init({
  resources,
  lng: resolveLanguage("system"),
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});

export { i18next };
