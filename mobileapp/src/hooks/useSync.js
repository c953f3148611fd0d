import { useSyncExternalStore } from 'react';
import { useScope } from './useSession.js';

/** One part of the sync snapshot. `select` must give a value that the snapshot holds, not a new one. */
export function useSyncState(select = (snapshot) => snapshot) {
  const { sync } = useScope();
  return useSyncExternalStore(sync.subscribe, () => select(sync.getSnapshot()));
}
