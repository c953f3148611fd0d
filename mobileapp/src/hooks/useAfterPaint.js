import { useEffect } from 'react';

/** Runs `task`, if there is one, once the screen is painted, so that the screen doesn't wait for it. */
export function useAfterPaint(task) {
  useEffect(() => {
    if (!task) return undefined;
    let timer;
    const frame = requestAnimationFrame(() => (timer = setTimeout(task)));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [task]);
}
