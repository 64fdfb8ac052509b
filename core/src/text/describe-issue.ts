import type { z } from 'zod';
import { formatCount } from './format-count';

/** Replaces zod's own text wherever a schema gives no message. */
export function describeIssue(issue: z.core.$ZodRawIssue): string {
  if (issue.code === 'too_big' && issue.origin === 'string') {
    return `That's too long. The limit is ${formatCount(Number(issue.maximum), 'character')}.`;
  }
  if (issue.code === 'too_big' && issue.origin === 'array') {
    return `That's too many at once. The limit is ${formatCount(Number(issue.maximum), 'item')}.`;
  }
  return "Something in that isn't right. Please check it and try again.";
}
