import fc from 'fast-check';

import { layOutLabels } from './label-layout';
import { projectCoordinate } from './projection';

const viewport = { width: 300, height: 300 };
const camera = { offsetX: 0, offsetY: 0, scale: 1 };

/** Near the equator one degree is 100 map units on both axes. */
const createMarker = (name, x, y) => ({ id: name, name, lon: x / 100, lat: -y / 100 });

it('centres a label below its marker', () => {
  const frame = layOutLabels([createMarker('Split', 150, 150)], camera, viewport).get('Split');
  expect(frame).toMatchObject({ x: -frame.width / 2, y: 16 });
});

it('moves a label above its marker when another marker is below', () => {
  const markers = [createMarker('Split', 150, 150), createMarker('Solin', 150, 185)];
  expect(layOutLabels(markers, camera, viewport).get('Split').y).toBeLessThan(0);
});

it('moves a label beside its marker at the edge of the viewport', () => {
  const markers = [createMarker('Dubrovnik', 16, 150)];
  expect(layOutLabels(markers, camera, viewport).get('Dubrovnik').x).toBeGreaterThan(0);
});

it('omits the label of a covered marker', () => {
  const markers = [createMarker('Split', 150, 150), createMarker('Solin', 155, 147)];
  expect([...layOutLabels(markers, camera, viewport).keys()]).toEqual(['Split']);
});

it('never overlaps two labels', () => {
  const position = fc.tuple(fc.nat(300), fc.nat(300));
  const property = fc.property(fc.array(position, { minLength: 20 }), (positions) => {
    const markers = positions.map(([x, y], index) => createMarker(`City ${index}`, x, y));
    const framesById = layOutLabels(markers, camera, viewport);
    const frames = markers
      .filter(({ id }) => framesById.has(id))
      .map((marker) => {
        const center = projectCoordinate(marker);
        const frame = framesById.get(marker.id);
        return { ...frame, x: center.x + frame.x, y: center.y + frame.y };
      });
    const precedes = (first, second) =>
      first.x + first.width <= second.x || first.y + first.height <= second.y;
    const overlappingFrames = frames.filter((first) =>
      frames.some(
        (second) => first !== second && !precedes(first, second) && !precedes(second, first),
      ),
    );
    expect(overlappingFrames).toEqual([]);
  });
  fc.assert(property, { seed: 4 });
});
