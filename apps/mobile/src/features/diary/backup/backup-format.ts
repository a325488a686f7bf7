import { z } from 'zod';

import { diaryEntrySchema, type DiaryEntry } from '../diary-entry';

const BACKUP_FORMAT = 'lahor-diary';
const BACKUP_VERSION = 1;

export const MAX_BACKUP_MEGABYTES = 25;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTES * 1024 * 1024;

const unreadableMonthSchema = z.object({
  month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
  /** The raw text of a corrupt row, or null when the read failed. */
  text: z.string().nullable(),
});

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.unknown().optional(),
});

const bodySchema = z.object({
  version: z.literal(BACKUP_VERSION),
  entries: z.array(z.unknown()),
  unreadableMonths: z.array(unreadableMonthSchema).default([]),
});

export interface Backup {
  entries: DiaryEntry[];
  unreadableMonths: z.infer<typeof unreadableMonthSchema>[];
}

export type BackupError =
  | { reason: 'tooLarge' | 'encoding' | 'syntax' | 'format' | 'version' }
  | { reason: 'field'; field: string }
  | { reason: 'entry'; entryNumber: number; field: string };

export function serializeBackup(backup: Backup, now: number): string {
  const exportedAt = new Date(now).toISOString();
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, exportedAt, ...backup });
}

function decodeJson(bytes: Uint8Array): { json: unknown } | BackupError {
  try {
    // The decoder drops a byte-order mark. `fatal` rejects text that would lose its diacritics.
    return { json: JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes)) };
  } catch (error) {
    return { reason: error instanceof SyntaxError ? 'syntax' : 'encoding' };
  }
}

function getInvalidField(error: z.ZodError): string {
  // An empty path means that an item of `entries` is not an object.
  return error.issues[0]?.path.join('.') || 'entries';
}

/** Stops at the first invalid item, so that a large invalid file is rejected quickly. */
function parseEntries(items: readonly unknown[]): DiaryEntry[] | BackupError {
  const entries: DiaryEntry[] = [];
  for (const item of items) {
    const { data: entry, error } = diaryEntrySchema.safeParse(item);
    if (error) {
      return { reason: 'entry', entryNumber: entries.length + 1, field: getInvalidField(error) };
    }
    entries.push(entry);
  }
  return entries;
}

/** Validates the whole file: one invalid entry rejects it. */
export function parseBackup(bytes: Uint8Array): Backup | BackupError {
  const decoded = decodeJson(bytes);
  if ('reason' in decoded) return decoded;

  const header = headerSchema.safeParse(decoded.json).data;
  if (!header) return { reason: 'format' };
  if (typeof header.version === 'number' && header.version > BACKUP_VERSION)
    return { reason: 'version' };

  const { data: body, error } = bodySchema.safeParse(decoded.json);
  if (error) return { reason: 'field', field: getInvalidField(error) };

  const entries = parseEntries(body.entries);
  return 'reason' in entries ? entries : { entries, unreadableMonths: body.unreadableMonths };
}
