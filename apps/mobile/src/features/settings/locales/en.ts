export const en = { linkNotOpened: 'Couldn’t open the link.' };
