export const hr = {
  title: 'Upozorenja',
  openSettings: 'Otvori postavke',
  turningOn: 'Uključivanje…',
  status: {
    off: {
      title: 'Upozorenja su isključena',
      message:
        'Uključite ih i Lahor će vam javiti kad se zrak pogorša ili poraste razina peludi koju pratite. Uvijek bez oglasa.',
    },
    on: {
      title: 'Upozorenja su uključena',
      message: 'Najviše jedno upozorenje svake vrste dnevno, uvijek bez oglasa.',
    },
    saving: {
      title: 'Spremamo postavke…',
      message: 'Ne zatvarajte Lahor dok naš poslužitelj ne potvrdi vaš odabir.',
    },
    blocked: {
      title: 'Upozorenja vam ne stižu',
      message:
        'Obavijesti za Lahor isključene su na ovom telefonu. Dopustite ih u postavkama i upozorenja će ponovno stizati.',
    },
    airBlocked: {
      title: 'Upozorenja za zrak ne stižu',
      message:
        'U postavkama telefona za Lahor otvorite Obavijesti i dopustite „Upozorenja za zrak”.',
    },
    pollenBlocked: {
      title: 'Upozorenja za pelud ne stižu',
      message:
        'U postavkama telefona za Lahor otvorite Obavijesti i dopustite „Upozorenja za pelud”.',
    },
    unsynced: {
      title: 'Čekamo vezu',
      message:
        'Vaš je odabir spremljen na telefonu, ali ga trenutačno ne možemo potvrditi. Nastavit ćemo pokušavati. Dotad vrijedi posljednji potvrđeni odabir.',
    },
    noSource: {
      title: 'Još nemamo što pratiti',
      message: 'Za upozorenje je potrebna mjerna postaja u blizini ili alergen koji pratite.',
    },
    unavailable: {
      title: 'Upozorenja nisu dostupna',
      message:
        'Lahor trenutačno ne može slati obavijesti. Zrak i pelud provjerite u aplikaciji ili na widgetu.',
    },
  },
  denied: {
    title: 'Obavijesti nisu dopuštene',
    message: 'U postavkama telefona dopustite obavijesti za Lahor pa uključite ovo upozorenje.',
  },
  offline: {
    title: 'Niste povezani s internetom',
    message: 'Promjene će vrijediti čim se povežete i otvorite Lahor.',
  },
  threshold: 'Prag',
  air: {
    title: 'Kvaliteta zraka',
    toggle: 'Upozorenja za zrak',
    schedule: '{{city}} · provjera svaki sat',
    threshold: 'Prag za zrak',
    thresholdExplanation:
      'Upozorenje stiže kad službeni indeks dosegne ovu ili višu razinu. Indeks uzima 24-satni prosjek čestica pa na iznenadni dim može reagirati sa zakašnjenjem.',
    options: {
      moderate: 'Rano upozorenje za osobe s astmom i bolestima srca',
      poor: 'Osjetljive osobe trebaju smanjiti napor na otvorenom',
      very_poor: 'Tegobe mogu osjetiti i zdrave osobe',
      extremely_poor: 'Svi trebaju smanjiti aktivnosti na otvorenom',
    },
    nearestStation:
      'Vaše mjesto ({{city}}) nema mjernu postaju pa upozorenja prate najbližu: {{airCity}}.',
    noStation: {
      title: 'Nema postaje u blizini',
      message:
        'Vaše mjesto ({{city}}) nema mjernu postaju u krugu od 40 km pa upozorenja za zrak neće stizati.',
    },
    noParticles: 'Upozorenja ovdje ne obuhvaćaju dim i prašinu, nego samo plinove poput ozona.',
    noReading: 'Upozorenja za zrak neće stizati dok se ne objave nova mjerenja.',
  },
  pollen: {
    title: 'Pelud',
    toggle: 'Upozorenja za pelud',
    schedule: 'Postaja {{city}} · dnevno od\u00a007:00',
    threshold: 'Prag za pelud',
    thresholdExplanation:
      'Upozorenje stiže u dane kad je za neki od vaših alergena izmjerena ili prognozirana ova ili viša razina.',
    options: {
      low: 'Svaki dan kad u zraku ima peludi koju pratite',
      moderate: 'Kad većina osoba s alergijom ima tegobe',
      high: 'Samo najjači dani sezone',
    },
    allergens: 'Vaši alergeni',
    noneFollowed: 'Još nisu odabrani',
    noAllergens: 'Još ne pratite nijedan alergen pa upozorenja za pelud neće stizati.',
    noLevels: 'Upozorenja za pelud neće stizati dok postaja ne objavi nove podatke.',
    chooseAllergens: 'Odaberi alergene',
  },
  quietHours: {
    title: 'Ne ometaj',
    toggle: 'Tihi sati',
    on: 'Prema hrvatskom vremenu',
    off: 'Upozorenja mogu stići i noću',
    quietFrom: { label: 'Od', pickerTitle: 'Početak tihih sati' },
    quietTo: { label: 'Do', pickerTitle: 'Kraj tihih sati' },
    deferral: 'U tom razdoblju ne šaljemo ništa. Upozorenje stiže poslije, ako još vrijedi.',
    equalTimes: 'Početak i kraj jednaki su pa tihih sati nema.',
  },
  sentData: {
    title: 'Što čuva naš poslužitelj',
    sent: {
      title: 'Dok je upozorenje uključeno',
      message:
        'Nasumični broj ove instalacije, adresu telefona za obavijesti, vaš grad i regiju, pragove, tihe sate i jezik. Vaše alergene samo dok su uključena upozorenja za pelud.',
    },
    neverSent: { title: 'Nikada', message: 'Vaše ime, lokaciju ni dnevnik.' },
    deleted: {
      title: 'Kad isključite oba',
      message:
        'Postavke upozorenja brišu se s poslužitelja. Zapis da je upozorenje poslano briše se nakon tjedan dana.',
    },
  },
};
