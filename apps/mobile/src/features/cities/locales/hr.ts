export const hr = {
  switcherSubtitle: 'Vrijedi u cijeloj aplikaciji',
  search: 'Pretraži gradove',
  useLocation: 'Koristi moju lokaciju',
  locating: 'Tražimo najbliži grad…',
  section: {
    results: 'Rezultati',
    nearby: 'U vašoj blizini',
    largest: 'Najveći gradovi',
    other: 'Ostala mjesta, A–Ž',
  },
  station: {
    own: 'Ovdje se mjeri zrak',
    nearby: 'Najbliža mjerna postaja: {{city}}',
    none: 'Nema mjerne postaje u blizini',
  },
  noMatch: {
    title: 'Nema grada s tim imenom',
    message: 'Provjerite upisano ili potražite najbliži grad u Hrvatskoj.',
  },
  locationFailure: {
    denied: {
      title: 'Pristup lokaciji nije dopušten',
      message: 'Lahor radi i bez lokacije. Odaberite svoj grad s popisa.',
    },
    timeout: {
      title: 'Traženje lokacije trajalo je predugo',
      message: 'Odaberite svoj grad s popisa.',
    },
    unavailable: {
      title: 'Lokacija nije pronađena',
      message: 'Možda je isključena na telefonu. Odaberite svoj grad s popisa.',
    },
    abroad: {
      title: 'Čini se da ste izvan Hrvatske',
      message: 'Lahor pokriva samo Hrvatsku. Odaberite grad koji želite pratiti.',
    },
  },
};
