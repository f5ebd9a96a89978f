import { useEffect, useEffectEvent } from "react";
import { type SocketEvents, subscribeToSocketEvent } from "../sync/socket";

/** Events sent while the socket was down are lost: listen to "connect" too, and catch up. */
export function useSocketEvent<Name extends keyof SocketEvents>(
  eventName: Name,
  listener: (payload: SocketEvents[Name]) => void,
): void {
  const onEvent = useEffectEvent(listener);
  useEffect(() => subscribeToSocketEvent(eventName, (payload) => onEvent(payload)), [eventName]);
}
