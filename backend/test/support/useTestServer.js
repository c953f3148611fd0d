import { after, before } from 'node:test';
import { startTestServer } from './testServer.js';

/** One server for a whole test file. The object is filled in before the first test. */
export function useTestServer(env) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(env)));
  after(() => server.stop());
  return server;
}
