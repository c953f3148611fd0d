import { accountDeleted } from '../../errors.js';
import { announceToPartners, describeLinkOf } from '../links/links.service.js';
import { publicUser, updateUser } from './account.service.js';
import { deleteAccount } from './deletion.service.js';

const accountOf = async (user) => ({ user: publicUser(user), link: await describeLinkOf(user.id) });

export async function showAccount(req, res) {
  res.json(await accountOf(req.user));
}

export async function changeAccount(req, res) {
  const user = await updateUser(req.user.id, req.input);
  if (!user) throw accountDeleted();
  if (user.displayName !== req.user.displayName) await announceToPartners(user.id);
  res.json(await accountOf(user));
}

export async function removeAccount(req, res) {
  await deleteAccount(req.user.id);
  res.status(204).end();
}
