import { once } from 'node:events';
import net from 'node:net';

/** Listens for a moment and gives the port that it got. Port 0 asks for any free one. */
export async function tryPort(port = 0, host = '127.0.0.1') {
  const probe = net.createServer((socket) => socket.destroy()).listen(port, host);
  await once(probe, 'listening');
  const granted = probe.address().port;
  await once(probe.close(), 'close');
  return granted;
}

export const isPortFree = (port) =>
  tryPort(port).then(
    () => true,
    () => false,
  );
