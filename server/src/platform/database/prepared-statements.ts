import {
  PostgresQueryCompiler,
  sql,
  type CompiledQuery,
  type KyselyPlugin,
  type QueryId,
  type RawBuilder,
  type RootOperationNode,
} from 'kysely';

/** Bounds each connection's memory, should a marked query's text vary with its input. */
const MAX_STATEMENT_COUNT = 200;

const markedQueryIds = new WeakSet<QueryId>();

const MARKER_PLUGIN: KyselyPlugin = {
  transformQuery({ node, queryId }) {
    markedQueryIds.add(queryId);
    return node;
  },
  transformResult: ({ result }) => Promise.resolve(result),
};

const statementNamesByText = new Map<string, string>();

/**
 * Returns a view of `database` whose statements each connection parses once, and
 * may plan once. Planning a lookup by key takes several times as long as running it.
 *
 * A cached plan ignores the parameters' values, so this is not for a query that
 * joins or filters by a long list.
 */
export function withPreparedStatements<Database>(database: {
  withPlugin(plugin: KyselyPlugin): Database;
}): Database {
  return database.withPlugin(MARKER_PLUGIN);
}

/**
 * PostgreSQL plans a prepared statement anew for as long as a parameter's value
 * lowers its estimate. A subquery hides the value, so the cached plan is used.
 */
export function hideFromPlanner(
  value: unknown,
  typeName: string,
): RawBuilder<unknown> {
  return sql`(select ${value}::${sql.id(typeName)})`;
}

/** Returns undefined for a statement that is not to be prepared. */
export function findStatementName(text: string): string | undefined {
  return statementNamesByText.get(text);
}

/** Assigns a name to the text of each query from `withPreparedStatements`. */
export class StatementNamingCompiler extends PostgresQueryCompiler {
  override compileQuery(
    node: RootOperationNode,
    queryId: QueryId,
  ): CompiledQuery {
    const query = super.compileQuery(node, queryId);
    if (!markedQueryIds.delete(queryId)) {
      return query;
    }
    // The comment keeps an unmarked query with the same text from getting the name.
    const text = `/* prepared */ ${query.sql}`;
    const { size } = statementNamesByText;
    if (size < MAX_STATEMENT_COUNT && !statementNamesByText.has(text)) {
      statementNamesByText.set(text, `statement_${size}`);
    }
    return { ...query, sql: text };
  }
}
