import type { TFunction } from "i18next";
import { z } from "zod";

/** Trimmed text of at most `max` code points, which is how the server counts. */
export function createTextSchema(t: TFunction, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => [...text].length <= max, t("common.tooLong", { max }));
}
