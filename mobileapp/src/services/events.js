/** Named events. `on` gives back the function that unsubscribes. */
export function createEvents() {
  const listeners = new Set();
  return {
    on(name, listener) {
      const entry = { name, listener };
      listeners.add(entry);
      return () => listeners.delete(entry);
    },
    emit(name, payload) {
      for (const entry of [...listeners]) if (entry.name === name) entry.listener(payload);
    },
  };
}
