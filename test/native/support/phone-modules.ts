// Stand-ins for the native side of the modules that app/src/devices/native uses.
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { File } from 'expo-file-system';
import { wrapSqliteDatabase } from '../../support/sqlite-database';

export const keychain = new Map();
const dataDirectory = mkdtempSync(join(tmpdir(), 'book-lovers-phone-'));
let store = null;

export const secureStoreModule = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: async (key) => keychain.get(key)?.value ?? null,
  // As on iOS, an update keeps the item's options.
  setItemAsync: async (key, value, options) =>
    keychain.set(key, { ...(keychain.get(key) ?? options), value }),
  deleteItemAsync: async (key) => keychain.delete(key),
};

export const sqliteModule = {
  openDatabaseSync(name) {
    store = new globalThis.SqliteDatabase(join(dataDirectory, name));
    return wrapSqliteDatabase(store);
  },
  /** jest-expo's file system is in memory, so the file is copied to disk first. */
  openDatabaseAsync: jest.fn(async (name, _options, directoryUri) => {
    const path = join(dataDirectory, name);
    writeFileSync(path, await new File(directoryUri, name).bytes());
    return wrapSqliteDatabase(new globalThis.SqliteDatabase(path));
  }),
};

export function closeStore() {
  store?.close();
  store = null;
}

/** Deletes the store as an uninstall does. On iOS, the keychain stays. */
export function deleteStore() {
  closeStore();
  rmSync(join(dataDirectory, 'storage.db'), { force: true });
}

afterAll(() => rmSync(dataDirectory, { recursive: true }));
