import { requireConnection } from './connection.js';

/**
 * Makes this process's calls of `work` wait their turn. For work that would finish no sooner side by
 * side, and would add up its memory or its conflicts.
 */
export function oneAtATime(work) {
  let last = Promise.resolve();
  return (...args) => {
    const result = last.then(requireConnection).then(() => work(...args));
    // Dropping the result here lets it be collected.
    last = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}
