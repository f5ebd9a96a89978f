import { atom, getDefaultStore } from "jotai";
import { z } from "zod";
import type { PickedFile } from "../adapters/fileStore";
import { createPersistedAtom } from "./persistedAtom";

const unsentTextSchema = z.object({
  id: z.string(),
  userId: z.string(),
  tripId: z.string(),
  text: z.string(),
});

export type UnsentText = z.infer<typeof unsentTextSchema>;

/** Sent by the user and not confirmed by the server, oldest first. */
export const unsentTextsAtom = createPersistedAtom("chat.unsent", z.array(unsentTextSchema), []);

/** The composer's text, by user id and then chat id. A planner chat has its trip's id. */
export const chatDraftsAtom = createPersistedAtom(
  "chat.drafts",
  z.record(z.string(), z.record(z.string(), z.string())),
  {},
);

export type UnsentFile = {
  id: string;
  userId: string;
  tripId: string;
  file: PickedFile;
  isPhoto: boolean;
};

/** Not persisted: a picker's copy of a file may not outlast the process. */
export const unsentFilesAtom = atom<UnsentFile[]>([]);

export async function deleteChatStorage(userId: string): Promise<void> {
  const store = getDefaultStore();
  const isKept = (entry: { userId: string }) => entry.userId !== userId;
  store.set(unsentFilesAtom, (files) => files.filter(isKept));
  await store.set(unsentTextsAtom, (texts) => texts.filter(isKept));
  await store.set(chatDraftsAtom, ({ [userId]: _deleted, ...drafts }) => drafts);
}
