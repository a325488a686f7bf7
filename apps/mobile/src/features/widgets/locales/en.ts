export const en = {
  chooseCity: 'Open Lahor to choose your city',
  air: {
    title: 'Air quality',
    measured: 'Measured {{date}}, {{time}}',
    nearestStation: 'Nearest station',
    noStation: 'No air station within 40\u00a0km',
    lastHour: 'Last hour: {{band}}',
    index: 'Index {{eaqi}} of 6',
  },
  pollen: {
    title: {
      followed: 'Your allergens',
      mixed: 'Pollen today',
      strongest: 'Strongest today',
      empty: 'Pollen',
    },
    noneMeasured: 'None of your allergens measured today',
    noneFollowed: 'Choose your allergens in Lahor',
    forecast: 'Forecast. Nothing measured yet today',
    notFollowed: 'not followed',
    noData: 'No pollen data today',
  },
  help: {
    title: 'Widgets',
    introduction: 'See the air and today’s pollen on your home screen, without opening Lahor.',
    size: { label: 'Widget size', small: 'Small', medium: 'Medium' },
    previewCaption: 'Previews with your city and your allergens',
    pin: {
      AirWidget: 'Add the air widget',
      PollenWidget: 'Add the pollen widget',
      unsupported: 'Your phone can’t add it from here. Follow the steps instead.',
    },
    stepsTitle: 'How to add one',
    steps: {
      ios: {
        hold: 'Touch and hold an empty area of your Home Screen.',
        open: 'Tap Edit, then Add Widget. On older iPhones, tap +.',
        find: 'Search for Lahor and swipe to the widget and size you want.',
        finish: 'Tap Add Widget, then Done.',
      },
      android: {
        hold: 'Touch and hold an empty area of your home screen.',
        open: 'Tap Widgets and find Lahor.',
        find: 'Drag a widget to where you want it.',
        finish: 'For the medium size, hold the widget and drag its edge wider.',
      },
    },
    factsTitle: 'Good to know',
    updates: {
      title: 'Your phone schedules updates',
      text: 'At most every 30 minutes, and less often when it saves battery. Opening Lahor updates the widgets at once.',
    },
    dimmed: {
      title: 'Your allergens stand out',
      text: 'Plants that you don’t follow are dimmed.',
    },
  },
};
