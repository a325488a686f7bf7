export const en = {
  zoom: { in: 'Zoom in', out: 'Zoom out', reset: 'Show all of Croatia' },
  air: {
    title: 'Air map',
    showList: 'Show as a list',
    noReading: 'No reading',
  },
  pollen: {
    title: 'Pollen map',
    subtitle: 'Highest level today',
    noData: 'No data',
    noDataToday: 'No pollen data today',
    offSeasonHint: 'Stations report less often outside the pollen season.',
    source: {
      measured: 'Measured in {{station}}, {{date}}',
      forecast: 'Forecast for {{station}}, {{date}}',
      none: '{{station}} station',
    },
    forecast: 'Forecast',
    forecastOnly: 'Forecast, not measured yet',
  },
};
