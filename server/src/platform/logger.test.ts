import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { startSharedServer } from '../../../test/support/test-server';
import { createLogger } from './logger';

const lines = [];
const logger = createLogger('info', { write: (line) => lines.push(line) });
const server = await startSharedServer({ logger });

/** Logs what `operation` throws, and returns the line. */
async function logFailure(operation) {
  await Promise.resolve()
    .then(operation)
    .catch((err) => logger.error({ err }, 'Failed'));
  return lines.at(-1);
}

function runSql(statement) {
  return statement.execute(server.context.database);
}

test('an SMTP refusal is logged with its code and without its message or details', async () => {
  const line = await logFailure(() => {
    throw Object.assign(new Error('550 <ada@books.example> is unknown'), {
      code: 'EENVELOPE',
      rejected: ['ada@books.example'],
    });
  });

  expect(JSON.parse(line).err.code).toBe('EENVELOPE');
  expect(line).not.toContain('ada@');
});

test('our own error is logged with its message and its cause', async () => {
  const line = await logFailure(() => {
    throw new Error('Look-up failed', { cause: new Error('Answered 401') });
  });

  expect(JSON.parse(line).err).toMatchObject({
    message: 'Look-up failed',
    cause: { message: 'Answered 401' },
  });
});

test.each([
  ['a PostgreSQL cast', () => runSql(sql`select ${'marker'}::int`)],
  [
    'a tsquery',
    () => runSql(sql`select to_tsquery('simple', ${'marker & &'})`),
  ],
  ['JSON.parse', () => JSON.parse('marker')],
  [
    'a message with an address',
    () => Promise.reject(new Error('No marker@books.example')),
  ],
  [
    'a message with a URL',
    () => Promise.reject(new Error('No https://books.example/?q=marker')),
  ],
])('the text quoted by %s is not logged', async (_source, operation) => {
  const line = await logFailure(operation);

  expect(line).toContain('"msg":"Failed"');
  expect(line).not.toContain('marker');
});

test('a failed procedure is logged with its name, the cause and the request id', async () => {
  const { api } = await server.createMember();
  await runSql(sql`drop table feedback`);

  const error = await api.members.sendFeedback
    .mutate({ body: 'Hello' })
    .catch((reason) => reason);

  const requestId = error.meta.response.headers.get('x-request-id');
  await expect
    .poll(() =>
      lines
        .filter((line) => line.includes(requestId))
        .map((line) => JSON.parse(line)),
    )
    .toMatchObject([
      {
        procedure: 'members.sendFeedback',
        err: { message: 'relation "feedback" does not exist' },
      },
      { procedure: 'members.sendFeedback', statusCode: 500 },
    ]);
});
