import { z } from 'zod';

import { dayConditionsSchema } from './conditions/day-conditions';
import { MIN_ENTRY_DATE } from './diary-dates';

export const SCORES = [0, 1, 2, 3, 4, 5] as const;
export const MAX_SCORE = 5;
export const SYMPTOMS = ['sneezing', 'itchy_eyes', 'congestion', 'cough', 'wheeze'] as const;
export const MAX_NOTE_LENGTH = 500;

export type Score = (typeof SCORES)[number];
export type Symptom = (typeof SYMPTOMS)[number];

/** Counts code points, so that an emoji is not counted as two characters. */
export function countCharacters(text: string): number {
  return [...text].length;
}

export function isNoteValid(note: string): boolean {
  return note.length <= MAX_NOTE_LENGTH || countCharacters(note) <= MAX_NOTE_LENGTH;
}

export const entryDateSchema = z.iso.date().refine((date) => date >= MIN_ENTRY_DATE);

/** The format of an entry in device storage and in a backup. */
export const diaryEntrySchema = z.object({
  id: z.guid(),
  date: entryDateSchema,
  score: z.literal(SCORES),
  symptoms: z
    .array(z.enum(SYMPTOMS))
    .transform((symptoms) => SYMPTOMS.filter((symptom) => symptoms.includes(symptom))),
  medication: z.boolean(),
  note: z.string().refine(isNoteValid),
  createdAt: z.iso.datetime({ offset: true }).max(40),
  updatedAt: z.iso.datetime({ offset: true }).max(40),
  conditions: dayConditionsSchema,
});

export type DiaryEntry = z.infer<typeof diaryEntrySchema>;

/** The part of an entry that the user edits. */
export type EntryFields = Pick<DiaryEntry, 'score' | 'symptoms' | 'medication' | 'note'>;

export const DEFAULT_ENTRY_DETAILS: Omit<EntryFields, 'score'> = {
  symptoms: [],
  medication: false,
  note: '',
};

export function indexEntriesByDate(entries: readonly DiaryEntry[]): Map<string, DiaryEntry> {
  return new Map(entries.map((entry) => [entry.date, entry]));
}

export function listCityNames(entries: readonly DiaryEntry[]): string[] {
  return [...new Set(entries.flatMap(({ conditions }) => conditions.cityName ?? []))];
}
