import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `task`, if there is one, once the screen is painted, so that the screen doesn't wait for it. */
export function useAfterPaint(task) {
  useEffect(() => {
    if (!task) return undefined;
    let timer;
    const start = () => (timer = setTimeout(task));
    // A hidden browser tab gets no frames, and may have ticks to send.
    if (AppState.currentState === 'background') {
      start();
      return () => clearTimeout(timer);
    }
    const frame = requestAnimationFrame(start);
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [task]);
}
