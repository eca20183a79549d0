import { BoundedCache } from './boundedCache';

function device({ capacity = Infinity, limits = {} } = {}) {
  const rows = new Map([['store/follows', 'kept']]);
  const used = () => [...rows.values()].join('').length;
  const written = [];
  const store = {
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => rows.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    // Like a browser's, it is not all or none.
    multiSet: async (pairs) => {
      for (const [key, value] of pairs) {
        if (used() - (rows.get(key)?.length ?? 0) + value.length > capacity) throw new Error('Full');
        rows.set(key, value);
        written.push(value);
      }
    },
  };
  const open = () => new BoundedCache(store, { total: 10_000, row: 1_000, entries: 5, ...limits }, () => {});
  return { rows, used, written, open, cache: open() };
}

const text = (size, letter = 'x') => ({ text: letter.repeat(size) });
const keysOf = async (cache) => (await cache.labels()).map(({ key }) => key);

test('a value comes back whole after a restart, from rows within the limit in bytes', async () => {
  const { cache, open, rows } = device();
  const parts = [{ name: 'Zoë 山田 🏃'.repeat(100) }, [1, 2]];
  await cache.write({ key: 'a' }, parts);
  expect(await open().read('a')).toEqual(parts);
  expect(Math.max(...[...rows.values()].map((row) => Buffer.byteLength(row)))).toBe(1_000);
});

test('a part that did not change is not written again, even after a restart', async () => {
  const { cache, open, written } = device();
  await cache.write({ key: 'a' }, [text(500, 'x'), text(500, 'y')]);
  const restarted = open();
  const [unchanged] = await restarted.read('a');
  written.length = 0;
  await restarted.write({ key: 'a' }, [unchanged, text(500, 'z')]);
  expect(written.join()).not.toContain('xxxxxxxx');
  expect(await open().read('a')).toEqual([text(500, 'x'), text(500, 'z')]);
});

test('the oldest entries give way, by size and by number', async () => {
  const { cache, used } = device();
  for (const key of ['a', 'b', 'c', 'a', 'd']) await cache.write({ key }, [text(3_000)]);
  expect(await keysOf(cache)).toEqual(['d', 'a', 'c']);
  expect(used()).toBeLessThan(10_000);
  for (const key of 'efghij') await cache.write({ key }, [text(1)]);
  expect(await keysOf(cache)).toEqual([...'jihgf']);
});

test('a value too large to keep evicts nothing, and is not tried again at once', async () => {
  const { cache } = device();
  await cache.write({ key: 'a' }, [text(100)]);
  await cache.write({ key: 'b' }, [text(20_000)]);
  expect(await keysOf(cache)).toEqual(['a']);

  const toJSON = jest.fn();
  await cache.write({ key: 'b' }, [{ toJSON }]);
  expect(toJSON).not.toHaveBeenCalled();
});

test('a full device costs old entries, and never another key', async () => {
  const { cache, rows } = device({ capacity: 5_000 });
  for (const key of 'abc') await cache.write({ key }, [text(2_000)]);
  expect(await cache.read('c')).toEqual([text(2_000)]);
  await cache.write({ key: 'd' }, [text(6_000)]);
  expect(await cache.read('d')).toBeUndefined();
  expect(rows.get('store/follows')).toBe('kept');
  expect([...rows.values()].join('').length).toBeLessThan(3_000);
});

test.each([
  ['a row that is cut short', (rows, key) => rows.set(key, rows.get(key).slice(5))],
  ['a row of rubbish', (rows, key) => rows.set(key, '#'.repeat(rows.get(key).length))],
  ['a missing row', (rows, key) => rows.delete(key)],
  ...['{', 'null', '7', '[null]', '[{"key":"a","parts":[{"size":1e99}]}]'].map((index) => [
    `an index of ${index}`,
    (rows) => rows.set('cache/1/index', index),
  ]),
])('%s is a miss, and the next write mends it', async (_, damage) => {
  const { cache, open, rows } = device();
  await cache.write({ key: 'a' }, [text(1_500)]);
  damage(rows, [...rows.keys()][1]);
  const restarted = open();
  expect(await restarted.read('a')).toBeUndefined();
  await restarted.write({ key: 'a' }, [text(10)]);
  expect(await restarted.read('a')).toEqual([text(10)]);
  expect(rows.size).toBe(3);
});

test('two tabs that write one key never leave a mixture', async () => {
  const { cache, open } = device();
  const first = [text(10, 'a'), text(10, 'b')];
  await cache.write({ key: 'a' }, first);
  await open().write({ key: 'a' }, [text(10, 'c'), text(10, 'd')]);
  await cache.write({ key: 'a' }, [first[0], text(10, 'e')]);
  expect(await open().read('a')).toEqual([text(10, 'a'), text(10, 'e')]);
});

test("an owner's entry is theirs alone", async () => {
  const { cache } = device();
  await cache.write({ key: 'a', ownerId: 'ann' }, [text(1)]);
  expect(await cache.read('a')).toBeUndefined();
  expect(await cache.read('a', 'bob')).toBeUndefined();
  expect(await cache.read('a', 'ann')).toEqual([text(1)]);
});
