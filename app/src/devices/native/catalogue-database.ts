import catalogueAsset from '@book-lovers/catalogue/catalogue.db';
import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { CatalogueDatabase } from '../devices';

let openedDatabase: Promise<CatalogueDatabase> | undefined;

/**
 * Opens the file once for the process. On Android, two wrappers of one file
 * share a connection, which closes when either is garbage-collected.
 */
export function openCatalogueDatabase(): Promise<CatalogueDatabase> {
  openedDatabase ??= openCatalogueCopy().catch((error: unknown) => {
    openedDatabase = undefined;
    throw error;
  });
  return openedDatabase;
}

/**
 * Opens a copy of the bundled catalogue. The copy is named by the asset's
 * content hash, so an app update with a new catalogue replaces it.
 */
async function openCatalogueCopy(): Promise<CatalogueDatabase> {
  const asset = Asset.fromModule(catalogueAsset);
  const directory = new Directory(Paths.cache, 'catalogue');
  const fileName = `${asset.hash}.db`;
  if (!new File(directory, fileName).exists) {
    await installAsset(asset, directory, fileName);
  }
  const database = await openDatabaseAsync(fileName, {}, directory.uri);
  return {
    selectRows: (sql, parameters) => database.getAllAsync(sql, parameters),
  };
}

async function installAsset(
  asset: Asset,
  directory: Directory,
  fileName: string,
): Promise<void> {
  const { localUri } = await asset.downloadAsync();
  if (localUri === null) {
    throw new Error(`Asset "${asset.name}" has no localUri after download`);
  }
  if (directory.exists) {
    directory.delete();
  }
  directory.create();

  // The rename is atomic, so an interrupted copy is never opened.
  const temporaryFile = new File(directory, `${fileName}.tmp`);
  await new File(localUri).copy(temporaryFile);
  temporaryFile.rename(fileName);
}
