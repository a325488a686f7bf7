import { darkPalette, lightPalette } from './palette';

function calculateLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(colorPair) {
  const luminances = colorPair.map(calculateLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const findLowContrastPairs = (pairs) => pairs.filter((pair) => calculateContrast(pair) < 4.5);

describe.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('the %s palette has a contrast of 4.5', (_name, palette) => {
  const tones = [...Object.values(palette.air), ...Object.values(palette.pollen)];

  it('for each text colour on each surface', () => {
    const pairs = [palette.background, palette.card, palette.tonal].flatMap((surface) =>
      [palette.text, palette.textSecondary, palette.primary, palette.error].map((text) => [
        text,
        surface,
      ]),
    );
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it('for text on the primary colour', () => {
    expect(findLowContrastPairs([[palette.onPrimary, palette.primary]])).toEqual([]);
  });

  it('for text on each fill', () => {
    const pairs = [...tones, ...Object.values(palette.diary)].map((tone) => [
      tone.onFill,
      tone.fill,
    ]);
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });

  it('for text on each tint', () => {
    const pairs = [...tones, palette.warning].flatMap((tone) => [
      [tone.onTint, tone.tint],
      [palette.text, tone.tint],
    ]);
    expect(findLowContrastPairs(pairs)).toEqual([]);
  });
});
