import type { Request, Response } from 'express';

export const LANGUAGES = ['en', 'hr'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the language that Accept-Language prefers, English by default, and sets Vary. */
export function negotiateLanguage(request: Request, response: Response): Language {
  response.vary('Accept-Language');
  return request.acceptsLanguages(...LANGUAGES) === 'hr' ? 'hr' : 'en';
}
