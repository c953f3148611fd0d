import { randomUUID } from 'node:crypto';
import { samplePlan } from '@coachplan/domain/samples';
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { createFakeApi } from '../fakes/fakeApi.js';
import { createFakeDrafts } from '../fakes/fakeDrafts.js';
import { launchApp, letTimePass } from '../support/launchApp.js';
import appConfig from '../../app.json';

test('Enter adds a row, “or” makes it an alternative, and the review publishes it', async () => {
  const api = createFakeApi();
  const server = createFakeDrafts(samplePlan(randomUUID));
  api.fail(async (_, request) => server.answer(request), {
    when: ({ url }) => url.startsWith('/pro/clients/'),
  });
  Linking.getInitialURL.mockResolvedValue(`${appConfig.expo.scheme}://clients/client/edit`);
  await launchApp(api, api.addPro());

  expect(await screen.findByText('Intolerances: Lactose')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /^Dinner/ }));
  fireEvent(screen.getByLabelText('Portion of food 2'), 'submitEditing');
  fireEvent.changeText(screen.getByLabelText('Name of food 3'), 'or Spinach');
  expect(screen.getByLabelText('Name of alternative 1 to food 2')).toHaveDisplayValue('Spinach');
  await letTimePass(2000);

  fireEvent.press(screen.getByRole('button', { name: 'Review 1 change and publish' }));
  expect(screen.getByText('Added Spinach (alternative to Green salad)')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Publish' }));
  await letTimePass();
  expect(server.versions[1].dayTypes[0].meals[3].items.at(-1)).toMatchObject({
    food: 'Spinach',
    isDefault: false,
  });
});
