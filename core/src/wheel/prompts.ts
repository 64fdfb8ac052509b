import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import type { WheelEntry } from './wheel-entry';

const PROMPT_INTERVAL_MS = 60 * millisecondsInDay;

export const MAX_PROMPTS_PER_OPEN = 3;

/** A return to the app after this long in the background counts as an open. */
export const REOPEN_THRESHOLD_MS = 30 * millisecondsInMinute;

/** An entry whose review interval started at or before the cutoff is due. */
export function getPromptCutoff(now: Date): Date {
  return new Date(now.getTime() - PROMPT_INTERVAL_MS);
}

export function isPromptDue(entry: WheelEntry, now: Date): boolean {
  return (
    entry.state === 'pile' &&
    new Date(entry.lastPromptedAt ?? entry.addedAt) <= getPromptCutoff(now)
  );
}
