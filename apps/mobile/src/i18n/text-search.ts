/**
 * Lower-cases `text`, removes diacritics and treats a hyphen as a space. "đ" has no decomposition,
 * and is typed as "d" or "dj".
 */
export function foldCaseAndDiacritics(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ|dj/g, 'd')
    .replace(/[\s-]+/g, ' ');
}

export function matchesSearch(text: string, searchText: string): boolean {
  return foldCaseAndDiacritics(text).includes(foldCaseAndDiacritics(searchText));
}

const croatianCollator = new Intl.Collator('hr');

/** Compares names in Croatian alphabetical order. */
export function compareNames(left: string, right: string): number {
  return croatianCollator.compare(left, right);
}
