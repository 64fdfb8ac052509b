import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { WheelEntry } from './wheel-entry';

const PROMPT_INTERVAL_MS = 60 * millisecondsInDay;

export const MAX_PROMPTS_PER_OPEN = 3;

/** A return to the app after this long in the background counts as an open. */
export const REOPEN_THRESHOLD_MS = 30 * millisecondsInMinute;

export function isPromptDue(entry: WheelEntry, now: Date): boolean {
  const intervalStartMs = Date.parse(entry.lastPromptedAt ?? entry.addedAt);
  const elapsedMs = now.getTime() - intervalStartMs;
  return entry.state === 'pile' && elapsedMs >= PROMPT_INTERVAL_MS;
}
