import { defineModel } from '../../store/defineModel.js';

export const SignIn = defineModel('signins', { userId: String, expiresAt: Date }, [
  [{ userId: 1 }],
  [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
]);

/** A token that works once. The `_id` is its purpose and its hash. */
export const Ticket = defineModel('tickets', { userId: String, details: Object, expiresAt: Date }, [
  [{ userId: 1 }, { sparse: true }],
  [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
]);
