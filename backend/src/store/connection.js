import mongoose from 'mongoose';
import { unavailable } from '../errors.js';

export const isConnected = () => mongoose.connection.readyState === mongoose.STATES.connected;

/** Fails at once when the database is known to be away, so that nothing queues behind a timeout. */
export function requireConnection() {
  if (!isConnected()) throw unavailable();
}
