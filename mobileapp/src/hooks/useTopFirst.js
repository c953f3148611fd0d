import { useDeferredValue } from 'react';

/** The first `count` rows in a list's first frame, and all of them straight after, so that it opens at once. */
export function useTopFirst(rows, count) {
  const isWhole = useDeferredValue(true, rows.length <= count);
  return isWhole ? rows : rows.slice(0, count);
}
