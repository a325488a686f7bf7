import fc from 'fast-check';

import {
  calculateTicks,
  getBarRectangle,
  getColumnIndex,
  listLineSegments,
} from './chart-geometry';

const geometry = { width: 240, height: 120, pointCount: 4, axisMaxValue: 6, barMaxValue: 6 };

it.each([
  [0, [0, 1, 2]],
  [4.2, [0, 3, 6]],
  [57.9, [0, 30, 60]],
  [60, [0, 30, 60]],
  [900, [0, 500, 1000]],
])('chooses round ticks for a maximum of %d', (value, expectedTicks) => {
  expect(calculateTicks([{ bar: { value } }])).toEqual(expectedTicks);
});

it.each([{ lineValue: 75 }, { backgroundBar: { value: 75 } }])(
  'extends the axis to %j',
  (point) => {
    expect(calculateTicks([{ bar: { value: 5 }, ...point }])).toEqual([0, 40, 80]);
  },
);

it('keeps every valid concentration inside the plot', () => {
  fc.assert(
    fc.property(fc.double({ min: 0, max: 5000, noNaN: true }), (value) => {
      const barMaxValue = calculateTicks([{ bar: { value } }]).at(-1);
      const { y, height } = getBarRectangle({ ...geometry, barMaxValue }, 0, value);
      expect(y).toBeGreaterThanOrEqual(0);
      expect(y + height).toBeLessThanOrEqual(geometry.height);
    }),
    { seed: 1 },
  );
});

it('gives a value of 0 a visible bar', () => {
  expect(getBarRectangle(geometry, 0, 0).height).toBeGreaterThan(0);
});

it('splits the line at a missing value, but not at 0', () => {
  const points = [{ lineValue: 1 }, { lineValue: 0 }, {}, { lineValue: 3 }];
  expect(listLineSegments(geometry, points).map((vertices) => vertices.length)).toEqual([2, 1]);
});

it.each([
  [-30, 0],
  [59, 0],
  [60, 1],
  [500, 3],
])('maps x = %d to column %d', (x, expectedIndex) => {
  expect(getColumnIndex(geometry, x)).toBe(expectedIndex);
});
