import { ok } from '../../backend/test/support/index.js';

const LOOPBACK = ['127.0.0.1', 'localhost', '[::1]'];

/** What the web app's storage holds for a signed-in person, in the shape of Playwright's `storageState`. */
export async function signedInState(origin, person) {
  const localStorage = [
    { name: 'cp/token', value: person.token },
    { name: 'cp/account', value: JSON.stringify(await ok(person.get('/account'))) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Adds to `faults` each uncaught error in a context's pages, and each request to another machine. */
export function watchForFaults(context, faults) {
  function checkHost(address) {
    const { protocol, hostname } = new URL(address);
    if (/^(http|ws)s?:$/.test(protocol) && !LOOPBACK.includes(hostname)) faults.push(`Request to ${address}`);
  }
  context.on('weberror', (webError) => faults.push(`Uncaught ${webError.error().stack || webError.error()}`));
  context.on('request', (request) => checkHost(request.url()));
  context.on('page', (page) => page.on('websocket', (socket) => checkHost(socket.url())));
}

/** Waits until the service worker holds the whole app, so that the page can be reloaded offline. */
export const offlineReady = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
