export const hr = {
  linkNotOpened: 'Poveznicu nije moguće otvoriti.',
  more: {
    subtitle: 'Postavke i korisni sadržaji',
    section: { learn: 'Saznajte više', display: 'Prikaz', data: 'Vaši podaci' },
    allergens: 'Moji alergeni',
    allergenCount_one: 'Pratite {{count}} alergen',
    allergenCount_few: 'Pratite {{count}} alergena',
    allergenCount_other: 'Pratite {{count}} alergena',
    noAllergens: 'Još nisu odabrani',
    alerts: 'Upozorenja',
    alertState: {
      none: 'Isključena',
      air: 'Uključena za zrak',
      pollen: 'Uključena za pelud',
      both: 'Uključena za zrak i pelud',
    },
    widgets: 'Pomoć za widgete',
    widgetsHint: 'Zrak i pelud na početnom zaslonu',
    version: 'Verzija {{version}}',
    tagline: 'Lahor: zrak i pelud za cijelu Hrvatsku.',
  },
  systemDefault: 'Kao na telefonu',
  language: { title: 'Jezik', hr: 'Hrvatski', en: 'English' },
  appearance: { title: 'Izgled', light: 'Svijetli', dark: 'Tamni' },
  notFound: {
    title: 'Ovaj zaslon ne postoji',
    message: 'Poveznica je možda pogrešna ili zastarjela.',
    action: 'Idi na početak',
  },
  sources: {
    title: 'Izvori podataka',
    subtitle: 'Odakle dolaze brojke',
    section: { feeds: 'Službeni podaci', method: 'Kako se računa', credits: 'Ostali izvori' },
    feed: {
      air: {
        title: 'Mjerenja zraka',
        text: 'S nacionalnog portala Ministarstva zaštite okoliša i zelene tranzicije (MZOZT). Državni hidrometeorološki zavod (DHMZ) i lokalne mreže mjere svakog sata. To su izvorne vrijednosti koje još nisu validirane.',
      },
      airForecast: {
        title: 'Prognoza kvalitete zraka',
        text: 'Iz modela objavljenog na istom portalu. Prognoza nije mjerenje i nikad ne pokreće upozorenje za zrak.',
      },
      pollen: {
        title: 'Pelud',
        text: 'Podatke objavljuje Nastavni zavod za javno zdravstvo „Dr. Andrija Štampar” u suradnji sa županijskim zavodima. Vrijednosti za pojedine biljke daje sedam postaja, a Lahor županije oko njih svrstava u regije.',
      },
    },
    feedStatus: {
      fetched: 'Preuzeto {{timestamp}}',
      never: 'Još nije preuzeto',
      failing: 'Posljednji pokušaj nije uspio',
      loading: 'Provjera ažuriranja…',
      unknown: 'Vrijeme ažuriranja nije dostupno',
      cached: 'Provjera novijih podataka nije uspjela',
    },
    index: {
      title: 'Indeks kvalitete zraka',
      text: 'Svaka onečišćujuća tvar dobiva razinu od 1 do 6, a indeks je najlošija od njih. Za plinove se uzima satna vrijednost, a za čestice 24-satni prosjek. Ako grad ima više postaja, uzima se najviša vrijednost.',
      tableCaption: 'Gornja granica svake razine, u µg/m³',
      upTo: '{{pollutant}} do {{limit}}',
      above: '{{pollutant}} iznad {{limit}}',
    },
    differences: {
      title: 'Zašto se aplikacije razlikuju',
      text: 'Lahor primjenjuje iste granice kao nacionalni portal. U tablici Europske agencije za okoliš iz 2024. granice su drukčije. Druge se aplikacije mogu služiti i drugim indeksom, drugim senzorima ili modelom umjesto mjerenja.',
    },
    pollenLevels: {
      title: 'Razine peludi',
      text: 'Vrijednosti zavoda prikazuju se u četiri razine: nema peludi, niska, umjerena i visoka, u koju ulazi i vrlo visoka. Sezone u peludnom kalendaru izvedene su iz vrijednosti od 2023. do 2026. i nisu službeni kalendar.',
    },
    credit: {
      census: {
        title: 'Državni zavod za statistiku',
        text: 'Gradovi i broj stanovnika (Popis 2021.)',
      },
      coordinates: { title: 'GeoNames', text: 'Koordinate gradova (CC BY 4.0)' },
      outlines: { title: 'Natural Earth', text: 'Obrisi regija i država' },
    },
    disclaimer:
      'Lahor nije službena aplikacija navedenih ustanova. Njegove su preporuke opće informacije i ne zamjenjuju savjet liječnika.',
  },
  privacy: {
    title: 'Izjava o privatnosti',
    subtitle: 'Što se čuva, a što šalje',
    summary: {
      title: 'Bez računa. Bez praćenja.',
      text: 'Lahor nikad ne traži vaše ime, adresu e-pošte ni broj telefona i ne mjeri kako se njime služite.',
    },
    section: {
      device: 'Ostaje na telefonu',
      server: 'Šalje se Lahorovu poslužitelju',
      thirdParties: 'Druge tvrtke',
      control: 'Vaš izbor',
    },
    topic: {
      diary: {
        title: 'Vaš dnevnik',
        text: 'Unosi se čuvaju samo na ovom telefonu i ne ulaze u sigurnosne kopije sustava. Telefon napuštaju samo kad sami podijelite izvješće ili sigurnosnu kopiju.',
      },
      location: {
        title: 'Vaša lokacija',
        text: 'Ako odaberete „Koristi moju lokaciju”, Lahor od telefona traži približan položaj, pronalazi najbliži grad i položaj odmah odbacuje. Nikad ga ne sprema niti šalje.',
      },
      requests: {
        title: 'Pri učitavanju podataka',
        text: 'Aplikacija i widgeti šalju vaš jezik, nasumični broj ove instalacije te grad ili regiju koje treba prikazati. Kao i svaki poslužitelj, naš vidi vašu IP adresu i nakratko je pamti kako bi ograničio prekomjerne zahtjeve. Ništa od toga ne bilježi u svoje zapisnike.',
      },
      alerts: {
        title: 'Samo ako uključite upozorenja',
        text: 'Poslužitelj sprema broj instalacije, adresu telefona za obavijesti, vaš grad i regiju, pragove, tihe sate, jezik, vrijeme posljednje upotrebe upozorenja i podatak o tome jeste li već upozoreni na trenutačno onečišćenje. Vaše alergene prima samo dok su uključena upozorenja za pelud.\n\nKad isključite oba upozorenja, sve se to briše čim Lahor bude otvoren uz internetsku vezu. Briše se i nakon godine dana neaktivnosti. Da se upozorenja ne bi ponavljala, poslužitelj njihovu vrstu i vrijeme čuva 7 dana uz broj instalacije.',
      },
      delivery: {
        title: 'Dostava obavijesti',
        text: 'Upozorenja na vaš telefon dostavlja Apple ili Google. Pritom obrađuju njegovu adresu za obavijesti i tekst upozorenja, u kojem mogu biti navedeni vaš grad ili alergeni.',
      },
      widgets: {
        title: 'Widgeti na početnom zaslonu',
        text: 'Lahor sustavu telefona predaje ono što widgeti prikazuju: vaš grad, kvalitetu zraka i razine vaših alergena, ali nikad dnevnik. Na iPhoneu se ti podaci predaju i ako ne dodate widget te mogu ući u sigurnosnu kopiju telefona. Na Androidu bi sliku widgeta mogle pročitati i druge aplikacije.',
      },
      maps: {
        title: 'Google karte',
        text: 'Kad otvorite kartu, Google prima vašu IP adresu te podatke o uređaju i upotrebi karte, u skladu sa svojim pravilima o privatnosti. Lahor karti nikad ne prosljeđuje vaš položaj.',
      },
      sponsors: {
        title: 'Sponzori i poveznice',
        text: 'Svi vide iste sponzorirane kartice, a njihove slike dolaze s našeg poslužitelja. Sponzor ne saznaje ništa dok ne dodirnete njegovu karticu. Kartice i poveznice otvaraju se u pregledniku, gdje vrijede pravila te stranice.',
      },
      erasure: {
        title: 'Brisanje podataka',
        text: '„Izbriši dnevnik” na kartici Više briše sve unose i Lahorove kopije datoteka koje ste podijelili. Želite li ukloniti sve podatke, isključite upozorenja dok ste povezani s internetom pa deinstalirajte Lahor. Dopuštenja za lokaciju i obavijesti uvijek možete povući u postavkama telefona.',
      },
    },
  },
};
