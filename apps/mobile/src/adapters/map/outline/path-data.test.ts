import { getPathData, OUTLINES } from './path-data';
import { projectCoordinate } from './projection';

it('rounds each corner of a ring', () => {
  const triangle = [
    [0, 0],
    [1, 0],
    [1, -1],
    [0, 0],
  ];
  const pathData = getPathData({ coordinates: [[triangle]] });
  expect(pathData.match(/Q/g)).toHaveLength(3);
  expect(pathData).toContain('L97.00 0.00Q100.00 0.00 100.00 3.00');
});

it('keeps a vertex of three countries sharp', () => {
  const rings = OUTLINES.neighbors.coordinates.flat();
  const countRingsAt = (position) =>
    rings.filter((ring) => ring.some((other) => String(other) === String(position))).length;
  const [lon, lat] = rings.flat().find((position) => countRingsAt(position) === 3);
  const { x, y } = projectCoordinate({ lat, lon });
  const vertexText = `${x.toFixed(2)} ${y.toFixed(2)}`;
  expect(getPathData(OUTLINES.neighbors)).toContain(vertexText);
  expect(getPathData(OUTLINES.neighbors)).not.toContain(`Q${vertexText}`);
});
