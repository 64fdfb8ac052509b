import { createStore, get, promisifyRequest } from 'idb-keyval';
import type { KeyValueStorage } from '../devices';

function createPrefixRange(prefix: string): IDBKeyRange {
  return IDBKeyRange.bound(prefix, `${prefix}\uffff`);
}

export function createIndexedDbStorage(): KeyValueStorage {
  const withStore = createStore('book-lovers', 'items');

  return {
    getItem: async (key) => (await get<string>(key, withStore)) ?? null,
    listItems: (prefix) =>
      withStore('readonly', async (store) => {
        const range = createPrefixRange(prefix);
        const [keys, values] = await Promise.all([
          promisifyRequest(store.getAllKeys(range)),
          promisifyRequest<unknown[]>(store.getAll(range)),
        ]);
        return keys.map(
          (key, index) => [key, values[index]] as [string, string],
        );
      }),
    writeItems: (items) =>
      withStore('readwrite', (store) => {
        for (const [key, value] of items) {
          if (value === null) {
            store.delete(key);
          } else {
            store.put(value, key);
          }
        }
        return promisifyRequest(store.transaction);
      }),
    deleteItems: (prefix) =>
      withStore('readwrite', (store) => {
        store.delete(createPrefixRange(prefix));
        return promisifyRequest(store.transaction);
      }),
  };
}
