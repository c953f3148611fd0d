import { dayView, mealsTickedOn, weekOf } from '@coachplan/domain';
import { useDeferredValue, useEffect } from 'react';
import { useCalendarStore } from '../stores/calendar.js';
import { useScope } from './useSession.js';
import { useSyncState } from './useSync.js';

/** The date that Today and Workout share. `day` is null until its records and plan version are at hand. */
export function useViewedDay() {
  const { sync } = useScope();
  // The day follows a write in the background, so that the tick under the finger is painted first.
  const snapshot = useDeferredValue(useSyncState());
  const date = useCalendarStore((calendar) => calendar.viewedDate);
  const today = useCalendarStore((calendar) => calendar.today);
  const { reachable, versions, pulledOnce } = snapshot;

  useEffect(() => {
    sync.loadDates(weekOf(date));
  }, [sync, date, today, reachable, versions, pulledOnce]);

  const history = { ...snapshot, today };
  return { date, today, history, day: snapshot.isLoaded(date) ? dayView(history, date) : null };
}

/** Changes at once with a tick, ahead of `useViewedDay`. */
export const useIsTicked = (date, mealId) =>
  useSyncState((snapshot) => mealsTickedOn(snapshot, date).has(mealId));
