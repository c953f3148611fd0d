import { inBackground } from '../../jobs/background.js';
import { mailResetLink, resetPassword } from './recovery.service.js';

export function confirmRecovery(_req, res) {
  res.json({ message: 'If an account has that email, a reset link is on its way. It works for one hour.' });
}

// The answer goes before the email is looked up, so its timing tells nothing either.
export const postRecover = (settings) => (req, res) => {
  confirmRecovery(req, res);
  inBackground('Sending a reset link', () => mailResetLink(settings, req.input.email));
};

export async function postReset(req, res) {
  await resetPassword(req.input);
  res.status(204).end();
}
