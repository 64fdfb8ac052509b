import { execFile } from 'node:child_process';
import { cp, mkdtemp, rm, symlink } from 'node:fs/promises';
import { readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const INPUT_NAMES = ['app.config.ts', 'assets', 'package.json', 'plugins'];

/** Generates both native projects in a copy of the app. Returns a reader of their files. */
export async function runPrebuild(environment: Record<string, string>) {
  const directory = await mkdtemp(join(tmpdir(), 'book-lovers-prebuild-'));
  afterAll(() => rm(directory, { recursive: true }));
  for (const name of INPUT_NAMES) {
    await cp(join(ROOT_DIRECTORY, 'app', name), join(directory, name), {
      recursive: true,
    });
  }
  await symlink(
    join(ROOT_DIRECTORY, 'node_modules'),
    join(directory, 'node_modules'),
  );

  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: directory,
    env: {
      ...process.env,
      ...environment,
      CI: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
    },
  });
  return (path: string) => readFileSync(join(directory, path), 'utf8');
}
