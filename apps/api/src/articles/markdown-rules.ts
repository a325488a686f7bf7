import { lexer, walkTokens, type Token } from 'marked';
import { httpsUrlSchema } from '../content/content-file.js';

/** The token types that the app renders. Images are absent: loading one contacts its host. */
const SUPPORTED_TOKEN_TYPES = new Set([
  'blockquote',
  'br',
  'def',
  'em',
  'escape',
  'heading',
  'hr',
  'link',
  'list',
  'list_item',
  'paragraph',
  'space',
  'strong',
  'table',
  'text',
]);

function findTokenViolation(token: Token): string | null {
  const source = JSON.stringify(token.raw.trim());
  if (!SUPPORTED_TOKEN_TYPES.has(token.type)) return `${token.type} is not supported: ${source}`;
  if (token.type === 'link' && !httpsUrlSchema.safeParse(token.href).success) {
    return `expected an https:// link: ${source}`;
  }
  return null;
}

/** Returns a message for each element of `markdown` that the app would not render or open. */
export function findMarkdownViolations(markdown: string): string[] {
  const violations: string[] = [];
  void walkTokens(lexer(markdown), (token) => {
    const violation = findTokenViolation(token);
    if (violation) violations.push(violation);
  });
  return violations;
}
