import { millisecondsInDay } from 'date-fns/constants';

export const MAX_ENTRY_COUNT = 20_000;

/** Of all of a member's titles, authors, series, notes, reviews, tags and reads. */
export const MAX_WHEEL_TEXT_MEGABYTES = 20;
export const MAX_WHEEL_TEXT_BYTES = MAX_WHEEL_TEXT_MEGABYTES * 1024 * 1024;

/** How long a removed entry stays in "Recently removed". */
export const REMOVED_ENTRY_RETENTION_MS = 30 * millisecondsInDay;
