import { EventEmitter } from 'node:events';

/**
 * Stands in for a Socket.IO client, with the same event names: `message:new`, `message:read`,
 * `plan:updated`, `logs:changed` and `account:changed`. `receive` plays the server.
 */
export function createFakeSocket() {
  const socket = new EventEmitter();
  const setConnected = (connected, event) => {
    if (socket.connected !== connected) {
      socket.connected = connected;
      socket.emit(event);
    }
    return socket;
  };
  return Object.assign(socket, {
    connected: true,
    connect: () => setConnected(true, 'connect'),
    disconnect: () => setConnected(false, 'disconnect'),
    /** Like the real one, it misses what is sent while it is disconnected. */
    receive: (event, payload) => socket.connected && socket.emit(event, payload),
  });
}
