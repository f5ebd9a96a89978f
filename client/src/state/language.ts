import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

const languagePreferenceSchema = z.enum(["system", "en", "ko"]);

export type LanguagePreference = z.infer<typeof languagePreferenceSchema>;

export const languagePreferenceAtom = createPersistedAtom(
  "language",
  languagePreferenceSchema,
  "system",
);
