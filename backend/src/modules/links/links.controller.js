import { normalizeCode } from '@coachplan/domain';
import { codesOf, issueCode, redeemCode, revokeCode } from './codes.service.js';
import { endLinksOf } from './links.service.js';

export async function postLink(req, res) {
  res.json({ link: await redeemCode(req.user.id, req.input) });
}

export async function deleteLink(req, res) {
  await endLinksOf(req.user.id);
  res.status(204).end();
}

export async function postCode(req, res) {
  res.status(201).json(await issueCode(req.user.id, req.input.label ?? ''));
}

export async function listCodes(req, res) {
  res.json({ codes: await codesOf(req.user.id) });
}

export async function deleteCode(req, res) {
  await revokeCode(req.user.id, normalizeCode(req.params.code));
  res.status(204).end();
}
