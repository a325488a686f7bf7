import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';

function readDataFile(fileName: string): string {
  return readFileSync(new URL(`../data/${fileName}`, import.meta.url), 'utf8');
}

/** Returns the rows of a CSV file in data/, each validated by `rowSchema`. */
export function readCsvDataFile<T>(fileName: string, rowSchema: z.ZodType<T>): T[] {
  return rowSchema.array().parse(parse(readDataFile(fileName), { columns: true, bom: true }));
}

/** Returns the content of a JSON file in data/, validated by `schema`. */
export function readJsonDataFile<T>(fileName: string, schema: z.ZodType<T>): T {
  return schema.parse(JSON.parse(readDataFile(fileName)));
}
