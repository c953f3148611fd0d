import { randomUUID } from 'node:crypto';
import { samplePlan } from '@coachplan/domain/samples';
import { screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakes/fakeApi.js';
import { launchApp } from './launchApp.js';

/** Today for a client with the sample plan. `stored()` gives their records on the server. */
export async function openToday() {
  const api = createFakeApi({ now: () => Date.now() });
  const client = api.addLinkedClient(samplePlan(randomUUID));
  await launchApp(api, client);
  await screen.findByText('Training midday');
  return { api, client, stored: () => api.recordsOf(client.user.id) };
}
