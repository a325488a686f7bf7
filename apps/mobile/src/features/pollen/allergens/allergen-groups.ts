import type { Allergen, AllergenGroup } from '@/api/generated';
import { compareNames, matchesSearch } from '@/i18n/text-search';

/** The long tree group is last, which keeps grasses and ragweed near the top. */
const GROUP_ORDER: readonly AllergenGroup[] = ['grass', 'weed', 'tree'];

/** Returns the non-empty groups of allergens whose name or Latin name matches `searchText`. */
export function groupAllergens(
  allergens: readonly Allergen[],
  searchText: string,
): { group: AllergenGroup; allergens: Allergen[] }[] {
  const matches = allergens
    .filter(({ name, latinName }) =>
      [name, latinName].some((text) => matchesSearch(text, searchText)),
    )
    .sort((left, right) => compareNames(left.name, right.name));
  return GROUP_ORDER.map((group) => ({
    group,
    allergens: matches.filter((allergen) => allergen.group === group),
  })).filter((section) => section.allergens.length > 0);
}
