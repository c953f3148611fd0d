import mongoose from 'mongoose';
import { unavailable } from '../errors.js';

/** Fails at once when the database is known to be away, so that nothing queues behind a timeout. */
export function requireConnection() {
  if (mongoose.connection.readyState !== mongoose.STATES.connected) throw unavailable();
}
