/** The PushService with no server behind it. `fire(push)` delivers one, while it is registered. */
export function createLocalPush() {
  const callbacks = new Set();
  let isRegistered = false;
  return {
    async register() {
      isRegistered = true;
    },
    onReceive(callback) {
      callbacks.add(callback);
      return () => callbacks.delete(callback);
    },
    unregister() {
      isRegistered = false;
    },
    fire(push) {
      if (isRegistered) for (const callback of callbacks) callback(push);
    },
  };
}
