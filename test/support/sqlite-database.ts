/**
 * expo-sqlite runs only on a phone. This gives its interface to a database of
 * node-sqlite3-wasm, which is the real engine on a real file.
 */
export function wrapSqliteDatabase(database) {
  // Without shared memory, this build needs an exclusive lock for WAL mode.
  database.exec('pragma locking_mode = exclusive');
  return {
    execSync: (sql) => database.exec(sql),
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, ...values) => database.run(sql, values.flat()),
    getAllAsync: async (sql, ...values) => database.all(sql, values.flat()),
    getFirstAsync: async (sql, ...values) => database.get(sql, values.flat()),
    async withTransactionAsync(task) {
      try {
        database.exec('begin');
        await task();
        database.exec('commit');
      } catch (error) {
        database.exec('rollback');
        throw error;
      }
    },
  };
}
