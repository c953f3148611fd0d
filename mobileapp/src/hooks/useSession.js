import { createContext, useContext, useEffect, useEffectEvent } from 'react';

/** { account, scope }. Screens read it from context, so it holds until they have unmounted. */
export const SessionContext = createContext(null);

/** { user, link } */
export const useAccount = () => useContext(SessionContext).account;

export const useScope = () => useContext(SessionContext).scope;

/** Calls `handler` on one of the server's socket events, or on `wake`. */
export function useLiveEvent(name, handler) {
  const { events } = useScope();
  const onEvent = useEffectEvent(handler);
  useEffect(() => events.on(name, (payload) => onEvent(payload)), [events, name]);
}
