export const en = {
  title: 'Alerts',
  openSettings: 'Open settings',
  turningOn: 'Turning on…',
  status: {
    off: {
      title: 'Alerts are off',
      message:
        'Turn one on to hear when the air worsens or your pollen rises. Alerts never carry ads.',
    },
    on: {
      title: 'Alerts are on',
      message: 'You’ll get at most one alert of each kind a day, and never an ad.',
    },
    saving: {
      title: 'Saving your choices…',
      message: 'Keep Lahor open for a moment, until our server confirms them.',
    },
    blocked: {
      title: 'Alerts can’t reach you',
      message:
        'Notifications for Lahor are turned off on this phone. Allow them in the settings and your alerts will resume.',
    },
    airBlocked: {
      title: 'Air alerts can’t reach you',
      message: 'In your phone’s settings for Lahor, open Notifications and allow “Air alerts”.',
    },
    pollenBlocked: {
      title: 'Pollen alerts can’t reach you',
      message: 'In your phone’s settings for Lahor, open Notifications and allow “Pollen alerts”.',
    },
    unsynced: {
      title: 'Waiting to connect',
      message:
        'Your choices are saved on this phone, but we can’t confirm them with our server. We’ll keep trying. Until then, the last confirmed ones apply.',
    },
    noSource: {
      title: 'Nothing to watch yet',
      message: 'An alert needs an air station nearby or an allergen that you follow.',
    },
    unavailable: {
      title: 'Alerts are unavailable',
      message:
        'Lahor can’t send notifications at the moment. Check the air and pollen in the app or on a widget.',
    },
  },
  denied: {
    title: 'Notifications aren’t allowed',
    message: 'Allow notifications for Lahor in your phone’s settings, then turn this alert on.',
  },
  offline: {
    title: 'You’re offline',
    message: 'Changes take effect once Lahor is open with a connection.',
  },
  threshold: 'Threshold',
  air: {
    title: 'Air quality',
    toggle: 'Air alerts',
    schedule: '{{city}} · checked every hour',
    threshold: 'Air threshold',
    thresholdExplanation:
      'You get an alert when the official index rises to this level or above. It averages particles over 24 hours, so it can lag behind sudden smoke.',
    options: {
      moderate: 'An early warning for asthma and heart conditions',
      poor: 'Sensitive people should take it easy outdoors',
      very_poor: 'Healthy people can feel it too',
      extremely_poor: 'Everyone should cut down on activity outdoors',
    },
    nearestStation: '{{city}} has no station, so alerts follow the nearest one: {{airCity}}.',
    noStation: {
      title: 'No station nearby',
      message: '{{city}} has no air station within 40 km, so no air alert will be sent.',
    },
    noParticles: 'Alerts here won’t cover smoke and dust, only gases such as ozone.',
    noReading: 'No air alert can be sent until measurements arrive again.',
  },
  pollen: {
    title: 'Pollen',
    toggle: 'Pollen alerts',
    schedule: '{{city}} station · daily from 07:00',
    threshold: 'Pollen threshold',
    thresholdExplanation:
      'You get an alert on days when one of your allergens is measured or forecast at this level or above.',
    options: {
      low: 'Every day that your pollen is in the air',
      moderate: 'When most people with an allergy notice it',
      high: 'Only the strongest days of the season',
    },
    allergens: 'Your allergens',
    noneFollowed: 'None chosen yet',
    noAllergens: 'You don’t follow any allergen yet, so no pollen alert will be sent.',
    noLevels: 'No pollen alert can be sent until the station reports again.',
    chooseAllergens: 'Choose allergens',
  },
  quietHours: {
    title: 'Do not disturb',
    toggle: 'Quiet hours',
    on: 'In Croatian time',
    off: 'Alerts can arrive at night too',
    quietFrom: { label: 'From', pickerTitle: 'Quiet hours start' },
    quietTo: { label: 'Until', pickerTitle: 'Quiet hours end' },
    deferral:
      'Nothing is sent between these times. An alert arrives afterwards if it still applies.',
    equalTimes: 'The two times are the same, so there are no quiet hours.',
  },
  sentData: {
    title: 'What our server keeps',
    sent: {
      title: 'While an alert is on',
      message:
        'A random number for this installation, your phone’s notification address, your city and region, thresholds, quiet hours and language. Your allergens only while pollen alerts are on.',
    },
    neverSent: { title: 'Never', message: 'Your name, your location or your diary.' },
    deleted: {
      title: 'When you turn both off',
      message:
        'Your alert settings are deleted from the server. The record that an alert was sent is deleted after a week.',
    },
  },
};
