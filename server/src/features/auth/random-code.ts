import { randomInt } from 'node:crypto';

/** Draws each character uniformly from `alphabet` with a secure generator. */
export function generateRandomCode(alphabet: string, length: number): string {
  return Array.from({ length }, () =>
    alphabet.charAt(randomInt(alphabet.length)),
  ).join('');
}
