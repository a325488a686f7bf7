import { vi } from 'vitest';

/** Repeats `assertion` until it passes. The timeout only bounds a failing test. */
export function waitUntil<T>(assertion: () => T | PromiseLike<T>) {
  return vi.waitFor(async () => await assertion(), { timeout: 45_000, interval: 25 });
}
