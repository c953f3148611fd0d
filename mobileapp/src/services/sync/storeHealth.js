import { createQueue } from '../tasks.js';

const FULL = Object.freeze({
  code: 'full',
  message: 'This device has no room to save your changes. Free some space and try again.',
});

const UNREADABLE = Object.freeze({
  code: 'unreadable',
  message:
    'Some data saved on this device cannot be read. What had synced is fetched again; check your latest changes.',
});

const isBeyondRoom = (error) => ['newer_format', 'cleared'].includes(error?.code);

/** Makes room when a write fails, and keeps what is wrong with the store for the screens to report. */
export function createStoreHealth({ makeRoom, onChange }) {
  let writeError = null;
  let readError = null;
  const inTurn = createQueue();

  function setWriteError(error) {
    if (writeError?.code === error?.code) return;
    writeError = error;
    onChange();
  }

  async function freeUntilItFits(write) {
    for (;;) {
      try {
        return await write();
      } catch (error) {
        if (isBeyondRoom(error) || !(await makeRoom())) throw error;
      }
    }
  }

  return {
    error: () => writeError ?? readError,

    /**
     * Runs a storage write, freeing space until it fits. The platforms share no error for "full", so any
     * failure counts as that: in a store that is broken instead, freeing space fails too.
     */
    async withRoom(write) {
      try {
        // Writes that fail together take turns, so that no more is freed than they need.
        await write().catch(() => inTurn(() => freeUntilItFits(write)));
        setWriteError(null);
      } catch (cause) {
        const { code, message } = isBeyondRoom(cause) ? cause : FULL;
        setWriteError({ code, message });
        throw Object.assign(new Error(message, { cause }), { code });
      }
    },

    reportUnreadable() {
      if (readError) return;
      readError = UNREADABLE;
      onChange();
    },

    dismiss() {
      writeError = readError = null;
      onChange();
    },
  };
}
