import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { portalPage, refusal, scriptedServer, signedInAs } from '../../../test/scriptedServer';
import { errorMessage } from '../../utils/errorMessage';
import { changePassword, signIn, signOut } from './auth';
import { NoAnswerError } from './errors';
import { callApi } from './request';
import { readAddress, saveAddress } from './serverAddress';
import { session, sessionLoaded } from './session';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    keychain,
    getItemAsync: async (key) => keychain.get(key) ?? null,
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
    setItemAsync: jest.fn(async (key, value) => void keychain.set(key, value)),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const ann = signedInAs('ann');
const myMeets = (timeoutMs?) => callApi('GET /timer/meets', {}, timeoutMs).catch((error) => error);
const tokenSent = () => server.requests.at(-1).headers.authorization;

let server;
beforeEach(async () => {
  SecureStore.keychain.clear();
  server = await scriptedServer();
  server.answers['POST /auth/login'] = ann;
  await signIn({ email: 'ann@example.org', password: 'secret' });
});

test('the token is in the keychain alone, under a key that it accepts', async () => {
  expect(SecureStore.setItemAsync.mock.lastCall[2]).toEqual({ keychainAccessible: 'this device' });
  expect([...SecureStore.keychain]).toEqual([
    [expect.stringMatching(/^[\w.-]+$/), expect.stringContaining(ann.token)],
  ]);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(
    ann.token,
  );
});

test('the token goes to its own server and no other', async () => {
  await saveAddress('https://other.example.org');
  await myMeets();
  expect(tokenSent()).toBeUndefined();
  await saveAddress(server.address);
  await sessionLoaded();
  await myMeets();
  expect(tokenSent()).toBe('Bearer ann-token');
});

test('a sign-in answered after the address changed stays with its server', async () => {
  const signingIn = signIn({ email: 'ann@example.org', password: 'secret' });
  server.answers['POST /auth/login'] = ann;
  await Promise.all([saveAddress('https://other.example.org'), signingIn, sessionLoaded()]);
  expect(session.getState().token).toBeNull();
});

test('a 401 ends the session and remembers whose it was', async () => {
  server.answers['GET /timer/meets'] = refusal(401);
  await myMeets();
  expect(session.getState()).toEqual({ token: null, lastTimer: ann.timer });
});

test.each([401, 403, 404, 511])('a Wi-Fi sign-in page that answers %i is no answer', async (status) => {
  server.answers['GET /timer/meets'] = portalPage(status);
  expect([await myMeets(), session.getState().token]).toEqual([expect.any(NoAnswerError), ann.token]);
});

test('a late 401 for an earlier token ends nothing', async () => {
  let answer;
  server.answers['GET /timer/meets'] = new Promise((resolve) => (answer = resolve));
  server.answers['POST /auth/password'] = signedInAs('ann', 'new-token');
  const late = myMeets();
  await changePassword({ currentPassword: 'secret', newPassword: 'longer secret' });
  answer(refusal(401));
  await late;
  expect(session.getState().token).toBe('new-token');
});

test('a wrong password at sign-in ends nothing', async () => {
  server.answers['POST /auth/login'] = refusal(401, 'Wrong e-mail or password');
  await expect(signIn({ email: 'bob@example.org', password: 'guess' })).rejects.toThrow('Wrong e-mail');
  expect(session.getState().token).toBe(ann.token);
});

test('signing out needs no answer', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  await signOut();
  expect(tokenSent()).toBe('Bearer ann-token');
  expect(session.getState()).toEqual({ token: null, lastTimer: null });
  expect(SecureStore.keychain.size).toBe(0);
});

test('an answer whose body never arrives times out', async () => {
  globalThis.fetch = async () => ({ ok: true, json: () => new Promise(() => {}) });
  expect(await myMeets(1)).toBeInstanceOf(NoAnswerError);
});

test('every failure has words for people', async () => {
  expect(errorMessage(await myMeets())).toMatch(/reach the server/);
  server.answers['GET /timer/meets'] = new Promise(() => {});
  expect(errorMessage(await myMeets(1))).toMatch(/reach the server/);
  server.answers['GET /timer/meets'] = refusal(403, 'This meet is another timer’s');
  expect(errorMessage(await myMeets())).toBe('This meet is another timer’s');
  expect(errorMessage(new TypeError('x is undefined'))).toMatch(/went wrong/);
});

test.each([
  [' Results.Example.org ', 'https://results.example.org'],
  ['https://results.example.org:443/meets/1?tab=scores', 'https://results.example.org'],
  ['192.168.1.20:3000/', 'http://192.168.1.20:3000'],
  ['finish-hut.local:3000', 'http://finish-hut.local:3000'],
  ['ftp://example.org', null],
  ['two words', null],
  ['', null],
])('the address "%s" is read as %s', (typed, address) => expect(readAddress(typed)).toBe(address));
