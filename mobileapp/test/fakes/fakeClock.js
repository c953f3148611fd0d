import { localDate } from '@coachplan/domain';

/** Lets every promise that waits on no timer or request run to its end. */
export const settled = () => new Promise((resolve) => setImmediate(resolve));

/** A clock for `createSync` whose time moves only by `advance`. `idle` is awaited between timers. */
export function createFakeClock(start, idle = settled) {
  let now = +new Date(start);
  let timers = [];
  let lastId = 0;

  return {
    now: () => now,
    today: () => localDate(now),
    setTimeout(run, delay) {
      timers.push({ id: (lastId += 1), at: now + delay, run });
      return lastId;
    },
    clearTimeout(id) {
      timers = timers.filter((timer) => timer.id !== id);
    },
    pendingTimers: () => timers.length,
    async advance(ms) {
      const end = now + ms;
      for (;;) {
        await idle();
        const [next] = timers.sort((a, b) => a.at - b.at || a.id - b.id);
        if (!next || next.at > end) break;
        timers.shift();
        now = next.at;
        next.run();
      }
      now = end;
    },
  };
}
