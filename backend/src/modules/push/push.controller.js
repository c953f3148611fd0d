import { savePushToken } from './push.service.js';

export async function putPushToken(req, res) {
  await savePushToken(req.user.id, req.input);
  res.status(204).end();
}
