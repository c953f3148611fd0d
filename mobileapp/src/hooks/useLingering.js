import { useEffect, useState } from 'react';

const DELAY_MS = 600;

/** True once `flag` has held for a moment, so that a quick sync doesn't flash a label. */
export function useLingering(flag, delayMs = DELAY_MS) {
  const [lingered, setLingered] = useState(false);
  useEffect(() => {
    if (!flag) return undefined;
    const timer = setTimeout(() => setLingered(true), delayMs);
    return () => {
      clearTimeout(timer);
      setLingered(false);
    };
  }, [flag, delayMs]);
  return flag && lingered;
}
