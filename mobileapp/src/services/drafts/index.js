import { createDraft } from './draft.js';
import { draftRemote } from './remote.js';
import { createShelf } from './shelf.js';

/** A professional's drafts. One that the server lacks goes on being sent after its editor has closed. */
export function createDrafts({ storage, call, clock, newId, onSettled = () => {} }) {
  const shelf = createShelf(storage, newId());
  const drafts = new Map();
  const editing = new Set();
  const each = (act) => Promise.all([...drafts.values()].map(act));

  function draftOf(clientId) {
    if (!drafts.has(clientId)) {
      const remote = draftRemote(call, clientId);
      drafts.set(clientId, createDraft({ clientId, shelf, remote, clock, onSettled }));
    }
    return drafts.get(clientId);
  }

  function dropIdle() {
    for (const [clientId, draft] of drafts) {
      const { savedTo, rivals } = draft.store.getState();
      if (editing.has(draft) || savedTo !== 'server' || rivals.length > 0) continue;
      drafts.delete(clientId);
      draft.close();
    }
  }

  return {
    draftOf,

    /** Keeps a draft up to date while its editor is open. Gives the function to call on closing. */
    keepOpen(draft) {
      editing.add(draft);
      dropIdle();
      draft.refresh();
      return () => {
        editing.delete(draft);
        draft.flush();
      };
    },

    /** On launch, foreground and reconnect. */
    async wake() {
      (await shelf.unsentClients().catch(() => [])).forEach(draftOf);
      await each((draft) => draft.refresh());
    },

    /** The drafts that the server lacks: [{ clientId, name, needsChoice }]. */
    async waiting() {
      return (await shelf.unsentClients()).flatMap((clientId) => {
        const { context, rivals } = drafts.get(clientId)?.store.getState() ?? {};
        return context ? [{ clientId, name: context.name, needsChoice: rivals.length > 0 }] : [];
      });
    },

    /** The drafts that can be opened with no connection: [{ clientId, name }]. */
    cached: shelf.cachedNames,

    /** Removes the cached drafts of everyone but these clients. */
    keepOnly: (clientIds) => shelf.keepCached((clientId) => clientIds.includes(clientId)),

    close: () => each((draft) => draft.close()),
  };
}
