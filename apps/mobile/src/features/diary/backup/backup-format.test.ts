import {
  createBackupText,
  createEntry,
  createSeasonEntries,
  MARKUP_NOTE,
} from '@test/diary-fixtures';
import { TODAY } from '@test/fixtures';

import { parseBackup } from './backup-format';

const entries = createSeasonEntries(TODAY, 2, { note: `${MARKUP_NOTE}\nSecond line` });
const backupText = createBackupText(entries);
const indentedText = JSON.stringify(JSON.parse(backupText), null, '\t');
const escapeCharacter = (character) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

const parseContent = (content) => parseBackup(Buffer.from(content));

it.each([
  ['no change', backupText],
  ['a byte-order mark', `\uFEFF${backupText}`],
  ['indentation and a final newline', `${indentedText}\n`],
  ['CRLF line endings', indentedText.replaceAll('\n', '\r\n')],
  ['escaped non-ASCII characters', backupText.replace(/[^ -~]/g, escapeCharacter)],
])('reads the same entries from a file re-saved with %s', (_, content) => {
  expect(parseContent(content)).toEqual({ entries, unreadableMonths: [] });
});

it.each([
  ['an empty file', '', 'syntax'],
  ['a truncated file', backupText.slice(0, -20), 'syntax'],
  ['UTF-16', Buffer.from(`\uFEFF${backupText}`, 'utf16le'), 'encoding'],
  [
    'an 8-bit encoding',
    Buffer.from(createBackupText([createEntry(TODAY, { note: 'è' })]), 'latin1'),
    'encoding',
  ],
  ['null', 'null', 'format'],
  ['the JSON of another app', '{"version":1,"entries":[]}', 'format'],
  ['a later version', createBackupText(undefined, { version: 2 }), 'version'],
])('rejects %s', (_, content, reason) => {
  expect(parseContent(content)).toEqual({ reason });
});

it.each([
  ['score', { score: 6 }],
  ['score', { score: '3' }],
  ['date', { date: '2026-02-30' }],
  ['symptoms.0', { symptoms: ['fever'] }],
  ['note', { note: 'a'.repeat(501) }],
  ['updatedAt', { updatedAt: undefined }],
  ['conditions.pollen.0.level', { pollen: [{ allergenId: 'birch', level: 4, measured: true }] }],
])('names the entry and its invalid field %s', (field, overrides) => {
  const content = createBackupText([...entries, createEntry('2026-08-01', overrides)]);
  expect(parseContent(content)).toEqual({ reason: 'entry', entryNumber: 3, field });
});

it.each([
  ['entries', createBackupText(undefined)],
  ['version', createBackupText(entries, { version: '1' })],
])('names the invalid top-level field %s', (field, content) => {
  expect(parseContent(content)).toEqual({ reason: 'field', field });
});
