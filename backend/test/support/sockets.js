import { setTimeout as pause } from 'node:timers/promises';
import { io } from 'socket.io-client';

const PATIENCE_MS = 20_000;

/** Waits until `check()` gives something truthy, and gives that. */
export async function eventually(check) {
  const deadline = Date.now() + PATIENCE_MS;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Never came true: ${check}`);
    await pause(10);
  }
}

/**
 * Connects as a person until test `t` ends, or rejects with the `connect_error`.
 * `heard(event)` gives that event's payloads so far, and `next(event)` waits for one not yet taken.
 */
export async function listenAs(t, { url, token }) {
  const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false, forceNew: true });
  t.after(() => socket.close());
  const events = [];
  socket.onAny((event, payload) => events.push({ event, payload }));
  await new Promise((resolve, reject) => socket.once('connect', resolve).once('connect_error', reject));

  const heard = (name) => events.filter(({ event }) => event === name).map(({ payload }) => payload);
  async function next(name) {
    const entry = await eventually(() => events.find(({ event, taken }) => event === name && !taken));
    entry.taken = true;
    return entry.payload;
  }
  return { socket, heard, next };
}
