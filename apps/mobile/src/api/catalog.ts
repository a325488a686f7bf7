/** Throws for an empty catalogue, so that such a response never replaces the cached one. */
export function requireCatalogItems<Item>(items: Item[], catalogName: string): Item[] {
  if (items.length === 0) throw new Error(`The ${catalogName} catalogue has 0 items.`);
  return items;
}
