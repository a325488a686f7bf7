export const en = { label: 'Sponsored', hint: 'Opens the sponsor’s website' };
