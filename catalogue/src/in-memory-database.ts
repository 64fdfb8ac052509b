import initSqlJs, { type SqlJsConfig } from 'sql.js';

export interface InMemoryDatabase {
  selectRows<Row>(
    sql: string,
    parameters?: (string | number)[],
  ): Promise<Row[]>;
  close(): void;
}

/** Opens the bytes of a SQLite file with sql.js, under Node or in a browser. */
export async function openInMemoryDatabase(
  bytes: Uint8Array,
  config?: SqlJsConfig,
): Promise<InMemoryDatabase> {
  const sqlite = await initSqlJs(config);
  const database = new sqlite.Database(bytes);
  return {
    selectRows<Row>(sql: string, parameters?: (string | number)[]) {
      const statement = database.prepare(sql, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) {
          rows.push(statement.getAsObject() as Row);
        }
        return Promise.resolve(rows);
      } finally {
        statement.free();
      }
    },
    close: () => database.close(),
  };
}
