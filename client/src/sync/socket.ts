import { io, type Socket } from "socket.io-client";
import type { ChatMessage } from "../api/chat";

/** The server's events and their payloads. `connect` also fires after each reconnect. */
export type SocketEvents = {
  connect: undefined;
  inboxChanged: Record<string, never>;
  chatMessage: ChatMessage;
  chatRead: { tripId: string; sequence: number };
  aiCallFinished: { tripId: string; callId: string };
  userChanged: Record<string, never>;
  guidebookChanged: { tripId: string };
  quoteChanged: { tripId: string; quoteId: string };
  tripChanged: { tripId: string; version: number };
};

type Subscription = { eventName: string; listener: (payload: never) => void };

const CONNECTION_CHECK_INTERVAL_MS = 20_000;

const subscriptions = new Set<Subscription>();
let socket: Socket | null = null;
let connectionCheck: ReturnType<typeof setInterval> | undefined;

export function connectSocket(apiUrl: string, token: string): void {
  disconnectSocket();
  socket = io(apiUrl, { transports: ["websocket"], auth: { token }, forceNew: true });
  socket.on("connect", () => dispatchSocketEvent("connect", undefined));
  socket.onAny(dispatchSocketEvent);
  // Socket.IO reconnects only after a lost transport. It does not when the server closes the
  // socket, or leaves its handshake unanswered, as it does while the database is down.
  connectionCheck = setInterval(() => {
    if (!socket?.connected) socket?.disconnect().connect();
  }, CONNECTION_CHECK_INTERVAL_MS);
}

export function disconnectSocket(): void {
  clearInterval(connectionCheck);
  socket?.disconnect();
  socket = null;
}

/** The subscription outlives reconnects and sign-ins. Returns a function that ends it. */
export function subscribeToSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  listener: (payload: SocketEvents[Name]) => void,
): () => void {
  const subscription = { eventName, listener };
  subscriptions.add(subscription);
  return () => void subscriptions.delete(subscription);
}

export function dispatchSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  payload: SocketEvents[Name],
): void {
  for (const subscription of subscriptions) {
    if (subscription.eventName === eventName) subscription.listener(payload as never);
  }
}
