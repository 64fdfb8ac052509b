import { prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import { v4 as createUuid } from 'uuid';
import barcodeDecoderWasm from 'zxing-wasm/reader/zxing_reader.wasm';
import type { Devices } from '../devices';
import { openCatalogueDatabase } from './catalogue-database';
import { webFilePicker } from './files';
import { localStorageSecrets } from './secrets';
import { webSharing } from './sharing';
import { createIndexedDbStorage } from './storage';

export function createWebDevices(): Devices {
  // By default expo-camera's barcode decoder loads its wasm from a CDN.
  prepareZXingModule({
    overrides: { locateFile: () => Asset.fromModule(barcodeDecoderWasm).uri },
  });

  return {
    storage: createIndexedDbStorage(),
    secrets: localStorageSecrets,
    files: webFilePicker,
    sharing: webSharing,
    openCatalogueDatabase,
    // A page keeps no copy of a picked or shared file.
    clearCaches: () => Promise.resolve(),
    // crypto.randomUUID is undefined on a plain-HTTP origin, such as a LAN address.
    createUuid,
  };
}
