import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  createDumpDirectory,
  type DumpContents,
} from '../../../test/support/catalogue-fixtures';
import { readCatalogueWorks } from '../read-catalogue';

async function runBuilder(contents: DumpContents) {
  const directory = await createDumpDirectory(contents);
  const outputPath = `${directory}/full.db`;
  const { status, stderr } = spawnSync(
    process.execPath,
    [
      '--import=tsx',
      `${import.meta.dirname}/main.ts`,
      `--dumps=${directory}`,
      `--output=${outputPath}`,
    ],
    { encoding: 'utf8' },
  );
  return { status, stderr, outputPath };
}

test("the output has the starter works and then the dumps' works", async () => {
  const { outputPath } = await runBuilder({});

  const works = await readCatalogueWorks(outputPath);

  expect(works.at(0)?.workKey).toBe('austen-pride-and-prejudice');
  expect(works.at(-1)?.workKey).toBe('OL1W');
});

test('a malformed dump fails with its line number and writes nothing', async () => {
  const { status, stderr, outputPath } = await runBuilder({
    editions: ['no tabs'],
  });

  expect(status).toBe(1);
  expect(stderr).toContain(
    'ol_dump_editions_latest.txt.gz:1: expected 5 tab-separated columns',
  );
  expect(existsSync(outputPath)).toBe(false);
});
