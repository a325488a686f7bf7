import { useNow } from '@/time/use-now';

import { getLocalDate } from './diary-dates';

/** Returns the phone's calendar date. It changes at midnight on an open screen. */
export function useToday(): string {
  return getLocalDate(useNow());
}
