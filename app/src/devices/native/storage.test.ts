import initSqlJs from 'sql.js';
import { expect, test, vi } from 'vitest';
import { createSqliteStorage } from './storage';

const sqlite = await initSqlJs();

/** expo-sqlite runs only on a phone. This runs the same SQL on sql.js. */
function openFakeDatabase() {
  const database = new sqlite.Database();
  async function getAllAsync(sql, ...parameters) {
    const [result] = database.exec(sql, parameters);
    return (result?.values ?? []).map(([key, value]) => ({ key, value }));
  }
  return {
    execSync: (sql) => database.exec(sql),
    getAllAsync,
    runAsync: getAllAsync,
    getFirstAsync: async (...query) => (await getAllAsync(...query))[0] ?? null,
    async withTransactionAsync(task) {
      database.exec('begin');
      await task();
      database.exec('commit');
    },
  };
}

vi.mock('expo-sqlite', () => ({ openDatabaseSync: () => openFakeDatabase() }));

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
