/**
 * Runs in the page. Imitates the system's font scale, which a browser lacks, within each text's
 * `allowFontScaling` and `maxFontSizeMultiplier`.
 */
export function scaleFonts(fontScale) {
  function getScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      if (allowFontScaling === false) return 1;
      if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
    }
    return fontScale;
  }

  // All sizes are read before any is written, because nested text inherits them.
  const textElements = [...document.querySelectorAll('[dir="auto"], span, input, textarea')].map(
    (element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, scale: getScale(element) };
    },
  );
  for (const { element, fontSize, lineHeight, scale } of textElements) {
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
