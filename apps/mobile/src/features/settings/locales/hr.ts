export const hr = { linkNotOpened: 'Poveznicu nije moguće otvoriti.' };
