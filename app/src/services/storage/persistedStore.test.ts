import AsyncStorage from '@react-native-async-storage/async-storage';
import { scriptedServer } from '../../../test/scriptedServer';
import { saveAddress } from '../api/serverAddress';
import { offlineCache } from './offlineCache';
import { persistedStore } from './persistedStore';

const settings = { name: 'prefs', version: 1, initial: { radius: 50, days: 7 } };

async function opened(more = {}) {
  const store = persistedStore({ ...settings, ...more });
  await store.loaded();
  return store;
}

async function change(store, fields) {
  store.setState(fields);
  return store.saved();
}

let server;
beforeEach(async () => {
  server = await scriptedServer();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(console, 'error').mockImplementation(() => {});
});

test('state outlives a restart, but not a change of format', async () => {
  await change(await opened(), { radius: 30 });
  expect((await opened()).getState()).toEqual({ radius: 30, days: 7 });
  expect((await opened({ version: 2 })).getState()).toEqual(settings.initial);
});

test('a change made before the stored state is in wipes none of it', async () => {
  await change(await opened(), { radius: 30 });
  await change(persistedStore(settings), { days: 1 });
  expect((await opened()).getState()).toEqual({ radius: 30, days: 1 });
});

test('each server has its own', async () => {
  const store = await opened({ perServer: true });
  await change(store, { radius: 30 });
  await saveAddress('https://other.example.org');
  expect(store.getState().radius).toBe(50);
  await saveAddress(server.address);
  await store.loaded();
  expect(store.getState().radius).toBe(30);
});

test('unreadable state starts afresh', async () => {
  await AsyncStorage.setItem('store/prefs/1', '{"radius":');
  expect((await opened()).getState()).toEqual(settings.initial);
});

test('on a full device the cache gives way, and a refusal is reported', async () => {
  await offlineCache.write({ key: 'meet' }, [{}]);
  const store = await opened();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full'));
  expect(await change(store, { radius: 30 })).toBe(true);
  expect(await offlineCache.labels()).toEqual([]);

  AsyncStorage.setItem.mockRejectedValueOnce(new Error('Full')).mockRejectedValueOnce(new Error('Full'));
  expect(await change(store, { radius: 40 })).toBe(false);
});
