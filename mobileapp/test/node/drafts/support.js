import { randomUUID } from 'node:crypto';
import { typeInto } from '@coachplan/domain';
import { createDrafts } from '../../../src/services/drafts/index.js';
import { openStore } from '../../../src/services/storage/accountStorage.js';
import { createFakeClock } from '../../fakes/fakeClock.js';
import { createMemoryBackend } from '../../fakes/memoryBackend.js';

const offline = () => Object.assign(new Error('Needs connection'), { code: 'offline' });

/** An answer's body, or its error thrown, as the app's `call` does it. */
export function bodyOf({ status, data }) {
  if (status >= 400) throw Object.assign(new Error(data.error.message), data.error, { status });
  return data;
}

/**
 * A professional's device over `server`, a `createFakeDrafts()`. Its `network` is 'up', 'down',
 * 'deaf' (saves arrive, their answers don't) or 'portal' (something else answers saves).
 */
export async function startDevice(server, { backend = createMemoryBackend(), network = 'up', now = 0 } = {}) {
  let isKilled = false;
  const clock = createFakeClock(now);
  const whileAlive =
    (method) =>
    (...args) =>
      isKilled ? new Promise(() => {}) : backend[method](...args);
  const mortal = { ...backend, multiSet: whileAlive('multiSet'), multiRemove: whileAlive('multiRemove') };
  const storage = (await openStore(mortal)).forAccount('pro');

  async function call(request) {
    if (isKilled || device.network === 'down') throw offline();
    if (device.network === 'portal' && request.method) return { welcome: true };
    const answer = server.answer(request);
    if (device.network === 'deaf' && request.method) throw offline();
    return bodyOf(answer);
  }

  const drafts = createDrafts({ storage, call, clock, newId: randomUUID });
  const device = {
    network,
    backend,
    storage,
    drafts,
    wait: (ms = 2000) => clock.advance(ms),
    state: () => device.draft.store.getState(),
    async open(clientId = 'client') {
      device.draft = drafts.draftOf(clientId);
      device.closeEditor = drafts.keepOpen(device.draft);
      await device.wait(0);
      return device;
    },
    type: (text, path = 'note') =>
      device.draft.edit(typeInto(device.state(), path, text), { path, isTyping: true }),
    /** Ends the process with no warning, and starts another on the same storage. */
    restart(options) {
      isKilled = true;
      return startDevice(server, { backend, network: device.network, now: clock.now() + 1, ...options });
    },
  };
  return device;
}

export const editOn = async (server, options) => (await startDevice(server, options)).open();
