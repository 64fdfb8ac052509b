import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { SecretStorage } from '../devices';

export const keychainSecrets: SecretStorage = {
  getSecret: getItemAsync,
  setSecret: setItemAsync,
  deleteSecret: deleteItemAsync,
};
