import { createChunkedStorage, MAX_CHUNK_LENGTH, type BatchStorage } from './chunkedStorage';

const LONG_VALUE = `a${'🎉'.repeat(MAX_CHUNK_LENGTH)}`;

/** Converts to UTF-8 and back, as the native side does. */
function createNativeStorage() {
  const items = new Map<string, string>();
  const storage: BatchStorage = {
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    multiSet: async (entries) =>
      entries.forEach(([key, value]) => items.set(key, Buffer.from(value).toString())),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
  };
  return { items, storage };
}

async function reopen(storage: BatchStorage) {
  const chunkedStorage = createChunkedStorage(storage);
  return { chunkedStorage, keys: await chunkedStorage.getAllKeys() };
}

describe('createChunkedStorage', () => {
  it('stores no native value over the limit', async () => {
    const { items, storage } = createNativeStorage();

    await createChunkedStorage(storage).setItem('list', LONG_VALUE);

    expect([...items.values()].map((chunk) => chunk.length <= MAX_CHUNK_LENGTH)).toEqual([
      true,
      true,
      true,
    ]);
  });

  it.each([
    ['a long value', [LONG_VALUE]],
    ['a short value that replaced a long one', [LONG_VALUE, 'short']],
  ])('reads %s back after a restart', async (_name, values) => {
    const { storage } = createNativeStorage();
    const writer = createChunkedStorage(storage);
    for (const value of values) await writer.setItem('list', value);

    const { chunkedStorage, keys } = await reopen(storage);

    expect(keys).toEqual(['list']);
    expect((await chunkedStorage.getItem('list')) === values.at(-1)).toBe(true);
  });

  it('removes every chunk after a restart', async () => {
    const { items, storage } = createNativeStorage();
    await createChunkedStorage(storage).setItem('list', LONG_VALUE);

    await (await reopen(storage)).chunkedStorage.removeItem('list');

    expect(items.size).toBe(0);
  });
});
