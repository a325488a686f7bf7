export const hr = { label: 'Sponzorirano', hint: 'Otvara mrežnu stranicu sponzora' };
