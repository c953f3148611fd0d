import { revokeSignIn, signInWithPassword, signUp } from './auth.service.js';

export async function postSignUp(req, res) {
  res.status(201).json(await signUp(req.input));
}

export async function postSignIn(req, res) {
  res.json(await signInWithPassword(req.input));
}

export async function postSignOut(req, res) {
  await revokeSignIn(req.signInId);
  res.status(204).end();
}
