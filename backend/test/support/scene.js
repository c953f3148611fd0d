import { randomUUID } from 'node:crypto';
import { samplePlan } from '@coachplan/domain/samples';
import { setRole } from '../../src/service.js';
import { sendPhoto, sendText } from './chat.js';
import { quickClient } from './crowd.js';
import { ok } from './fetchClient.js';
import { link, makeOp, publish, sendOps, signUpClient } from './people.js';
import { SCENE_DATE } from './routeTable.js';

/** Written into all that only the scene's client and professional may read. */
export const PRIVATE = 'strictly-private';

async function quickPro(server, name) {
  const pro = await quickClient(server, name);
  await setRole(pro.email, 'pro');
  return pro;
}

/**
 * A client whose version 1 is by `formerPro` and version 2 by `pro`, beside `otherClient` with `otherPro`.
 * `code` made the client's link, and `openCode` is unused.
 */
export async function buildScene(server) {
  const [client, pro, formerPro, otherClient, otherPro, bystander] = await Promise.all([
    quickClient(server, PRIVATE),
    quickPro(server, PRIVATE),
    quickPro(server, 'Former'),
    quickClient(server, 'Other client'),
    quickPro(server, 'Other professional'),
    signUpClient(server),
  ]);
  await link(otherClient, otherPro);
  await link(client, formerPro);
  await publish(formerPro, client);

  const newCode = async () => (await ok(pro.post('/pro/codes', { label: PRIVATE }))).code;
  const [code, openCode] = [await newCode(), await newCode()];
  const { link: made } = await ok(client.post('/link', { code, replace: true }));
  const plan = await publish(pro, client, { ...samplePlan(randomUUID), note: PRIVATE });
  await sendOps(client, [makeOp('bodyEntry', { date: SCENE_DATE, weightKg: 70, note: PRIVATE })]);
  await sendText(client, made.id, PRIVATE);
  const photo = await sendPhoto(client, made.id);

  const people = { stranger: server.api, client, pro, formerPro, otherClient, otherPro, bystander };
  return { ...people, code, openCode, linkId: made.id, plan, photo };
}
