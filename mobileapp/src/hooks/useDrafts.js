import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useLiveEvent, useScope } from './useSession.js';

export { newId } from '../services/ids';

/** A client's draft, kept saved for as long as the screen is open and when it closes. */
export function useOpenDraft(clientId) {
  const { drafts } = useScope();
  const [draft] = useState(() => drafts.draftOf(clientId));
  useEffect(() => drafts.keepOpen(draft), [drafts, draft]);
  useEffect(() => {
    // The system may end an app at any time after this.
    const leaving = AppState.addEventListener('change', (state) => state !== 'active' && draft.flush());
    return () => leaving.remove();
  }, [draft]);
  useLiveEvent('account:changed', draft.refresh);
  useLiveEvent('plan:updated', draft.refresh);
  return draft;
}

/** The drafts that only this device has. Given the linked `clients`, it also forgets anyone else's copies. */
export function useWaitingDrafts(clients) {
  const { drafts, events } = useScope();
  const [waiting, setWaiting] = useState([]);
  useEffect(() => {
    const read = () => drafts.waiting().then(setWaiting, () => {});
    read();
    return events.on('drafts:settled', read);
  }, [drafts, events]);
  useEffect(() => {
    if (clients) drafts.keepOnly(clients.map(({ id }) => id)).catch(() => {});
  }, [drafts, clients]);
  return waiting;
}

export function useCachedDrafts() {
  const { drafts } = useScope();
  return useQuery({ queryKey: ['cached-drafts'], queryFn: drafts.cached }).data ?? [];
}
