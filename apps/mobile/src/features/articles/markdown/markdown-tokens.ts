import type { Token, Tokens } from 'react-native-marked';

/** The tokens that are rendered. Raw HTML, images and everything else are omitted. */
type SupportedToken =
  | Tokens.Blockquote
  | Tokens.Br
  | Tokens.Em
  | Tokens.Escape
  | Tokens.Heading
  | Tokens.Hr
  | Tokens.Link
  | Tokens.List
  | Tokens.Paragraph
  | Tokens.Strong
  | Tokens.Table
  | Tokens.Text;

/** Lets a `switch` narrow by `type`, which the library's catch-all token type prevents. */
export function narrowToken(token: Token): SupportedToken {
  return token as SupportedToken;
}
