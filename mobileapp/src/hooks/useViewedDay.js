import { dayView, weekOf } from '@coachplan/domain';
import { useEffect } from 'react';
import { useCalendarStore } from '../stores/calendar.js';
import { useScope } from './useSession.js';
import { useSyncState } from './useSync.js';

/** The date that Today and Workout share. `day` is null until its records and plan version are at hand. */
export function useViewedDay() {
  const { sync } = useScope();
  const snapshot = useSyncState();
  const date = useCalendarStore((calendar) => calendar.viewedDate);
  const today = useCalendarStore((calendar) => calendar.today);
  const { reachable, versions, pulledOnce } = snapshot;

  useEffect(() => {
    sync.loadDates(weekOf(date));
  }, [sync, date, today, reachable, versions, pulledOnce]);

  const history = { ...snapshot, today };
  return { date, today, history, day: snapshot.isLoaded(date) ? dayView(history, date) : null };
}
