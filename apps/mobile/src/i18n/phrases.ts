/** Joins the truthy `phrases`. */
export function joinPhrases(
  phrases: readonly (string | false | null | undefined)[],
  separator = ' · ',
): string {
  return phrases.filter(Boolean).join(separator);
}
