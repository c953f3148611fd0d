import { fireEvent, screen } from '@testing-library/react-native';
import { createFakeApi } from '../fakes/fakeApi.js';
import { launchApp, letTimePass } from '../support/launchApp.js';
import { press } from '../support/press.js';

test('a new client links with a pasted code, fills in the intake, and waits for the plan', async () => {
  const api = createFakeApi({ now: () => Date.now() });
  const client = api.addUser();
  api.issueCode(api.addPro().user.id, 'K7M4QX');
  await launchApp(api, client);

  fireEvent.changeText(await screen.findByLabelText('Link code'), ' k7m-4qx ');
  await press('button', 'Link');
  fireEvent.changeText(await screen.findByLabelText('Age'), '34');
  await press('button', 'Save and send');
  expect(await screen.findByText('Enter your height')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Height (cm)'), '172,5');
  await press('radio', 'Female');
  await press('checkbox', 'Lactose');
  fireEvent.changeText(screen.getByLabelText('Other intolerances'), ' kiwi, lactose,,');
  await press('button', 'Save and send');
  expect(await screen.findByText('Your professional is preparing your plan')).toBeOnTheScreen();
  await letTimePass(2000);
  expect(api.recordsOf(client.user.id)).toMatchObject([
    { payload: { ageYears: 34, heightCm: 172.5, sex: 'female', intolerances: ['Lactose', 'kiwi'] } },
  ]);
});
