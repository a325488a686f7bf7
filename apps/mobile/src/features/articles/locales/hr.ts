export const hr = {
  title: 'Članci',
  subtitle: 'O zraku, peludi i alergijama',
  filter: { label: 'Kategorija', all: 'Sve' },
  category: { air: 'Zrak', pollen: 'Pelud', allergies: 'Alergije', tips: 'Savjeti' },
  readingTime: '{{minutes}} min čitanja',
  readNext: 'Pročitajte još',
  disclaimer: {
    title: 'Opće informacije',
    message:
      'Ovaj članak nije dijagnoza i ne zamjenjuje savjet liječnika ili ljekarnika. U hitnom slučaju nazovite 112.',
  },
  savedCopy: 'Čitate spremljene članke',
  empty: { title: 'Ovdje još nema članaka', message: 'Novi će se pojaviti čim budu objavljeni.' },
  missing: {
    title: 'Ovaj članak nije dostupan',
    message: 'Možda je povučen ili poveznica nije ispravna.',
    action: 'Prikaži sve članke',
  },
};
