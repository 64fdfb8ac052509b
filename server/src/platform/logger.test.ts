import { expect, test } from 'vitest';
import { createLogger } from './logger';

test('an error is logged with its code and without its message or details', () => {
  const lines = [];
  const logger = createLogger('error', { write: (line) => lines.push(line) });
  const err = Object.assign(new Error('550 <ada@books.example> is unknown'), {
    code: 'EENVELOPE',
    rejected: ['ada@books.example'],
  });

  logger.error({ err }, 'Mail failed');

  expect(JSON.parse(lines[0]).err.code).toBe('EENVELOPE');
  expect(lines[0]).not.toContain('ada@');
});
