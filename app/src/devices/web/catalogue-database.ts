import catalogueAsset from '@book-lovers/catalogue/catalogue.db';
import { selectRows } from '@book-lovers/catalogue/select-rows';
import { Asset } from 'expo-asset';
import initSqlJs from 'sql.js';
import sqliteWasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';
import type { CatalogueDatabase } from '../devices';

/** Opens the catalogue in memory. expo-sqlite's web build fails in a second tab. */
export async function openCatalogueDatabase(): Promise<CatalogueDatabase> {
  // sql.js caches a failed initialisation, so its binary is downloaded here, where a retry works.
  const [wasmBinary, catalogueBytes] = await Promise.all([
    downloadAsset(sqliteWasmAsset),
    downloadAsset(catalogueAsset),
  ]);
  const sqlite = await initSqlJs({ wasmBinary });
  const database = new sqlite.Database(new Uint8Array(catalogueBytes));
  return {
    selectRows: (sql, parameters) =>
      Promise.resolve(selectRows(database, sql, parameters)),
  };
}

async function downloadAsset(assetModule: number): Promise<ArrayBuffer> {
  const { uri } = Asset.fromModule(assetModule);
  const response = await fetch(uri);
  if (!response.ok) {
    throw new Error(`GET ${uri} returned status ${response.status}`);
  }
  return response.arrayBuffer();
}
