import { createFakeApi } from '../fakes/fakeApi.js';
import { settled } from '../fakes/fakeClock.js';

/**
 * What the simulation and the contract suite need of a server. `realServer.js` has the same shape.
 * The small page makes every pull take several requests.
 */
export function fakeServer({ now, newId, pageSize = 5 } = {}) {
  const api = createFakeApi({ now, newId, pageSize });
  return {
    idle: settled,
    addClient: async (content) => api.addLinkedClient(content).user.id,
    signIn: async (clientId) => api.signIn(clientId),
    transport: api.directTransport,
    publish: async (clientId, content) => api.publish(clientId, content),
    professionalsView: async (clientId) =>
      api.recordsOf(clientId).filter(({ table, deleted }) => !deleted && table !== 'intake'),
    backup: api.backup,
  };
}
