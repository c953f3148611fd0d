import { createHash } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { createFakeApi } from '../fakes/fakeApi.js';
import { device } from '../support/device.js';
import { answerWith, killApp, launchApp, setOnline } from '../support/launchApp.js';
import { press } from '../support/press.js';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ ...jest.requireActual('expo-linking'), getInitialURL: jest.fn() }));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  randomUUID: () => require('node:crypto').randomUUID(),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    require('node:crypto').createHash(algorithm).update(text).digest(encoding),
}));

const SIGNED_IN = 'No plan yet, enter your code';

let api, client;
beforeEach(() => {
  openAuthSessionAsync.mockReset();
  Linking.getInitialURL.mockResolvedValue(null);
  api = createFakeApi({ now: () => Date.now() });
  client = api.addUser();
});

function offerGoogle() {
  answerWith(api, '/auth/google/offer', '', 204);
  answerWith(api, '/auth/google/trade', { ...client, passwordDropped: false });
}

const pressGoogle = () => press('button', 'Continue with Google');

function expectTradeOf(token) {
  const [url, returnTo] = openAuthSessionAsync.mock.calls[0];
  const { data } = api.requests.find((request) => request.url === '/auth/google/trade');
  const challenge = createHash('sha256').update(data.verifier).digest('base64url');
  expect(returnTo).toBe('coachplan://google');
  expect(new URL(url).pathname).toBe('/auth/google');
  expect(Object.fromEntries(new URL(url).searchParams)).toEqual({ returnTo, challenge });
  expect(data).toEqual({ token, verifier: expect.stringMatching(/^[\w-]{43,128}$/) });
  expect([...device.keychain.values()]).toEqual([client.token]);
}

test('the deep link’s token is traded, with the verifier, for the one in the keychain', async () => {
  offerGoogle();
  openAuthSessionAsync.mockResolvedValue({ type: 'success', url: 'coachplan://google?token=brief#' });
  await launchApp(api);
  await pressGoogle();
  expect(await screen.findByText(SIGNED_IN)).toBeOnTheScreen();
  expectTradeOf('brief');
});

test('a trip during which the system ended the app is finished by the next launch', async () => {
  offerGoogle();
  openAuthSessionAsync.mockReturnValue(new Promise(() => {}));
  await launchApp(api);
  await pressGoogle();
  await killApp();
  Linking.getInitialURL.mockResolvedValue('coachplan://google?token=brief');
  await launchApp(api);
  expect(await screen.findByText(SIGNED_IN)).toBeOnTheScreen();
  expectTradeOf('brief');
});

test('closing the browser, a refusal and a browser that fails each give a reason', async () => {
  offerGoogle();
  await launchApp(api);
  for (const [result, reason] of [
    [async () => ({ type: 'cancel' }), /was cancelled/],
    [async () => ({ type: 'success', url: 'coachplan://google?error=unverified' }), /has not verified/],
    [async () => ({ type: 'dismiss' }), /was cancelled/],
    [() => Promise.reject(new Error('No matching browser activity found')), /did not work/],
  ]) {
    openAuthSessionAsync.mockImplementation(result);
    await pressGoogle();
    expect(await screen.findByText(reason)).toBeOnTheScreen();
  }
  expect(device.keychain.size).toBe(0);
});

test('no browser opens when the server does not offer Google, or is out of reach', async () => {
  answerWith(api, '/auth/google/offer', { error: { code: 'not_offered', message: 'Not offered' } }, 404);
  await launchApp(api);
  await pressGoogle();
  expect(await screen.findByText('Not offered')).toBeOnTheScreen();
  api.heal();
  await setOnline(false);
  await pressGoogle();
  expect(await screen.findByText('Needs connection')).toBeOnTheScreen();
  expect(openAuthSessionAsync).not.toHaveBeenCalled();
});
