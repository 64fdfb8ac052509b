import { toLocalDate } from '../dates/calendar-date';
import { REFUSALS } from './change-result';
import {
  wheelChangeSchema,
  type ChangeInput,
  type ChangeMetadata,
  type WheelChange,
} from './wheel-change';

type ParsedChange =
  { change: WheelChange; refusal: null } | { change: null; refusal: string };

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
  // Only refinements have messages that are written for members.
  const issue = result.error.issues.find(({ code }) => code === 'custom');
  return { change: null, refusal: issue?.message ?? REFUSALS.invalidChange };
}
