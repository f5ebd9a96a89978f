import { randomUUID } from "expo-crypto";
import { atom, getDefaultStore } from "jotai";
import { type ChatMessage, postFile, postText } from "../../api/chat";
import { cacheMessage } from "../../api/chatCache";
import {
  type UnsentFile,
  type UnsentText,
  unsentFilesAtom,
  unsentTextsAtom,
} from "../../state/chat";
import { userIdAtom } from "../../state/session";

export type UnsentMessage = UnsentText | UnsentFile;

type Attempt =
  | { status: "sending"; fraction: number; controller: AbortController }
  | { status: "failed"; error: unknown };

/** By message id. An unsent message without an attempt was interrupted by a restart. */
export const attemptsAtom = atom<Record<string, Attempt>>({});

const store = getDefaultStore();
/** Texts are posted one at a time, so that they arrive in the order they were written. */
let lastTextPost: Promise<unknown> = Promise.resolve();

export function sendText(content: Omit<UnsentText, "id">): void {
  const message = { ...content, id: randomUUID() };
  void store.set(unsentTextsAtom, (texts) => [...texts, message]);
  void deliverMessage(message);
}

export function sendFile(content: Omit<UnsentFile, "id">): void {
  const message = { ...content, id: randomUUID() };
  store.set(unsentFilesAtom, (files) => [...files, message]);
  void deliverMessage(message);
}

/** Also retries: the message keeps its id, so the server stores it once. */
export async function deliverMessage(message: UnsentMessage): Promise<void> {
  const controller = new AbortController();
  setAttempt(message.id, { status: "sending", fraction: 0, controller });
  try {
    const sent = await ("file" in message
      ? uploadMessage(message, controller)
      : queueText(message));
    cacheMessage(sent);
    removeUnsentMessage(message.id);
  } catch (error) {
    if (!controller.signal.aborted) setAttempt(message.id, { status: "failed", error });
  }
}

/** Cancels its upload, if one is running. */
export function removeUnsentMessage(messageId: string): void {
  const { [messageId]: attempt, ...otherAttempts } = store.get(attemptsAtom);
  if (attempt?.status === "sending") attempt.controller.abort();
  store.set(unsentFilesAtom, (files) => files.filter(({ id }) => id !== messageId));
  void store.set(unsentTextsAtom, (texts) => texts.filter(({ id }) => id !== messageId));
  store.set(attemptsAtom, otherAttempts);
}

function queueText({ tripId, id, text, userId }: UnsentText): Promise<ChatMessage> {
  const post = lastTextPost.then(() => {
    if (store.get(userIdAtom) !== userId) throw new Error(`User ${userId} is not signed in.`);
    return postText(tripId, id, text);
  });
  lastTextPost = post.catch(() => null);
  return post;
}

function uploadMessage(message: UnsentFile, controller: AbortController): Promise<ChatMessage> {
  return postFile(message.tripId, message.id, message.file, {
    signal: controller.signal,
    onProgress(fraction) {
      // Progress events are throttled, so the last one can follow the outcome.
      if (store.get(attemptsAtom)[message.id]?.status !== "sending") return;
      setAttempt(message.id, { status: "sending", fraction, controller });
    },
  });
}

function setAttempt(messageId: string, attempt: Attempt): void {
  store.set(attemptsAtom, (attempts) => ({ ...attempts, [messageId]: attempt }));
}
