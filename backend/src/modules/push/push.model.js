import { defineModel } from '../../store/defineModel.js';

const LIFE_SECONDS = 180 * 86_400;

/** The `_id` is the token, so a device belongs to whoever registered it last. It lapses like a sign-in. */
export const PushToken = defineModel('pushtokens', { userId: String, platform: String, registeredAt: Date }, [
  [{ userId: 1 }],
  [{ registeredAt: 1 }, { expireAfterSeconds: LIFE_SECONDS }],
]);
