import { createHmac } from 'node:crypto';

/** `purpose` separates the uses of the one secret from each other. */
export function computeHmac(
  secret: string,
  purpose: string,
  value: string,
): string {
  return createHmac('sha256', secret)
    .update(`${purpose}:${value}`)
    .digest('base64url');
}
