import { format } from 'date-fns/format';

/** Formats an ISO timestamp in the device's time zone: "8 Jan 2027, 14:05". */
export function formatTimestamp(timestamp: string): string {
  return format(timestamp, 'd MMM yyyy, HH:mm');
}
