import { findTappedId } from './hit-test';
import { OUTLINES } from './path-data';
import { projectCoordinate } from './projection';

const camera = { offsetX: 0, offsetY: 0, scale: 1 };
const markers = [
  { id: 'sisak', lat: 45.47, lon: 16.4 },
  { id: 'kutina', lat: 45.47, lon: 16.78 },
];
const regions = [{ id: 'croatia', polygon: OUTLINES.croatia }];

it.each([
  ['a marker from 21 points away', 45.47, 16.19, 'sisak'],
  ['the nearer of two markers', 45.47, 16.6, 'kutina'],
  ['the region from 23 points away from a marker', 45.47, 16.17, 'croatia'],
  ['the region on the island of Brač', 43.32, 16.65, 'croatia'],
  ['nothing at sea', 43, 15, undefined],
  ['nothing abroad', 44.5, 17.5, undefined],
])('selects %s', (_description, lat, lon, expectedId) => {
  const point = projectCoordinate({ lat, lon });
  expect(findTappedId(point, camera, { markers, regions })).toBe(expectedId);
});
