import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import type { MapRegion, MapViewProps } from '../map-view';
import { convertToMapPoint, type Camera } from './camera';
import { projectCoordinate, projectRings, type Point } from './projection';

/** Applies the even-odd rule to a ray from `point` towards positive x. */
function containsPoint(region: MapRegion, point: Point): boolean {
  const crossings = projectRings(region.polygon).flatMap((ring) =>
    ring.filter((end, index) => {
      const start = ring[index - 1];
      if (!start || start.y > point.y === end.y > point.y) return false;
      return point.x < start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
    }),
  );
  return crossings.length % 2 === 1;
}

/**
 * Returns the id of the nearest marker whose touch target contains `viewportPoint`, or else of the
 * region there. `hitSlop` cannot enlarge markers: it would cover the visible part of a neighbour.
 */
export function findTappedId(
  viewportPoint: Point,
  camera: Camera,
  { markers, regions }: Pick<MapViewProps, 'markers' | 'regions'>,
): string | undefined {
  const point = convertToMapPoint(viewportPoint, camera);
  const [nearestMarker] = markers
    .map((marker) => {
      const { x, y } = projectCoordinate(marker);
      return { id: marker.id, distance: Math.hypot(x - point.x, y - point.y) * camera.scale };
    })
    .filter(({ distance }) => distance <= MIN_TOUCH_SIZE / 2)
    .sort((left, right) => left.distance - right.distance);
  return (nearestMarker ?? regions?.find((region) => containsPoint(region, point)))?.id;
}
