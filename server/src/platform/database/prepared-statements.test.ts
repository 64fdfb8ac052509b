import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSharedServer } from '../../../../test/support/test-server';
import { withPreparedStatements } from './prepared-statements';

const { database, connectionQuota } = (await startSharedServer()).context;

/** How often `connection` has run the prepared statement that ends with `text`. */
async function countPreparedRuns(connection, text: string) {
  const { rows } = await sql`
    select generic_plans + custom_plans as count
    from pg_prepared_statements where statement like '%' || ${text}
  `.execute(connection);
  return rows[0]?.count ?? 0;
}

test('a marked query reuses one statement for different parameters', async () => {
  await database.connection().execute(async (connection) => {
    const prepared = withPreparedStatements(connection);
    await sql`select ${'first'} as marked`.execute(prepared);

    const { rows } = await sql`select ${'second'} as marked`.execute(prepared);

    expect(rows).toEqual([{ marked: 'second' }]);
    expect(await countPreparedRuns(connection, 'select $1 as marked')).toBe(2);
  });
});

test('an unmarked query does not use the statement of a marked one', async () => {
  await database.connection().execute(async (connection) => {
    const query = sql`select ${'text'} as plain`;
    await query.execute(withPreparedStatements(connection));

    await query.execute(connection);

    expect(await countPreparedRuns(connection, 'select $1 as plain')).toBe(1);
  });
});

test("the mark extends to a transaction in a caller's quota", async () => {
  const quota = connectionQuota.getDatabase('caller', 'procedure');

  await withPreparedStatements(quota)
    .transaction()
    .execute(async (transaction) => {
      await sql`select ${'text'} as inner`.execute(transaction);

      expect(await countPreparedRuns(transaction, 'select $1 as inner')).toBe(
        1,
      );
    });
});

test('a statement follows its table through a drop and a restore', async () => {
  await database.connection().execute(async (connection) => {
    const query = sql`select value from restored where value > ${0}`;
    await sql`create table restored as select 1 as value`.execute(connection);
    await query.execute(withPreparedStatements(connection));
    await sql`
      drop table restored; create table restored as select 2 as value
    `.execute(connection);

    const { rows } = await query.execute(withPreparedStatements(connection));

    expect(rows).toEqual([{ value: 2 }]);
  });
});
