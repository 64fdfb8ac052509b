import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import {
  createDumpDirectory,
  createTemporaryDirectory,
} from '../../../test/support/catalogue-fixtures';
import { openDumps } from './dump-reader';

async function readLines(works: string[] | Uint8Array) {
  const readDump = await openDumps(
    await createDumpDirectory({ works }),
    () => {},
  );
  const lines: string[] = [];
  await readDump('works', (line) => lines.push(line));
  return lines;
}

test('a multi-byte line that spans chunks stays whole', async () => {
  const lines = ['塩'.repeat(50_000), 'last'];

  expect(await readLines(lines)).toEqual(lines);
});

test.each([
  ['a file of zero bytes', new Uint8Array(), /unexpected end of file|empty/],
  ['an archive with no lines', gzipSync(''), /empty or truncated/],
  ['an incomplete last line', gzipSync('one\ntw'), /empty or truncated/],
  [
    'an interrupted download',
    gzipSync('one\ntwo\n').subarray(0, -4),
    /unexpected end of file/,
  ],
  ['an error page', Buffer.from('<html>'), /incorrect header check/],
])('rejects %s', async (_name, bytes, expectedMessage) => {
  await expect(readLines(bytes)).rejects.toThrow(expectedMessage);
});

test('rejects a missing dump before reading any', async () => {
  const directory = await createTemporaryDirectory({});

  await expect(openDumps(directory, () => {})).rejects.toThrow(
    'Expected one ol_dump_authors_*.txt.gz',
  );
});
