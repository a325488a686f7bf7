export const en = {
  welcome: {
    title: 'Know the air\nbefore you step out',
    message: 'Official air quality and pollen for all of Croatia. No account needed.',
    privacy: 'Your location finds the nearest city on this phone.\nIt is never stored or sent.',
    offline: 'Lahor needs the internet to get started. It will continue as soon as you connect.',
  },
  step: 'Step {{number}} of 2',
  pickCity: 'Pick a city',
  cityListTitle: 'Pick your city',
  nearest: {
    title: 'Is this your city?',
    label: 'Nearest to you',
    pollenStation: 'Pollen station: {{city}}',
    alternatives: 'Also nearby',
    confirm: 'Yes, that’s my city',
    pickAnother: 'Pick another city',
  },
  allergens: { title: 'Any pollen allergies?', skip: 'Skip for now', continue: 'Continue' },
};
