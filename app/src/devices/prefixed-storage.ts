import type { KeyValueStorage } from './devices';

/** A view of the keys of `storage` that start with `namespace`. */
export function createPrefixedStorage(
  storage: KeyValueStorage,
  namespace: string,
): KeyValueStorage {
  return {
    getItem: (key) => storage.getItem(namespace + key),
    async listItems(prefix) {
      const items = await storage.listItems(namespace + prefix);
      return items.map(([key, value]) => [key.slice(namespace.length), value]);
    },
    writeItems: (items) =>
      storage.writeItems(items.map(([key, value]) => [namespace + key, value])),
    deleteItems: (prefix) => storage.deleteItems(namespace + prefix),
  };
}
