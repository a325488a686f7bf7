import type { z } from 'zod';
import { ProblemError } from './problem.js';

function getParameterName(issue: z.core.$ZodIssue): string {
  const path = issue.code === 'unrecognized_keys' ? [...issue.path, issue.keys[0]] : issue.path;
  return path.join('.') || 'body';
}

/** Validates a request's query, headers or body. Throws a 400 that names the parameter. */
export function parseInput<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  if (!issue) throw result.error;
  const parameter = getParameterName(issue);
  throw new ProblemError(400, `${parameter}: ${issue.message}`, parameter);
}
