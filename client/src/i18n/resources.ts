import * as areas from "./messages";

export type Language = "en" | "ko";

type Messages = { [Area in keyof typeof areas]: (typeof areas)[Area]["en"] };

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

function collectMessages(language: Language): Record<string, object> {
  return Object.fromEntries(Object.entries(areas).map(([name, area]) => [name, area[language]]));
}

export const resources = {
  en: { translation: collectMessages("en") },
  ko: { translation: collectMessages("ko") },
};
