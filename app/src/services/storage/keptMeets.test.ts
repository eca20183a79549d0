import AsyncStorage from '@react-native-async-storage/async-storage';
import { snapshotOf } from '../../../test/scriptedServer';
import { keepMeet, keptMeet, keptMeetOfEvent } from './keptMeets';

const many = (name, length) => Array.from({ length }, (_, at) => ({ id: `${name}-${at}` }));
const data = {
  ...snapshotOf('a'),
  athletes: many('athlete', 900),
  results: {
    race: { rows: many('runner', 801), teams: many('team', 3) },
    later: { rows: [] },
    jump: { rows: many('jumper', 2) },
  },
};

beforeEach(async () => {
  await AsyncStorage.clear();
  await keepMeet('https://one', undefined, { data, updatedAt: 5 });
});

test('a meet with long lists comes back whole, on its own server alone', async () => {
  expect(await keptMeet('https://one', undefined, 'a')).toEqual({ data, updatedAt: 5 });
  expect(await keptMeetOfEvent('https://one', 'jump')).toBe('a');
  expect(await keptMeet('https://two', undefined, 'a')).toBeUndefined();
  expect(await keptMeetOfEvent('https://two', 'jump')).toBeUndefined();
});

test('a mark in one event writes no other event and no athlete again', async () => {
  const held = (await keptMeet('https://one', undefined, 'a')).data;
  const next = { ...held, results: { ...held.results, jump: { rows: many('jumper', 3) } } };
  await keepMeet('https://one', undefined, { data: next, updatedAt: 6 });
  expect(JSON.stringify(AsyncStorage.multiSet.mock.calls.at(-1))).not.toMatch(/runner-|athlete-/);
  expect((await keptMeet('https://one', undefined, 'a')).data).toEqual(next);
});
