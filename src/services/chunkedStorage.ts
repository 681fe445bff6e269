import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from './types';

/** At most 1.5 MB in UTF-8. Android cannot read a value near 2 MB, although it can write one. */
export const MAX_CHUNK_LENGTH = 500_000;

const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/;
const CHUNK_SEPARATOR = '#';

export type BatchStorage = Pick<
  AsyncStorageStatic,
  'getAllKeys' | 'getItem' | 'multiSet' | 'multiRemove'
>;

function splitValue(value: string): string[] {
  const chunks: string[] = [];
  for (let start = 0; start < value.length;) {
    let end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (HIGH_SURROGATE_PATTERN.test(value.charAt(end - 1))) end -= 1;
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

function getChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) =>
    index === 0 ? key : `${key}${CHUNK_SEPARATOR}${index}`,
  );
}

/**
 * Spreads a long value over `key`, `key#1`, `key#2` and so on, written in one transaction. Call
 * `getAllKeys` first: it learns how many chunks each stored value has.
 */
export function createChunkedStorage(storage: BatchStorage): KeyValueStorage {
  const chunkCounts = new Map<string, number>();
  const getChunkCount = (key: string): number => chunkCounts.get(key) ?? 1;

  return {
    async getAllKeys() {
      const keys = new Set<string>();
      for (const chunkKey of await storage.getAllKeys()) {
        const [key = chunkKey, index = 0] = chunkKey.split(CHUNK_SEPARATOR);
        chunkCounts.set(key, Math.max(getChunkCount(key), Number(index) + 1));
        keys.add(key);
      }
      return [...keys];
    },

    async getItem(key) {
      const chunkKeys = getChunkKeys(key, getChunkCount(key));
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
      return chunks[0] === null ? null : chunks.join('');
    },

    async setItem(key, value) {
      const chunks = splitValue(value);
      const chunkCount = Math.max(chunks.length, getChunkCount(key));
      chunkCounts.set(key, chunkCount);
      // Surplus chunks are emptied, not removed, so that the write stays one transaction.
      await storage.multiSet(
        getChunkKeys(key, chunkCount).map((chunkKey, index) => [chunkKey, chunks[index] ?? '']),
      );
    },

    removeItem: (key) => storage.multiRemove(getChunkKeys(key, getChunkCount(key))),
  };
}
