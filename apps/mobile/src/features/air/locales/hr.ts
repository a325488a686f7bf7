export const hr = {
  changeCity: 'Mijenja vaš grad',
  shortcut: { details: 'Detalji', map: 'Karta', ranking: 'Poredak' },
  measured: 'Izmjereno {{timestamp}}',
  stationCount_one: '{{count}}\u00a0postaja',
  stationCount_few: '{{count}}\u00a0postaje',
  stationCount_other: '{{count}}\u00a0postaja',
  indexMaximum: 'od 6',
  indexValue: 'Indeks {{eaqi}} od 6',
  setAsMyCity: 'Postavi kao moj grad',
  myCitySet: 'Vaš novi grad: {{city}}.',
  unknownCity: {
    title: 'Grad nije pronađen',
    message: 'Tog grada nema na Lahorovu popisu.',
    action: 'Odaberi grad',
  },
  spike: {
    fresh: 'Znatno lošije u zadnjem satu',
    stale: 'Znatno lošije u zadnjem izmjerenom satu',
    message: '{{pollutant}}: izmjereno {{concentration}} ({{band}}). Savjeti vrijede za tu razinu.',
  },
  advice: {
    title: 'Savjeti prema zadnjem mjerenju',
    stale: 'Mjerenje je starije od 3 sata. Zrak je sada možda lošiji.',
    partial: 'Indeks ne obuhvaća dim i prašinu pa zrak može biti lošiji od prikazanog.',
    everyone: {
      title: 'Za sve',
      good: 'Dobra prilika za boravak vani.',
      fair: 'Boravite vani kao i obično.',
      moderate: 'Ne morate mijenjati planove.',
      poor: 'Ako kašljete ili vas peku oči ili grlo, razmislite o manje napornoj aktivnosti vani.',
      very_poor:
        'Ako kašljete ili vas peku oči ili grlo, razmislite o manje napornoj aktivnosti vani.',
      extremely_poor: 'Smanjite aktivnosti na otvorenom.',
    },
    sensitive: {
      title: 'Za osjetljive osobe',
      good: 'Poseban oprez nije potreban.',
      fair: 'Poseban oprez nije potreban.',
      moderate: 'Ako imate simptome, razmislite o manje napornoj aktivnosti vani.',
      poor: 'Razmislite o smanjenju aktivnosti, osobito vani i ako imate simptome.',
      very_poor: 'Smanjite aktivnosti, osobito vani i ako imate simptome.',
      extremely_poor: 'Izbjegavajte aktivnosti na otvorenom.',
    },
  },
  missingReading: {
    noStation: {
      subtitle: 'Nema mjerne postaje',
      message: 'Ovdje se zrak ne mjeri. Najbliže postaje i prognoza daju okvirnu sliku.',
    },
    notReporting: {
      subtitle: 'Postaja ne šalje podatke',
      message: 'Ovdje postoji mjerna postaja, ali nije poslala novija mjerenja.',
    },
    noData: {
      subtitle: 'Čekamo mjerenja',
      message: 'Mjerenja ćemo prikazati čim stignu iz službenog izvora.',
    },
  },
  nearby: { title: 'Izmjereno u blizini', city: '{{city}} · {{distance}}\u00a0km' },
  pollutants: {
    title: 'Onečišćujuće tvari',
    hint: 'Dodirnite tvar za opis, ljestvicu i mjernu postaju.',
    meanName: '{{name}}, 24\u00a0h',
    noReading: 'Nema mjerenja',
    noReadingMessage:
      'Nijedna ovdašnja postaja nema trenutačnu vrijednost pa ova tvar ne ulazi u indeks.',
    runningMean: '24-satni prosjek',
    hourlyValue: 'Satna vrijednost',
    lastHour: 'Zadnji izmjereni sat: {{concentration}}',
    station: 'Postaja: {{name}}',
    scaleTitle: 'Ljestvica',
    aboveLimit: 'iznad {{limit}}',
  },
  pollutant: {
    fineParticles: {
      name: 'Sitne čestice',
      main: 'Uglavnom sitne čestice',
      description:
        'Lebdeće čestice promjera do 2,5 mikrometara, dovoljno sitne da prodru duboko u pluća. Zimi u unutrašnjosti najviše potječu od grijanja na drva i druga kruta goriva. Mogu izazvati napadaj astme i opteretiti srce.',
    },
    coarseParticles: {
      name: 'Krupne čestice',
      main: 'Uglavnom krupne čestice',
      description:
        'Sve lebdeće čestice promjera do 10 mikrometara: dim, prašina s cesta i, uz južno strujanje, saharska prašina. Nadražuju dišne putove te mogu pogoršati astmu i bronhitis.',
    },
    nitrogenDioxide: {
      name: 'Dušikov dioksid',
      main: 'Uglavnom dušikov dioksid',
      description:
        'Plin koji nastaje izgaranjem goriva, ponajprije u motorima. Najviše ga je uz prometne ceste u vrijeme gužvi, a nadražuje dišne putove.',
    },
    ozone: {
      name: 'Ozon',
      main: 'Uglavnom ozon',
      description:
        'Plin koji na jakom suncu nastaje iz drugih onečišćujućih tvari. Najviše ga je za vrućih poslijepodneva bez vjetra. Može izazvati glavobolju te nadražiti oči, grlo i dišne putove.',
    },
    sulphurDioxide: {
      name: 'Sumporov dioksid',
      main: 'Uglavnom sumporov dioksid',
      description:
        'Plin oštra mirisa koji potječe iz industrije, s brodova i od goriva sa sumporom. Može suziti dišne putove, osobito kod osoba s astmom.',
    },
  },
  history: {
    measure: 'Što grafikoni prikazuju',
    index: 'Indeks',
    hoursTitle: 'Zadnja 24 sata',
    staleHoursTitle: 'Zadnja 24 sata mjerenja',
    trendTitle: 'Trend',
    period: 'Razdoblje',
    days: '{{dayCount}} dana',
    clockChange: '{{hours}} (pomak sata)',
    runningMeanValue: '24-satni prosjek {{value}}',
    meanOfDate: '{{date}}, prosjek',
    dailyMean: 'Dnevni prosjek',
    highestHour: 'Satni maksimum',
    highestHourValue: 'Satni maksimum {{value}}',
    highestIndex: 'Najviši indeks u danu',
    hourCount_one: '{{count}} sat mjerenja',
    hourCount_few: '{{count}} sata mjerenja',
    hourCount_other: '{{count}} sati mjerenja',
    empty: {
      title: 'Nema mjerenja',
      message: 'Lahor nema podataka za ovo razdoblje.',
    },
  },
  forecast: {
    title: 'Prognoza modela',
    note: 'Procjena računalnog modela, a ne mjerenje.',
    empty: {
      title: 'Trenutačno nema prognoze',
      message: 'Prikazat ćemo je čim bude dostupna.',
    },
  },
  explanation: {
    title: 'O indeksu',
    summary:
      'Europski indeks kvalitete zraka ima razine od 1 do 6. Ocjenjuje se do pet onečišćujućih tvari, a indeks određuje ona s najlošijom ocjenom.',
    band: {
      good: 'Uobičajene aktivnosti',
      fair: 'Uobičajene aktivnosti',
      moderate: 'Osjetljivi: pratite simptome',
      poor: 'Osjetljivi: oprez s aktivnostima',
      very_poor: 'Osjetljivi: smanjite aktivnosti',
      extremely_poor: 'Svi: smanjite aktivnosti',
    },
    sources: 'Izvori podataka',
    stations: {
      title: 'Računa se najviša vrijednost',
      message:
        'Ako grad ima više postaja, za svaku se tvar prikazuje najviša izmjerena vrijednost.',
    },
    particles: {
      title: 'Za čestice vrijedi 24-satni prosjek',
      message:
        'Prosjek se mijenja sporo. Kad je zadnji sat znatno lošiji, Lahor vas upozorava i prikazuje savjete za taj sat.',
    },
    sensitive: {
      title: 'Tko su osjetljive osobe?',
      message:
        'Odrasli i djeca s dišnim tegobama poput astme te odrasli sa srčanim bolestima. Liječnički savjet uvijek ima prednost.',
    },
  },
};
