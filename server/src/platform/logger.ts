import { AssertionError } from 'node:assert';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

const MAX_CAUSE_DEPTH = 4;

/** Fields of PostgreSQL, SMTP and system errors that never hold member data. */
const SAFE_ERROR_FIELDS = new Set([
  'code',
  'column',
  'constraint',
  'responseCode',
  'routine',
  'syscall',
  'table',
]);

/** Data exceptions, syntax errors (as in a tsquery) and RAISE can quote a value. */
const QUOTING_SQL_STATE = /^(22|42601|P0)/;

/** Node's argument errors quote the value that they received. */
const QUOTING_NODE_CODE = /^ERR_(INVALID_|OUT_OF_RANGE)/;

/** `JSON.parse`, `RegExp` and zod quote their input. */
const QUOTING_ERROR_NAMES = new Set(['SyntaxError', 'ZodError', '$ZodError']);

const ADDRESSES_AND_URLS = /\S*(@|:\/\/)\S*/g;
const MAX_MESSAGE_LENGTH = 500;

function mayQuoteMemberData(error: Error): boolean {
  if (error instanceof pg.DatabaseError) {
    return QUOTING_SQL_STATE.test(error.code ?? '');
  }
  if (error instanceof AssertionError) {
    return error.generatedMessage;
  }
  const code = 'code' in error ? String(error.code) : '';
  // An SMTP server's reply to a recipient or a message can quote either.
  const isSmtpRefusal = code === 'EENVELOPE' || code === 'EMESSAGE';
  return (
    isSmtpRefusal ||
    QUOTING_NODE_CODE.test(code) ||
    QUOTING_ERROR_NAMES.has(error.name)
  );
}

function getSafeMessage(error: Error): string | undefined {
  return mayQuoteMemberData(error)
    ? undefined
    : error.message
        .slice(0, MAX_MESSAGE_LENGTH)
        .replace(ADDRESSES_AND_URLS, '[redacted]');
}

function serializeError(error: unknown, depth = 0): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  const cause: unknown =
    error instanceof AggregateError ? error.errors[0] : error.cause;
  const hasCause = cause !== undefined && depth < MAX_CAUSE_DEPTH;
  return {
    type: error.constructor.name,
    message: getSafeMessage(error),
    ...Object.fromEntries(
      Object.entries(error).filter(([field]) => SAFE_ERROR_FIELDS.has(field)),
    ),
    stack: stackLines
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
    cause: hasCause ? serializeError(cause, depth + 1) : undefined,
  };
}

/**
 * Log an error as `logger.error({ err }, 'A fixed message')`. The messages of
 * our own errors are logged, so they must not contain a member's text.
 */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino(
    { level, serializers: { err: (error) => serializeError(error) } },
    destination,
  );
}
