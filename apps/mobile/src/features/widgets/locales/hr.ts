export const hr = {
  chooseCity: 'Otvorite Lahor i odaberite grad',
  air: {
    title: 'Kvaliteta zraka',
    measured: 'Mjereno {{date}} u {{time}}',
    nearestStation: 'Najbliža postaja',
    noStation: 'Nema mjerne postaje unutar 40\u00a0km',
    lastHour: 'Zadnji sat: {{band}}',
    index: 'Indeks {{eaqi}} od 6',
  },
  pollen: {
    title: {
      followed: 'Vaši alergeni',
      mixed: 'Pelud danas',
      strongest: 'Najjače danas',
      empty: 'Pelud',
    },
    noneMeasured: 'Nijedan vaš alergen danas nije izmjeren',
    noneFollowed: 'Odaberite svoje alergene u Lahoru',
    forecast: 'Prognoza. Danas još nema mjerenja',
    notFollowed: 'ne pratite',
    noData: 'Danas nema podataka o peludi',
  },
  help: {
    title: 'Widgeti',
    introduction: 'Pratite zrak i današnju pelud na početnom zaslonu, bez otvaranja Lahora.',
    size: { label: 'Veličina widgeta', small: 'Mali', medium: 'Srednji' },
    previewCaption: 'Pregled za vaš grad i alergene',
    pin: {
      AirWidget: 'Dodaj widget za zrak',
      PollenWidget: 'Dodaj widget za pelud',
      unsupported: 'Vaš telefon ne može dodati widget odavde. Slijedite upute.',
    },
    stepsTitle: 'Kako dodati widget',
    steps: {
      ios: {
        hold: 'Dodirnite i zadržite prazan dio početnog zaslona.',
        open: 'Dodirnite Uredi, zatim Dodaj widget. Na starijim iPhoneima dodirnite +.',
        find: 'Potražite Lahor i listanjem odaberite widget i veličinu.',
        finish: 'Dodirnite Dodaj widget i potvrdite.',
      },
      android: {
        hold: 'Dodirnite i zadržite prazan dio početnog zaslona.',
        open: 'Dodirnite Widgeti i pronađite Lahor.',
        find: 'Povucite widget na željeno mjesto.',
        finish: 'Za srednju veličinu zadržite widget i proširite ga povlačenjem ruba.',
      },
    },
    factsTitle: 'Dobro je znati',
    updates: {
      title: 'Osvježavanje ovisi o telefonu',
      text: 'Najviše jednom u 30 minuta, a rjeđe kad štedi bateriju. Kad otvorite Lahor, widgeti se odmah osvježe.',
    },
    dimmed: {
      title: 'Vaši su alergeni istaknuti',
      text: 'Biljke koje ne pratite prikazane su bljeđe.',
    },
  },
};
