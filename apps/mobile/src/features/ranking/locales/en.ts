export const en = {
  title: 'Top cities',
  subtitle: 'By current air quality',
  order: { label: 'Order', bestFirst: 'Best first', worstFirst: 'Worst first' },
  rank: 'rank {{rank}}',
  index: 'index {{eaqi}}',
  lastMeasured: 'Last measured {{timestamp}}',
  empty: 'No station is reporting right now. The ranking returns with the next measurements.',
};
