import { noteSynced } from '../account/account.service.js';
import { listingsBy } from '../plans/plans.service.js';
import { changesAfter, visibleRecords } from './logs.service.js';
import { applyOps } from './writes.service.js';

export async function putOps(req, res) {
  const results = await applyOps(req.store, req.user.id, req.route.path, req.input.ops);
  res.json({ serverTime: new Date(), epoch: req.store.epoch, results });
}

export async function listChanges(req, res) {
  const { epoch } = req.store;
  const [page] = await Promise.all([
    changesAfter(epoch, req.user, req.input.cursor),
    noteSynced(req.user, new Date()),
  ]);
  res.json({ serverTime: new Date(), epoch, ...page });
}

export async function listClientLogs(req, res) {
  const versions = (await listingsBy(req.link)).map(({ version }) => version);
  res.json({ records: await visibleRecords(req.link.clientId, versions, req.input) });
}
