import { pino, type DestinationStream, type Logger } from 'pino';

/** Fields of PostgreSQL, SMTP and system errors that never hold member data. */
const SAFE_ERROR_FIELDS = new Set([
  'code',
  'constraint',
  'responseCode',
  'routine',
  'syscall',
  'table',
]);

/** Omits `message`: PostgreSQL and SMTP errors quote addresses and text in it. */
function serializeError(error: unknown): Record<string, unknown> {
  if (!(error instanceof Error)) {
    return { type: typeof error };
  }
  const stackLines = (error.stack ?? '').replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    ...Object.fromEntries(
      Object.entries(error).filter(([field]) => SAFE_ERROR_FIELDS.has(field)),
    ),
    stack: stackLines
      .filter((line) => line.startsWith('    at '))
      .map((line) => line.trim()),
  };
}

/** Log an error as `logger.error({ err }, 'A fixed message')`. */
export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
