/** Calls `task` once `poke` has paused for `quietMs`, and no later than `longestMs` after the first. */
export function afterPause(clock, task, { quietMs, longestMs }) {
  let quiet = null;
  let longest = null;

  function cancel() {
    for (const timer of [quiet, longest]) if (timer !== null) clock.clearTimeout(timer);
    quiet = longest = null;
  }

  function run() {
    cancel();
    task();
  }

  return {
    cancel,
    poke() {
      if (quiet !== null) clock.clearTimeout(quiet);
      quiet = clock.setTimeout(run, quietMs);
      longest ??= clock.setTimeout(run, longestMs);
    },
  };
}
