import type { SecretStorage } from '../devices';

/** Browsers have no keychain. The content security policy guards this origin. */
export const localStorageSecrets: SecretStorage = {
  getSecret: (key) => Promise.resolve(localStorage.getItem(key)),
  setSecret: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  deleteSecret: (key) => Promise.resolve(localStorage.removeItem(key)),
};
