import { fork } from 'node:child_process';
import { once } from 'node:events';
import { fetchClient } from './fetchClient.js';

/**
 * Runs a script that sends { url } once it listens, and answers any message with its peak memory.
 * Gives { url, api, output(), peakRssBytes(), stop() }.
 */
export async function forkServer(script, env) {
  const child = fork(script, { env: { PATH: process.env.PATH, ...env }, execArgv: [], silent: true });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const closed = Promise.all([once(child, 'exit'), once(child.stdout, 'end')]);
  const nextMessage = async () => {
    const message = await Promise.race([once(child, 'message'), closed.then(() => null)]);
    if (!message) throw new Error(`The server exited: ${output}`);
    return message[0];
  };

  const { url } = await nextMessage();
  return {
    url,
    api: fetchClient(url),
    output: () => output,
    peakRssBytes() {
      child.send('memory');
      return nextMessage();
    },
    async stop() {
      if (child.connected) child.disconnect();
      await closed;
    },
  };
}

/** A further process of the service, on the database of a `startTestServer`, with arguments like its. */
export const startServerProcess = ({ settings }, env = {}, overrides = {}) =>
  forkServer(new URL('./serviceChild.js', import.meta.url), {
    PORT: '0',
    MONGO_URI: settings.mongoUri,
    DATA_DIR: settings.dataDir,
    OVERRIDES: JSON.stringify(overrides),
    ...env,
  });
