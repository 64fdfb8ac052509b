import { randomUUID } from 'expo-crypto';
import { Image } from 'expo-image';
import type { Devices } from '../devices';
import { openCatalogueDatabase } from './catalogue-database';
import { nativeFilePicker } from './files';
import { createKeychainSecrets } from './secrets';
import { nativeSharing } from './sharing';
import { createSqliteStorage } from './storage';
import { deleteTemporaryFiles } from './temporary-files';

async function clearCaches(): Promise<void> {
  deleteTemporaryFiles();
  await Image.clearDiskCache();
}

/** Call it once for the process. */
export function createNativeDevices(): Devices {
  deleteTemporaryFiles();
  const storage = createSqliteStorage();
  return {
    storage,
    secrets: createKeychainSecrets(storage),
    files: nativeFilePicker,
    sharing: nativeSharing,
    openCatalogueDatabase,
    clearCaches,
    createUuid: randomUUID,
  };
}
