import { useEffect, useSyncExternalStore } from 'react';
import { useAccount, useScope } from './useSession.js';

/** One part of a thread's state, kept up to date. `select` must not make a new object. */
export function useThreadState(linkId, select) {
  const { messages } = useScope();
  useEffect(() => messages.watch(linkId), [messages, linkId]);
  return useSyncExternalStore(messages.subscribe, () => select(messages.thread(linkId).state()));
}

/** The linked client's count for their tab. */
export const useUnreadCount = () =>
  useThreadState(useAccount().link.id, ({ unread, inView }) => (inView ? 0 : unread));

/** The messages of every link that have not reached the server, oldest first. */
export function useUnsentMessages() {
  const { subscribe, lane } = useScope().messages;
  return { unsent: useSyncExternalStore(subscribe, lane.entries), retry: lane.retry, discard: lane.discard };
}
