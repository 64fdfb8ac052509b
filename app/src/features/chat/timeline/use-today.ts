import {
  toLocalDate,
  type CalendarDate,
} from '@book-lovers/core/dates/calendar-date';
import { millisecondsInMinute } from 'date-fns/constants';
import { useSyncExternalStore } from 'react';

function subscribeToMinutes(onChange: () => void): () => void {
  const timer = setInterval(onChange, millisecondsInMinute);
  return () => clearInterval(timer);
}

/** The device's date. It changes at midnight on a screen that is left open. */
export function useToday(): CalendarDate {
  return useSyncExternalStore(subscribeToMinutes, () =>
    toLocalDate(new Date()),
  );
}
