import { defineModel } from '../../store/defineModel.js';

export const SignIn = defineModel('signins', { userId: String, expiresAt: Date }, [
  [{ userId: 1 }],
  [{ expiresAt: 1 }, { expireAfterSeconds: 0 }],
]);
