export const hr = {
  zoom: { in: 'Povećaj', out: 'Smanji', reset: 'Prikaži cijelu Hrvatsku' },
  air: {
    title: 'Karta zraka',
    showList: 'Prikaži kao popis',
    noReading: 'Nema mjerenja',
  },
  pollen: {
    title: 'Karta peludi',
    subtitle: 'Najviša današnja razina',
    noData: 'Bez podataka',
    noDataToday: 'Danas nema podataka o peludi',
    offSeasonHint: 'Mjerne postaje izvan sezone rjeđe objavljuju podatke.',
    source: {
      measured: 'Izmjereno {{date}} · postaja\u00a0{{station}}',
      forecast: 'Prognoza za {{date}} · postaja\u00a0{{station}}',
      none: 'Postaja {{station}}',
    },
    forecast: 'Prognoza',
    forecastOnly: 'Prognoza, još nije izmjereno',
  },
};
