export const en = {
  title: 'Articles',
  subtitle: 'Air, pollen and allergies, explained',
  filter: { label: 'Category', all: 'All' },
  category: { air: 'Air', pollen: 'Pollen', allergies: 'Allergies', tips: 'Tips' },
  readingTime: '{{minutes}} min read',
  readNext: 'Read next',
  disclaimer: {
    title: 'General information',
    message:
      'This article is not a diagnosis and does not replace advice from your doctor or pharmacist. In an emergency, call 112.',
  },
  savedCopy: 'You’re reading saved articles',
  empty: { title: 'No articles here yet', message: 'New ones will appear as they are published.' },
  missing: {
    title: 'This article isn’t available',
    message: 'It may have been withdrawn, or the link may be wrong.',
    action: 'See all articles',
  },
};
