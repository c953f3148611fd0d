import { LIMITS } from '@coachplan/domain';
import { createQueue } from '../tasks.js';

const RECENT_KEY = 'threads';
// A professional may have hundreds, and the space is needed for drafts.
const THREADS_KEPT = 10;

const keyOf = (linkId) => `thread/${linkId}`;

/** The newest page of the threads last used, for reading offline. It is only a copy, so nothing rejects. */
export function createPageShelf(storage) {
  const inTurn = createQueue();

  async function save(linkId, { messages, unread }) {
    const [recent] = await storage.getMany([RECENT_KEY], () => {});
    if (recent?.[0] !== linkId) {
      const linkIds = [...new Set([linkId, ...(recent ?? [])])];
      await storage.removeMany(linkIds.splice(THREADS_KEPT).map(keyOf));
      await storage.set(RECENT_KEY, linkIds);
    }
    await storage.set(keyOf(linkId), { messages: messages.slice(0, LIMITS.messagesPerPage), unread });
  }

  const quietly = (task) => inTurn(task).catch(() => null);
  return {
    read: (linkId) => quietly(() => storage.get(keyOf(linkId))),
    save: (linkId, page) => quietly(() => save(linkId, page)),
    remove: (linkId) => quietly(() => storage.remove(keyOf(linkId))),
  };
}
