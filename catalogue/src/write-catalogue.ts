import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** The file that the app bundles and the server loads. */
export const BUILT_CATALOGUE_PATH = path.join(
  import.meta.dirname,
  '../dist/catalogue.db',
);

/**
 * Replaces the file atomically, because other processes may be reading it.
 * An identical file is left untouched, so that file watchers do not fire.
 */
export async function writeCatalogueFile(
  filePath: string,
  bytes: Uint8Array,
): Promise<void> {
  if (existsSync(filePath) && (await readFile(filePath)).equals(bytes)) {
    return;
  }
  await mkdir(path.dirname(filePath), { recursive: true });
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
}
