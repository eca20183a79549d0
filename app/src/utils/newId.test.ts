import { fields } from '@tfr/contract';
import { newId } from './newId';

// As on a page served over plain HTTP, there is no randomUUID.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

test('ids are distinct, and the server accepts them', () => {
  const ids = Array.from({ length: 500 }, newId);
  expect(new Set(ids.map((id) => fields.id.parse(id))).size).toBe(500);
});
