import { pino, type Logger } from 'pino';

/** Logs errors with their messages, which the production logger omits. */
export function createConsoleLogger(): Logger {
  return pino({ level: 'error' }, process.stderr);
}
