import { z } from "zod";
import { createPersistedAtom } from "./persistedAtom";

/** The share token that a guest opened. The system may end the app while they fetch the code. */
export const pendingShareTokenAtom = createPersistedAtom(
  "pendingShareToken",
  z.string().nullable(),
  null,
);
