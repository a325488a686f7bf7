export const hr = {
  title: 'Poredak gradova',
  subtitle: 'Po trenutačnoj kvaliteti zraka',
  order: { label: 'Redoslijed', bestFirst: 'Od najboljeg', worstFirst: 'Od najlošijeg' },
  rank: '{{rank}}. mjesto',
  index: 'indeks {{eaqi}}',
  lastMeasured: 'Zadnje mjerenje {{timestamp}}',
  empty: 'Nijedna postaja trenutačno ne šalje podatke. Poredak se vraća s novim mjerenjima.',
};
