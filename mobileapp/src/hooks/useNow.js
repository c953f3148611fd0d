import { useSyncExternalStore } from 'react';
import { useCalendarStore } from '../stores/calendar.js';

const STEP_MS = 10_000;

const roundedNow = () => Math.ceil(Date.now() / STEP_MS) * STEP_MS;

/** The time in milliseconds, close enough for "5 min ago", which it keeps moving. */
export const useNow = () => useSyncExternalStore(useCalendarStore.subscribe, roundedNow);
