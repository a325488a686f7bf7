import { createLayout, createRoot, createText } from '@/features/widgets/widget-nodes';

import { fitLayout } from './widget-layout';

const layout = createLayout('/', [], (size, palette) =>
  createRoot(palette.card, [{ ...createText(size, 'body', palette.text), size: 10 }]),
);

it.each([
  [152, 148, 'small', 10],
  [114, 200, 'small', 7.5],
  [312, 400, 'medium', 10],
  [400, 111, 'medium', 7.5],
  [900, 900, 'medium', 14],
  [0, 0, 'small', 7],
])('fits %i x %i with the %s layout and text size %d', (width, height, text, size) => {
  expect(fitLayout(layout, { width, height }).light.children).toMatchObject([{ text, size }]);
});
