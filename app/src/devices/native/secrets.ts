import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { KeyValueStorage, SecretStorage } from '../devices';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/**
 * The keychain outlives an uninstall and `storage` does not, so a marker in
 * `storage` records that this installation wrote a secret.
 */
export function createKeychainSecrets(storage: KeyValueStorage): SecretStorage {
  async function hasMarker(key: string): Promise<boolean> {
    return (await storage.getItem(`secret/${key}`)) !== null;
  }

  async function setSecret(key: string, value: string): Promise<void> {
    if (!(await hasMarker(key))) {
      // An update would keep the accessibility of the existing item.
      await deleteItemAsync(key);
      await storage.writeItems([[`secret/${key}`, 'true']]);
    }
    await setItemAsync(key, value, OPTIONS);
  }

  async function getSecret(key: string): Promise<string | null> {
    const value = await getItemAsync(key);
    if (value === null || (await hasMarker(key))) {
      return value;
    }
    // Version 0.1 wrote no marker. Its members' items tell an update from a reinstall.
    const isUpdate = (await storage.listItems('member/')).length > 0;
    await (isUpdate ? setSecret(key, value) : deleteItemAsync(key));
    return isUpdate ? value : null;
  }

  return { getSecret, setSecret, deleteSecret: deleteItemAsync };
}
