import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes `files`, keyed by relative path, to a directory that is deleted when the test ends. */
export function createContentDirectory(files: Record<string, string | Buffer>) {
  const directory = mkdtempSync(path.join(tmpdir(), 'lahor-content-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
  return directory;
}
