import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { unwrapError } from '../unwrap-error.js';

export const contentIdSchema = z
  .string()
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'expected lowercase letters, digits and hyphens');

export const httpsUrlSchema = z
  .url('expected an https:// URL')
  .startsWith('https://', 'expected an https:// URL');

/** Requires an offset, because a time without one would depend on the server's time zone. */
export const timestampSchema = z.iso
  .datetime({ offset: true, error: 'expected a time such as 2027-03-01T08:00:00+01:00' })
  .transform((value) => new Date(value).toISOString());

export class ContentError extends Error {
  constructor(filePath: string, detail: string) {
    super(`Invalid content in ${filePath}: ${detail}`);
  }
}

function describeError(error: unknown): string {
  if (!(error instanceof z.ZodError)) return unwrapError(error).message;
  return error.issues
    .map(({ path, message }) => (path.length > 0 ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}

/** Returns the result of `parse` for the file's text. Any failure names the file and the field. */
export function readContentFile<T>(filePath: string, parse: (text: string) => T): T {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(readFileSync(filePath));
    return parse(text.replaceAll('\r\n', '\n'));
  } catch (error) {
    throw new ContentError(filePath, describeError(error));
  }
}
