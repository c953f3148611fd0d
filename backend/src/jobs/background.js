import { logger } from '../config/logger.js';

const running = new Set();

/** Runs work that no caller waits for. A failure is logged under `name`, and never rejects. */
export function inBackground(name, work) {
  const run = Promise.resolve()
    .then(work)
    .catch((err) => logger.error({ err }, `${name} failed`))
    .finally(() => running.delete(run));
  running.add(run);
  return run;
}

/** Resolves once the work started so far has ended. */
export const backgroundSettled = () => Promise.all(running);
