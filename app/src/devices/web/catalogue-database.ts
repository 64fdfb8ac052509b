import catalogueAsset from '@book-lovers/catalogue/catalogue.db';
import { openInMemoryDatabase } from '@book-lovers/catalogue/in-memory-database';
import { Asset } from 'expo-asset';
import sqliteWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import type { CatalogueDatabase } from '../devices';

/** Opens the catalogue in memory. expo-sqlite's web build fails in a second tab. */
export async function openCatalogueDatabase(): Promise<CatalogueDatabase> {
  // sql.js caches a failed initialisation, so its binary is downloaded here, where a retry works.
  const [wasmBinary, catalogueBytes] = await Promise.all([
    downloadAsset(sqliteWasmAsset),
    downloadAsset(catalogueAsset),
  ]);
  return openInMemoryDatabase(new Uint8Array(catalogueBytes), { wasmBinary });
}

async function downloadAsset(assetModule: number): Promise<ArrayBuffer> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.arrayBuffer();
}
