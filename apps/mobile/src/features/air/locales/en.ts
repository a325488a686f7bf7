export const en = {
  changeCity: 'Changes your city',
  shortcut: { details: 'Details', map: 'Map', ranking: 'Ranking' },
  measured: 'Measured {{timestamp}}',
  stationCount_one: '{{count}}\u00A0station',
  stationCount_other: '{{count}}\u00A0stations',
  indexMaximum: 'of 6',
  indexValue: 'Index {{eaqi}} of 6',
  setAsMyCity: 'Set as my city',
  myCitySet: 'Your city is now {{city}}.',
  unknownCity: {
    title: 'City not found',
    message: 'Lahor doesn’t have this city on its list.',
    action: 'Choose my city',
  },
  spike: {
    fresh: 'Much worse in the last hour',
    stale: 'Much worse in the last measured hour',
    message: '{{pollutant}} reached {{concentration}} ({{band}}). This advice is for that level.',
  },
  advice: {
    title: 'Advice for the latest reading',
    stale: 'This reading is more than 3 hours old. The air may be worse now.',
    partial: 'The index leaves out smoke and dust, so the air may be worse than it shows.',
    everyone: {
      title: 'Everyone',
      good: 'A good time to be outside.',
      fair: 'Enjoy your usual time outside.',
      moderate: 'No need to change your plans.',
      poor: 'If you cough or your eyes or throat sting, consider easing off hard exercise outside.',
      very_poor:
        'If you cough or your eyes or throat sting, consider easing off hard exercise outside.',
      extremely_poor: 'Cut down on activity outdoors.',
    },
    sensitive: {
      title: 'Sensitive people',
      good: 'No extra care needed.',
      fair: 'No extra care needed.',
      moderate: 'If you have symptoms, consider easing off hard exercise outside.',
      poor: 'Consider less activity, especially outdoors and if you have symptoms.',
      very_poor: 'Cut down on activity, especially outdoors and if you have symptoms.',
      extremely_poor: 'Avoid activity outdoors.',
    },
  },
  missingReading: {
    noStation: {
      subtitle: 'No monitoring station in this town',
      message: 'Air isn’t measured here. The nearest stations and the forecast give a rough guide.',
    },
    notReporting: {
      subtitle: 'The station isn’t reporting',
      message: 'There is a station here, but it hasn’t sent recent measurements.',
    },
    noData: {
      subtitle: 'Waiting for measurements',
      message: 'Measurements will appear as soon as they arrive from the official source.',
    },
  },
  nearby: { title: 'Measured nearby', city: '{{city}} · {{distance}} km' },
  pollutants: {
    title: 'Pollutants',
    hint: 'Tap a pollutant to see what it is, its scale and its station.',
    meanName: '{{name}}, 24\u00a0h',
    noReading: 'No reading',
    noReadingMessage: 'No station here has a current value, so the index leaves it out.',
    runningMean: '24-hour mean',
    hourlyValue: 'Hourly value',
    lastHour: 'Last measured hour: {{concentration}}',
    station: 'Station: {{name}}',
    scaleTitle: 'Scale',
    aboveLimit: 'above {{limit}}',
  },
  pollutant: {
    fineParticles: {
      name: 'Fine particles',
      main: 'Mainly fine particles',
      description:
        'Particles up to 2.5 micrometres across, small enough to get deep into the lungs. Inland in winter they come mostly from heating with wood and other solid fuel. They can trigger asthma and strain the heart.',
    },
    coarseParticles: {
      name: 'Coarse particles',
      main: 'Mainly coarse particles',
      description:
        'All particles up to 10 micrometres across: smoke, road dust and, on southerly winds, Saharan dust. They irritate the airways and can make asthma and bronchitis worse.',
    },
    nitrogenDioxide: {
      name: 'Nitrogen dioxide',
      main: 'Mainly nitrogen dioxide',
      description:
        'A gas from burning fuel, mainly in engines. It is highest beside busy roads at rush hour, and it irritates the airways.',
    },
    ozone: {
      name: 'Ozone',
      main: 'Mainly ozone',
      description:
        'A gas that strong sunlight makes from other pollution. It peaks on hot, still afternoons and can cause a headache and sore eyes, throat and airways.',
    },
    sulphurDioxide: {
      name: 'Sulphur dioxide',
      main: 'Mainly sulphur dioxide',
      description:
        'A sharp-smelling gas from industry, ships and fuel that contains sulphur. It can tighten the airways, especially in people with asthma.',
    },
  },
  history: {
    measure: 'What the charts show',
    index: 'Index',
    hoursTitle: 'Last 24 hours',
    staleHoursTitle: 'Last measured 24 hours',
    trendTitle: 'Trend',
    period: 'Period',
    days: '{{dayCount}} days',
    clockChange: '{{hours}} (clock change)',
    runningMeanValue: '24-hour mean {{value}}',
    meanOfDate: '{{date}}, mean',
    dailyMean: 'Daily mean',
    highestHour: 'Highest hour',
    highestHourValue: 'Highest hour {{value}}',
    highestIndex: 'Highest index of the day',
    hourCount_one: '{{count}} hour measured',
    hourCount_other: '{{count}} hours measured',
    empty: {
      title: 'No measurements',
      message: 'Lahor has none for this period.',
    },
  },
  forecast: {
    title: 'Model forecast',
    note: 'A computer model’s estimate, not a measurement.',
    empty: {
      title: 'No forecast right now',
      message: 'It will appear here as soon as it’s available.',
    },
  },
  explanation: {
    title: 'About the index',
    summary:
      'The European Air Quality Index runs from 1 to 6. Up to five pollutants are graded, and the worst one sets the index.',
    band: {
      good: 'Usual activity',
      fair: 'Usual activity',
      moderate: 'Sensitive: watch for symptoms',
      poor: 'Sensitive: consider less activity',
      very_poor: 'Sensitive: cut down activity',
      extremely_poor: 'Everyone: cut down activity',
    },
    sources: 'Data sources',
    stations: {
      title: 'The highest station counts',
      message: 'Where a city has several stations, each pollutant shows its highest value.',
    },
    particles: {
      title: 'Particles are a 24-hour mean',
      message:
        'A mean reacts slowly. When the last hour is much worse, Lahor says so and gives the advice for that hour.',
    },
    sensitive: {
      title: 'Who is sensitive?',
      message:
        'Adults and children with breathing problems such as asthma, and adults with a heart condition. Your doctor’s advice comes first.',
    },
  },
};
