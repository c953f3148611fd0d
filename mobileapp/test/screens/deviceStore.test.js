import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { signOut } from '../../src/services/session.js';
import { killApp, launchApp, setOnline } from '../support/launchApp.js';
import { openToday } from '../support/openToday.js';
import { press } from '../support/press.js';

const keysWith = async (part) => (await AsyncStorage.getAllKeys()).filter((key) => key.includes(part));

test('what a signed-out account left unsent stays until that account is deleted elsewhere', async () => {
  const { api, client } = await openToday();
  const { id } = client.user;
  const unsentMedia = new Directory(Paths.document, 'unsent-media', id);
  unsentMedia.create({ intermediates: true });
  await setOnline(false);
  await press('checkbox', /^Lunch/);
  await act(signOut);

  async function leftAfterLaunch() {
    await killApp();
    await launchApp(api);
    return [(await keysWith(id)).length, unsentMedia.exists];
  }
  expect(await leftAfterLaunch()).toEqual([1, true]);
  api.heal();
  expect(await leftAfterLaunch()).toEqual([1, true]);
  await api.transport(api.signIn(id))({ method: 'DELETE', url: '/account' });
  expect(await leftAfterLaunch()).toEqual([0, false]);
});

test('in a full store, an old month of ticks goes before a message is refused', async () => {
  const { api, client } = await openToday();
  await press('checkbox', /^Lunch/);
  const [thisMonth] = await keysWith('records/logs/');
  const oldMonth = `cp/${client.user.id}/records/logs/2020-01`;
  const ticks = (await AsyncStorage.getItem(thisMonth)).replaceAll('2027-01', '2020-01');
  await AsyncStorage.setItem(oldMonth, ticks);

  const working = AsyncStorage.multiSet.getMockImplementation();
  AsyncStorage.multiSet.mockImplementation(async (pairs) => {
    const isFull = pairs[0][0] !== oldMonth && (await AsyncStorage.getItem(oldMonth)) === ticks;
    return isFull ? Promise.reject(new Error('disk full')) : working(pairs);
  });
  api.fail('offline');
  await press('tab', 'Messages');
  fireEvent.changeText(await screen.findByLabelText('Message'), 'Hello');
  await press('button', 'Send');
  AsyncStorage.multiSet.mockImplementation(working);
  expect(await keysWith('unsent/message/')).toHaveLength(1);
});

test('a thread’s offline copy that doesn’t fit raises no alarm', async () => {
  const { api } = await openToday();
  await killApp();
  await AsyncStorage.multiRemove(await keysWith('/thread'));
  const working = AsyncStorage.multiSet.getMockImplementation();
  const refused = jest.fn(() => Promise.reject(new Error('disk full')));
  AsyncStorage.multiSet.mockImplementation((pairs) =>
    pairs[0][0].includes('/thread') ? refused() : working(pairs),
  );
  await launchApp(api);
  await press('tab', 'Messages');
  AsyncStorage.multiSet.mockImplementation(working);
  expect(refused).toHaveBeenCalled();
  expect(screen.queryByText(/no room to save/)).toBeNull();
});
