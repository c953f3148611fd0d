import { randomUUID } from 'node:crypto';
import { recordKey, usualDayType } from '@coachplan/domain';
import { samplePlan } from '@coachplan/domain/samples';
import { openStore } from '../../../src/services/storage/accountStorage.js';
import { createSync } from '../../../src/services/sync/index.js';
import { createFakeApi } from '../../fakes/fakeApi.js';
import { createFakeClock, settled } from '../../fakes/fakeClock.js';
import { createFaults } from '../../fakes/faults.js';
import { createMemoryBackend } from '../../fakes/memoryBackend.js';

export const TODAY = '2027-01-06';
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;

/** A client with the sample plan, at noon on a training day. `phone()` gives them another phone. */
export function createWorld({ pageSize } = {}) {
  const clock = createFakeClock(`${TODAY}T12:00:00`);
  const api = createFakeApi({ now: clock.now, pageSize });
  const { user, plan } = api.addLinkedClient(samplePlan(randomUUID), { effectiveFrom: '2020-01-01' });
  const { meals, session } = usualDayType(plan, TODAY);

  /** Opened and synced, unless `synced` is false. With another's `backend` it is a second tab. */
  async function phone({ backend = createMemoryBackend(), accountId = user.id, synced = true, lock } = {}) {
    const network = createFaults();
    const self = {
      backend,
      network,
      skewMs: 0,
      signOuts: [],
      token: api.signIn(accountId),
      shows: () => self.sync.getSnapshot(),
      batches: () => network.requests.filter(({ method }) => method === 'PUT').map(({ data }) => data.ops),
      stored: (prefix) => [...backend.items].filter(([key]) => key.startsWith(`cp/${accountId}/${prefix}`)),
      tick: (meal, { done = true, date = TODAY, planVersion = plan.version } = {}) =>
        self.sync.write('mealCheck', { date, mealId: meal.id, planVersion, done }),
      isTicked: (meal, date = TODAY) =>
        self
          .shows()
          .recordsOn(date)
          .some(({ table, payload }) => table === 'mealCheck' && payload.mealId === meal.id && payload.done),
      /** Kills the app if it runs, and opens it from storage. */
      async launch() {
        self.sync?.close();
        self.storage = (await openStore(backend)).forAccount(accountId);
        self.sync = createSync({
          storage: self.storage,
          transport: network.around(api.directTransport(self.token)),
          clock: { ...clock, now: () => clock.now() + self.skewMs },
          newId: randomUUID,
          onSignedOut: (code) => self.signOuts.push(code),
          lock,
        });
        await self.sync.open();
      },
    };
    await self.launch();
    if (synced) await self.sync.wake();
    await settled();
    network.requests.length = 0;
    return self;
  }

  const onServer = () => api.recordsOf(user.id);
  const serverHas = (meal, date = TODAY) =>
    onServer().find((record) => recordKey(record) === `mealCheck|${date}|${meal.id}`)?.payload.done;

  return { clock, api, user, plan, meals, session, phone, onServer, serverHas };
}
