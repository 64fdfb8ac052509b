import { openDatabaseSync } from 'expo-sqlite';
import { createTaskQueue } from '../../data/task-queue';
import type { KeyValueStorage } from '../devices';

interface ItemRow {
  key: string;
  value: string;
}

const PREFIX_CONDITION = 'key >= ?1 and key < ?1 || char(0x10ffff)';

export function createSqliteStorage(): KeyValueStorage {
  const database = openDatabaseSync('storage.db');
  database.execSync(`
    pragma journal_mode = wal;
    pragma secure_delete = on;
    create table if not exists item (key text primary key, value text not null);
  `);

  // Every statement on a connection joins its open transaction, so
  // operations run one at a time.
  const runInOrder = createTaskQueue();

  // One JSON parameter replaces a native call for each of 5,000 items.
  async function writeJsonItems(itemsJson: string): Promise<void> {
    await database.runAsync(
      `insert or replace into item
       select key, value from json_each(?) where value is not null`,
      itemsJson,
    );
    await database.runAsync(
      `delete from item
       where key in (select key from json_each(?) where value is null)`,
      itemsJson,
    );
  }

  return {
    async getItem(key) {
      const row = await runInOrder(() =>
        database.getFirstAsync<ItemRow>(
          'select * from item where key = ?',
          key,
        ),
      );
      return row?.value ?? null;
    },
    async listItems(prefix) {
      const rows = await runInOrder(() =>
        database.getAllAsync<ItemRow>(
          `select * from item where ${PREFIX_CONDITION} order by key`,
          prefix,
        ),
      );
      return rows.map(({ key, value }) => [key, value]);
    },
    writeItems(items) {
      const itemsJson = JSON.stringify(Object.fromEntries(items));
      return runInOrder(() =>
        database.withTransactionAsync(() => writeJsonItems(itemsJson)),
      );
    },
    deleteItems(prefix) {
      return runInOrder(async () => {
        await database.runAsync(
          `delete from item where ${PREFIX_CONDITION}`,
          prefix,
        );
        // The write-ahead log would keep the deleted text.
        await database.execAsync('pragma wal_checkpoint(truncate)');
      });
    },
  };
}
