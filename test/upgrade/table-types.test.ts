import { expect, test } from 'vitest';
import { startSharedServer } from '../support/test-server';
import { listDeclaredColumns } from './support/table-types';

/** What the driver, with the server's type parsers, returns. Any other type is a string. */
const KINDS = {
  bool: 'boolean',
  bytea: 'object',
  float4: 'number',
  float8: 'number',
  int2: 'number',
  int4: 'number',
  int8: 'number',
  json: 'object',
  jsonb: 'object',
  timestamptz: 'Date',
};

const server = await startSharedServer();
const tables = await server.context.database.introspection.getTables();
const migratedColumns = new Map(
  tables.flatMap(({ name, columns, isView }) =>
    columns.map((column) => [`${name}.${column.name}`, { ...column, isView }]),
  ),
);
const declaredColumns = listDeclaredColumns();

function listMismatches(isMatch) {
  return declaredColumns
    .filter((declared) => {
      const migrated = migratedColumns.get(declared.name);
      return migrated && !isMatch(declared, migrated);
    })
    .map(({ name }) => name);
}

test('every declared column exists', () => {
  const names = declaredColumns.map(({ name }) => name);

  expect(names.filter((name) => !migratedColumns.has(name))).toEqual([]);
});

test('every column of a declared table is declared', () => {
  const declaredNames = new Set(declaredColumns.map(({ name }) => name));
  const toTableName = (name) => name.split('.')[0];
  const tableNames = new Set([...declaredNames].map(toTableName));

  const undeclaredNames = [...migratedColumns]
    .filter(([name, { isView }]) => !isView && !declaredNames.has(name))
    .map(([name]) => name)
    .filter((name) => tableNames.has(toTableName(name)));

  expect(undeclaredNames).toEqual([]);
});

test('every column is declared as the kind of value that the driver returns', () => {
  const mismatches = listMismatches(({ kind }, { dataType }) => {
    const isArray = dataType.startsWith('_');
    return kind === (isArray ? 'object' : (KINDS[dataType] ?? 'string'));
  });

  expect(mismatches).toEqual([]);
});

test('exactly the nullable columns of tables are declared nullable', () => {
  const mismatches = listMismatches(
    ({ presence }, { isView, isNullable }) =>
      isView || isNullable === (presence === 'nullable'),
  );

  expect(mismatches).toEqual([]);
});
