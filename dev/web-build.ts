import { execFile } from 'node:child_process';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { ensureStarterCatalogue } from '@book-lovers/catalogue/starter-catalogue';

const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const INPUT_PATHS = ['app', 'core/src', 'catalogue/dist', 'package-lock.json'];
const IGNORED_NAME =
  /^(\.expo|android|dist.*|ios|node_modules)$|\.(test\.ts|tsbuildinfo)$/;

export const WEB_APP_DIRECTORY = join(ROOT_DIRECTORY, 'app/dist');

function isModifiedSince(path: string, timeMs: number): boolean {
  const stats = statSync(path);
  if (!stats.isDirectory()) {
    return stats.mtimeMs > timeMs;
  }
  return readdirSync(path)
    .filter((name) => !IGNORED_NAME.test(name))
    .some((name) => isModifiedSince(join(path, name), timeMs));
}

function isWebBuildCurrent(): boolean {
  const lastOutputPath = join(WEB_APP_DIRECTORY, 'service-worker.js.br');
  if (!existsSync(lastOutputPath)) {
    return false;
  }
  const builtAtMs = statSync(lastOutputPath).mtimeMs;
  return !INPUT_PATHS.some((path) =>
    isModifiedSince(join(ROOT_DIRECTORY, path), builtAtMs),
  );
}

/** Exports the production web app, unless it is newer than its sources. */
export async function ensureWebBuild(): Promise<void> {
  await ensureStarterCatalogue();
  if (!isWebBuildCurrent()) {
    await promisify(execFile)('npm', ['run', 'build:web'], {
      cwd: ROOT_DIRECTORY,
    });
  }
}
