/**
 * Makes calls of `work` wait their turn. For work that holds much in memory: there is one thread, so
 * running many at once would add up their memory and finish them no sooner.
 */
export function oneAtATime(work) {
  let last = Promise.resolve();
  return (...args) => {
    const result = last.then(() => work(...args));
    // Dropping the result here lets it be collected.
    last = result.then(
      () => {},
      () => {},
    );
    return result;
  };
}
