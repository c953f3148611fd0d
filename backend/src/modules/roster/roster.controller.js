import { clientDetail, clientsOf } from './roster.service.js';

export async function listClients(req, res) {
  res.json({ clients: await clientsOf(req.user.id) });
}

export async function showClient(req, res) {
  res.json(await clientDetail(req.link));
}
