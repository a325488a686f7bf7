export const en = {
  switcherSubtitle: 'For air, pollen, alerts and widgets',
  search: 'Search cities',
  useLocation: 'Use my location',
  locating: 'Finding the nearest city…',
  section: {
    results: 'Results',
    nearby: 'Near you',
    largest: 'Largest cities',
    other: 'Other places, A–Ž',
  },
  station: {
    own: 'Air is measured here',
    nearby: 'Nearest air station: {{city}}',
    none: 'No air station nearby',
  },
  noMatch: {
    title: 'No city by that name',
    message: 'Check the spelling, or search for the nearest town in Croatia.',
  },
  locationFailure: {
    denied: {
      title: 'Location isn’t allowed',
      message: 'Lahor works without it. Pick your city below.',
    },
    timeout: {
      title: 'Finding you took too long',
      message: 'Pick your city from the list instead.',
    },
    unavailable: {
      title: 'Couldn’t find your location',
      message: 'Location may be off on this phone. Pick your city from the list.',
    },
    abroad: {
      title: 'You seem to be outside Croatia',
      message: 'Lahor covers Croatia only. Pick the city you want to follow.',
    },
  },
};
