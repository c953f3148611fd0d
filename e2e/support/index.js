// test('…', async ({ server, openApp }) => {
//   const { client, pro, plan } = await coachedClient(server);
//   const page = await openApp(client);
// });
import { test as base, expect } from '@playwright/test';
import { startTestServer } from '../../backend/test/support/index.js';
import { signedInState, watchForFaults } from './browserApp.js';

export * from '../../backend/test/support/index.js';
export { offlineReady } from './browserApp.js';
export { expect };

export const test = base.extend({
  /** Settings for a file's server, by their variables' names: `test.use({ serverEnv: { … } })`. */
  serverEnv: [{}, { scope: 'worker', option: true }],

  /** The real server on an empty database, shared by a worker's tests: { url, db, settings, api }. */
  server: [
    async ({ serverEnv }, use) => {
      const server = await startTestServer(serverEnv);
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  /**
   * `openApp(person, options)` opens the app on a device of its own, signed in unless `person` is null.
   * Options are those of a browser context, and
   *   path     where to open (default /app/)
   *   prepare  `async (page) => …`, run before the app loads: for a clock, routes or init scripts
   */
  async openApp({ browser, server }, use) {
    const contexts = [];
    const faults = [];
    await use(async (person, { path = '/app/', prepare, baseURL = server.url, ...options } = {}) => {
      const storageState = person ? await signedInState(baseURL, person) : undefined;
      const context = await browser.newContext({ baseURL, storageState, ...options });
      contexts.push(context);
      watchForFaults(context, faults);
      const page = await context.newPage();
      await prepare?.(page);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults, 'uncaught page errors, and requests to other machines').toEqual([]);
  },
});
