import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import type { BBox, Polygon } from 'geojson';

const MAX_CELL_DISTANCE_KM = 10;
/** More than MAX_CELL_DISTANCE_KM in both directions anywhere in Croatia. */
const SEARCH_MARGIN_DEGREES = 0.15;

export interface ForecastCell {
  polygon: Polygon;
  bounds: BBox;
  value: number;
}

/** Returns the value of the cell that contains the position, or else of the nearest within 10 km. */
export function findCellValue(
  cells: readonly ForecastCell[],
  { lon, lat }: { lon: number; lat: number },
): number | undefined {
  const candidates = cells.filter(
    ({ bounds: [west, south, east, north] }) =>
      Math.max(west - lon, lon - east, south - lat, lat - north) <= SEARCH_MARGIN_DEGREES,
  );
  const containing = candidates.find(({ polygon }) => booleanPointInPolygon([lon, lat], polygon));
  if (containing) return containing.value;

  const [nearest] = candidates
    .map(({ polygon, value }) => ({
      value,
      distanceKm: pointToPolygonDistance([lon, lat], polygon),
    }))
    .filter(({ distanceKm }) => distanceKm <= MAX_CELL_DISTANCE_KM)
    .sort((left, right) => left.distanceKm - right.distanceKm);
  return nearest?.value;
}
