import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';

const DAYS_PER_WEEK = 7;

/** Follows the device's locale, which decides between 12 and 24 hours. */
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
  minute: '2-digit',
});

export function formatMessageTime(timestamp: string): string {
  return TIME_FORMAT.format(new Date(timestamp));
}

/** Formats as "Today", "Yesterday", "Monday", "12 Mar" or "12 Mar 2025". */
export function formatMessageDay(timestamp: string, now: Date): string {
  const dayCount = differenceInCalendarDays(now, timestamp);
  if (dayCount <= 0) {
    return 'Today';
  }
  if (dayCount === 1) {
    return 'Yesterday';
  }
  if (dayCount < DAYS_PER_WEEK) {
    return format(timestamp, 'EEEE');
  }
  return format(timestamp, isSameYear(timestamp, now) ? 'd MMM' : 'd MMM yyyy');
}

/** Formats today's timestamps as a time, and earlier ones as a day. */
export function formatLastActivity(timestamp: string, now: Date): string {
  return isSameDay(timestamp, now)
    ? formatMessageTime(timestamp)
    : formatMessageDay(timestamp, now);
}
