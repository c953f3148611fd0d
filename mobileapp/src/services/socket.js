import { io } from 'socket.io-client';
import { API_URL } from './serverAddress';

/** Reconnects by itself, with backoff, after a lost connection. */
export const openSocket = (token) =>
  io(API_URL, {
    auth: { token },
    forceNew: true,
    transports: ['websocket', 'polling'],
    tryAllTransports: true,
    reconnectionDelayMax: 10_000,
  });
