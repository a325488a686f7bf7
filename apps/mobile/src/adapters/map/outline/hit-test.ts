import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import type { MapMarker, MapRegion, MapViewProps } from '../map-view';
import { convertToMapPoint, convertToViewportPoint, type Camera } from './camera';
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

/** Returns the id and viewport position of the marker nearest to `origin` within `maxDistance`. */
export function findNearestMarker(
  markers: readonly MapMarker[],
  camera: Camera,
  origin: Point,
  maxDistance: number,
): (Point & { id: string }) | undefined {
  return markers
    .map((marker) => {
      const { x, y } = convertToViewportPoint(projectCoordinate(marker), camera);
      return { id: marker.id, x, y, distance: Math.hypot(x - origin.x, y - origin.y) };
    })
    .sort((left, right) => left.distance - right.distance)
    .find(({ distance }) => distance <= maxDistance);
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
  const marker = findNearestMarker(markers, camera, viewportPoint, MIN_TOUCH_SIZE / 2);
  const mapPoint = convertToMapPoint(viewportPoint, camera);
  return (marker ?? regions?.find((region) => containsPoint(region, mapPoint)))?.id;
}
