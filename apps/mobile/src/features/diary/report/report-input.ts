import type { Period } from '../diary-dates';
import type { DiaryEntry } from '../diary-entry';

export interface ReportInput {
  period: Period;
  /** The period's entries, ascending. There is at least one. */
  entries: readonly DiaryEntry[];
  unreadableMonths: readonly string[];
  followedAllergenIds: readonly string[];
  includesNotes: boolean;
  today: string;
}
