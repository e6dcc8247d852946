import type { ServerEvents } from '../services/api';
import { useServerEvent } from './useServerEvent';

type SessionEventName = {
  [Name in keyof ServerEvents]: ServerEvents[Name] extends { sessionId: string }
    ? Name
    : never;
}[keyof ServerEvents];

/** Like `useServerEvent`, but ignores the events of other sessions. */
export function useSessionEvent<Name extends SessionEventName>(
  sessionId: string,
  name: Name,
  listener: (event: ServerEvents[Name]) => void,
) {
  useServerEvent(name, event => {
    if (event.sessionId === sessionId) {
      listener(event);
    }
  });
}
