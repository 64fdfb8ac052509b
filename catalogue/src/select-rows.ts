import type { Database } from 'sql.js';

/** Runs a query on a sql.js database and returns one object for each row. */
export function selectRows<Row>(
  database: Database,
  sql: string,
  parameters: (string | number)[] = [],
): Row[] {
  const statement = database.prepare(sql, parameters);
  try {
    const rows: Row[] = [];
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
    return rows;
  } finally {
    statement.free();
  }
}
