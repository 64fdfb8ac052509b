import { toLocalDate } from '../dates/calendar-date';
import { createRefusal, type Refusal } from './refusals';
import {
  wheelChangeSchema,
  type ChangeInput,
  type ChangeMetadata,
  type WheelChange,
} from './wheel-change';

type ParsedChange =
  { change: WheelChange; refusal: null } | { change: null; refusal: Refusal };

export function addChangeMetadata(
  input: ChangeInput,
  id: string,
  now: Date,
): ChangeInput & ChangeMetadata {
  return {
    ...input,
    id,
    createdAt: now.toISOString(),
    localDate: toLocalDate(now),
  };
}

export function parseChange(input: unknown): ParsedChange {
  const result = wheelChangeSchema.safeParse(input);
  if (result.success) {
    return { change: result.data, refusal: null };
  }
  const refusal = createRefusal('invalidChange');
  // Only refinements have messages that are written for members.
  const issue = result.error.issues.find(({ code }) => code === 'custom');
  const message = issue?.message ?? refusal.message;
  return { change: null, refusal: { ...refusal, message } };
}
