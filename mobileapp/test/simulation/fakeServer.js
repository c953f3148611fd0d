import { createFakeApi } from '../fakes/fakeApi.js';
import { settled } from '../fakes/fakeClock.js';

/**
 * What the simulation and the contract suite need of a server. `realServer.js` has the same shape.
 * The small page makes every pull take several requests.
 */
export function fakeServer({ now, newId, pageSize = 5 } = {}) {
  const api = createFakeApi({ now, newId, pageSize });
  const pro = api.addPro().user;
  const codes = ['K7M4QX', 'B3N8RT', 'H2W9ZD'];
  return {
    idle: settled,
    async addClient(content) {
      const { id } = api.addUser().user;
      if (content) {
        api.link(id, pro.id);
        api.publish(id, content);
      }
      return id;
    },
    issueCode: async () => api.issueCode(pro.id, codes.shift()),
    signIn: async (clientId) => api.signIn(clientId),
    transport: api.directTransport,
    publish: async (clientId, content) => api.publish(clientId, content),
    professionalsView: async (clientId) =>
      api.recordsOf(clientId).filter(({ table, deleted }) => !deleted && table !== 'intake'),
    backup: api.backup,
  };
}
