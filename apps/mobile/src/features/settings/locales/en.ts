export const en = {
  linkNotOpened: 'Couldn’t open the link.',
  more: {
    subtitle: 'Settings and further reading',
    section: { learn: 'Learn', display: 'Display', data: 'Your data' },
    allergens: 'My allergens',
    allergenCount_one: 'Following {{count}} allergen',
    allergenCount_other: 'Following {{count}} allergens',
    noAllergens: 'None chosen yet',
    alerts: 'Alerts',
    alertState: {
      none: 'Off',
      air: 'On for air',
      pollen: 'On for pollen',
      both: 'On for air and pollen',
    },
    widgets: 'Widgets help',
    widgetsHint: 'Air and pollen on your home screen',
    version: 'Version {{version}}',
    tagline: 'Lahor is Croatian for a gentle breeze.',
  },
  systemDefault: 'Same as phone',
  language: { title: 'Language', hr: 'Hrvatski', en: 'English' },
  appearance: { title: 'Appearance', light: 'Light', dark: 'Dark' },
  notFound: {
    title: 'This screen doesn’t exist',
    message: 'The link may be wrong or out of date.',
    action: 'Go to the start',
  },
  sources: {
    title: 'Data sources',
    subtitle: 'Where the numbers come from',
    section: { feeds: 'Official data', method: 'How it is calculated', credits: 'Other sources' },
    feed: {
      air: {
        title: 'Air measurements',
        text: 'From the national portal of the Ministry of Environmental Protection and Green Transition (MZOZT). The Croatian Meteorological and Hydrological Service (DHMZ) and local networks measure every hour. These are raw values that have not been validated yet.',
      },
      airForecast: {
        title: 'Air forecast',
        text: 'From the model published on the same portal. A forecast is not a measurement and never triggers an air alert.',
      },
      pollen: {
        title: 'Pollen',
        text: 'From the Andrija Štampar Teaching Institute of Public Health, together with the county institutes. Seven stations publish values for each plant, and Lahor groups the counties around them into regions.',
      },
    },
    feedStatus: {
      fetched: 'Last retrieved {{timestamp}}',
      never: 'Not retrieved yet',
      failing: 'The latest attempt failed',
      loading: 'Checking the last update…',
      unknown: 'Couldn’t check the last update',
      cached: 'Couldn’t check for a newer update',
    },
    index: {
      title: 'The air quality index',
      text: 'Each pollutant gets a level from 1 to 6, and the worst of them is the index. Gases count by their hourly value and particles by their 24-hour average. Where a city has several stations, the highest value counts.',
      tableCaption: 'Upper limit of each level, in µg/m³',
      upTo: '{{pollutant}} up to {{limit}}',
      above: '{{pollutant}} above {{limit}}',
    },
    differences: {
      title: 'Why other apps may differ',
      text: 'Lahor uses the same limits as the national portal. The European Environment Agency’s 2024 table has different ones. Other apps may also use another index, other sensors or a model instead of measurements.',
    },
    pollenLevels: {
      title: 'Pollen levels',
      text: 'The institutes’ values are shown as none, low, moderate or high, with very high counted as high. The seasons in the pollen calendar are derived from values for 2023 to 2026 and are not an official calendar.',
    },
    credit: {
      census: {
        title: 'Croatian Bureau of Statistics',
        text: 'Towns and populations (Državni zavod za statistiku, 2021 census)',
      },
      coordinates: { title: 'GeoNames', text: 'Town coordinates (CC BY 4.0)' },
      outlines: { title: 'Natural Earth', text: 'Outlines of regions and countries' },
    },
    disclaimer:
      'Lahor is not an official app of these institutions. Its advice is general information and is no substitute for seeing a doctor.',
  },
  privacy: {
    title: 'Privacy statement',
    subtitle: 'What is kept and what is sent',
    summary: {
      title: 'No account. No tracking.',
      text: 'Lahor never asks for your name, email address or phone number, and does not measure how you use it.',
    },
    section: {
      device: 'Stays on your phone',
      server: 'Sent to Lahor’s server',
      thirdParties: 'Other companies',
      control: 'Your choices',
    },
    topic: {
      diary: {
        title: 'Your diary',
        text: 'Entries are stored only on this phone and are left out of its backups. They leave it only when you share a report or a backup yourself.',
      },
      location: {
        title: 'Your location',
        text: 'If you choose “Use my location”, Lahor asks your phone for its approximate position, finds the nearest city and discards the position. Lahor never stores or sends it.',
      },
      requests: {
        title: 'When data loads',
        text: 'The app and its widgets send your language, a random number for this installation, and the city or region to show. Like any server, ours sees your IP address, which it holds briefly to limit excessive requests. It writes none of this to its logs.',
      },
      alerts: {
        title: 'Only if you turn on alerts',
        text: 'The server stores the installation number, your phone’s notification address, your city and region, thresholds, quiet hours and language, when alerts were last in use, and whether you have already been alerted to the current pollution. It receives your allergens only while pollen alerts are on.\n\nTurning both alerts off deletes all this once Lahor is open with a connection, and so does a year of inactivity. To avoid repeats, the server keeps the kind and time of each alert with the installation number for 7 days.',
      },
      delivery: {
        title: 'Notification delivery',
        text: 'Apple or Google delivers alerts to your phone. They handle its notification address and the text of each alert, which can name your city or allergens.',
      },
      widgets: {
        title: 'Home-screen widgets',
        text: 'Lahor hands your phone’s system what the widgets show: your city, its air and the levels of your allergens, never your diary. On an iPhone this happens even if you add no widget, and it can become part of the phone’s backup. On Android, other apps may be able to read a widget’s picture.',
      },
      maps: {
        title: 'Google Maps',
        text: 'When you open a map, Google receives your IP address, details of your device and how you use the map, under its own privacy policy. Lahor never passes your position to the map.',
      },
      sponsors: {
        title: 'Sponsors and links',
        text: 'Everyone sees the same sponsor cards, and their images come from our server. A sponsor learns nothing unless you tap its card. Cards and links open in your browser, where that site’s rules apply.',
      },
      erasure: {
        title: 'Removing your data',
        text: '“Erase diary” under More deletes every entry, and Lahor’s own copies of the files that you shared. To remove everything, turn off alerts while online and then uninstall Lahor. You can withdraw location and notification permissions in your phone’s settings at any time.',
      },
    },
  },
};
