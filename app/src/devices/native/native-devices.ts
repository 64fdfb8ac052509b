import { randomUUID } from 'expo-crypto';
import type { Devices } from '../devices';
import { openCatalogueDatabase } from './catalogue-database';
import { nativeFilePicker } from './files';
import { keychainSecrets } from './secrets';
import { nativeSharing } from './sharing';
import { createSqliteStorage } from './storage';

export function createNativeDevices(): Devices {
  return {
    storage: createSqliteStorage(),
    secrets: keychainSecrets,
    files: nativeFilePicker,
    sharing: nativeSharing,
    openCatalogueDatabase,
    createUuid: randomUUID,
  };
}
