import type { KeyValueStorage } from '../../app/src/devices/devices';

export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();

  function findItems(prefix: string): [string, string][] {
    return [...values]
      .filter(([key]) => key.startsWith(prefix))
      .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1));
  }

  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    listItems: (prefix) => Promise.resolve(findItems(prefix)),
    writeItems(items) {
      for (const [key, value] of items) {
        if (value === null) {
          values.delete(key);
        } else {
          values.set(key, value);
        }
      }
      return Promise.resolve();
    },
    deleteItems(prefix) {
      findItems(prefix).forEach(([key]) => values.delete(key));
      return Promise.resolve();
    },
  };
}
