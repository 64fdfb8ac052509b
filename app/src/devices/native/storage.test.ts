import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sqlite from 'node-sqlite3-wasm';
import { beforeEach, expect, test, vi } from 'vitest';
import { wrapSqliteDatabase } from '../../../../test/support/sqlite-database';
import { createSqliteStorage } from './storage';

let directory;
let database;

vi.mock('expo-sqlite', () => ({
  openDatabaseSync(name) {
    database = new sqlite.Database(join(directory, name));
    return wrapSqliteDatabase(database);
  },
}));

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'book-lovers-storage-'));
  return () => {
    database.close();
    rmSync(directory, { recursive: true });
  };
});

function readStoredBytes() {
  return readdirSync(directory, { withFileTypes: true })
    .filter((item) => item.isFile())
    .map(({ name }) => readFileSync(join(directory, name), 'latin1'))
    .join();
}

test('a value that is itself JSON is returned unchanged', async () => {
  const storage = createSqliteStorage();

  await storage.writeItems([['note', '{"text": "📚 \\"é\\"\\n"}']]);

  expect(await storage.getItem('note')).toBe('{"text": "📚 \\"é\\"\\n"}');
});

test('writing null deletes the key', async () => {
  const storage = createSqliteStorage();
  await storage.writeItems([['a', '1']]);

  await storage.writeItems([
    ['a', null],
    ['b', '2'],
  ]);

  expect(await storage.listItems('')).toEqual([['b', '2']]);
});

test('deleting a prefix leaves the other keys', async () => {
  const storage = createSqliteStorage();
  await storage.writeItems([
    ['a/1', 'x'],
    ['a/2', 'y'],
    ['ab', 'z'],
  ]);

  await storage.deleteItems('a/');

  expect(await storage.listItems('a')).toEqual([['ab', 'z']]);
});

test('concurrent writes are applied in call order', async () => {
  const storage = createSqliteStorage();

  await Promise.all([
    storage.writeItems([['a', null]]),
    storage.writeItems([['a', 'last']]),
  ]);

  expect(await storage.getItem('a')).toBe('last');
});

test('items are there after a restart', async () => {
  await createSqliteStorage().writeItems([['a', '1']]);
  database.close();

  expect(await createSqliteStorage().listItems('')).toEqual([['a', '1']]);
});

test('a write that fails halfway is rolled back whole', async () => {
  const storage = createSqliteStorage();
  await storage.writeItems([['a', '1']]);
  database.exec(
    `create trigger fail_deletion before delete on item begin select raise(abort, 'disk is full'); end`,
  );

  const write = storage.writeItems([
    ['b', '2'],
    ['a', null],
  ]);

  await expect(write).rejects.toThrow('disk is full');
  expect(await storage.listItems('')).toEqual([['a', '1']]);
});

test('deleted text is no longer in the files', async () => {
  const storage = createSqliteStorage();
  await storage.writeItems([['member/note', 'qzxnote']]);
  expect(readStoredBytes()).toContain('qzxnote');

  await storage.deleteItems('member/');

  expect(readStoredBytes()).not.toContain('qzxnote');
});
