import type { KeyValueStorage } from '../../app/src/devices/devices';

/** Returns the index of the first of `sortedKeys` that is not less than `key`. */
function findLowerBound(sortedKeys: string[], key: string): number {
  let low = 0;
  let high = sortedKeys.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if ((sortedKeys[middle] ?? '') < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Like SQLite and IndexedDB, it reads a prefix as a range and not by a scan. */
export function createMemoryStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  const sortedKeys: string[] = [];

  function listKeys(prefix: string): string[] {
    return sortedKeys.slice(
      findLowerBound(sortedKeys, prefix),
      findLowerBound(sortedKeys, `${prefix}\uffff`),
    );
  }

  function setItem(key: string, value: string): void {
    if (!values.has(key)) {
      sortedKeys.splice(findLowerBound(sortedKeys, key), 0, key);
    }
    values.set(key, value);
  }

  function deleteItem(key: string): void {
    if (values.delete(key)) {
      sortedKeys.splice(findLowerBound(sortedKeys, key), 1);
    }
  }

  return {
    getItem: (key) => Promise.resolve(values.get(key) ?? null),
    listItems: (prefix) =>
      Promise.resolve(
        listKeys(prefix).map((key) => [key, values.get(key) ?? '']),
      ),
    writeItems(items) {
      for (const [key, value] of items) {
        if (value === null) {
          deleteItem(key);
        } else {
          setItem(key, value);
        }
      }
      return Promise.resolve();
    },
    deleteItems(prefix) {
      listKeys(prefix).forEach(deleteItem);
      return Promise.resolve();
    },
  };
}
