import { readMonths } from '../storage/diary-store';
import {
  listRowEntries,
  listUnreadableMonths,
  readQuarantinedTexts,
} from '../storage/month-storage';
import type { Backup } from './backup-format';

interface CollectedBackup {
  backup: Backup;
  /** The months that are unreadable now, of which the user must be told. */
  incompleteMonths: string[];
}

/** Reads the whole diary. The raw text of corrupt and repaired months is part of the backup. */
export async function collectBackup(): Promise<CollectedBackup> {
  const rows = await readMonths();
  const unreadableMonths = rows
    .filter((row) => row.status !== 'loaded')
    .map((row) => ({ month: row.month, text: row.status === 'corrupt' ? row.text : null }))
    .concat(await readQuarantinedTexts());
  return {
    backup: { entries: listRowEntries(rows), unreadableMonths },
    incompleteMonths: listUnreadableMonths(rows),
  };
}
