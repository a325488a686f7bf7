import type { MultiPolygon } from '@/api/generated';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Rectangle = Point & Size;

export type Geometry = Pick<MultiPolygon, 'coordinates'>;

const MAP_UNITS_PER_DEGREE = 100;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Projects to map units with Web Mercator, so that shapes match the Google map. */
export function projectCoordinate({ lat, lon }: { lat: number; lon: number }): Point {
  const mercatorDegrees = Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
  return { x: lon * MAP_UNITS_PER_DEGREE, y: -mercatorDegrees * MAP_UNITS_PER_DEGREE };
}

export function projectBounds(
  bounds: Record<'west' | 'east' | 'south' | 'north', number>,
): Rectangle {
  const topLeft = projectCoordinate({ lat: bounds.north, lon: bounds.west });
  const bottomRight = projectCoordinate({ lat: bounds.south, lon: bounds.east });
  return { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y };
}

export function projectRings({ coordinates }: Geometry): Point[][] {
  return coordinates
    .flat()
    .map((ring) => ring.map(([lon = 0, lat = 0]) => projectCoordinate({ lat, lon })));
}
