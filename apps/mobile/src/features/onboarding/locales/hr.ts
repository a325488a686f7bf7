export const hr = {
  welcome: {
    title: 'Provjerite zrak\nprije izlaska',
    message: 'Službeni podaci o kvaliteti zraka i peludi za cijelu Hrvatsku. Bez registracije.',
    privacy: 'Lokacija služi samo da telefon pronađe najbliži grad. Nikad se ne sprema niti šalje.',
    offline: 'Za prvo pokretanje potreban je internet. Lahor će nastaviti čim se povežete.',
  },
  step: 'Korak {{number}} od 2',
  pickCity: 'Odaberi grad',
  cityListTitle: 'Odaberite grad',
  nearest: {
    title: 'Je li ovo vaš grad?',
    label: 'Vama najbliže',
    pollenStation: 'Postaja za pelud: {{city}}',
    alternatives: 'Također u blizini',
    confirm: 'Da, to je moj grad',
    pickAnother: 'Odaberi drugi grad',
  },
  allergens: { title: 'Smeta li vam pelud?', skip: 'Zasad preskoči', continue: 'Nastavi' },
};
