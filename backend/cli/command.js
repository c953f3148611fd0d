// Runs before the dependencies are installed, so it imports none.
import { SetupError } from '../src/config/setupError.js';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

/** Runs a command. A fault that the operator can mend becomes one line and exit code 1. */
export async function runCommand(main) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}

/** Resolves at the first stop signal. Later ones are ignored: under npm, one Ctrl-C arrives twice. */
export const stopRequested = () =>
  new Promise((resolve) => {
    for (const signal of STOP_SIGNALS) process.on(signal, resolve);
  });
