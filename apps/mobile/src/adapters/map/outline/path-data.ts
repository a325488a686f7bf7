import croatia from '../../../../assets/map/croatia.json';
import neighbors from '../../../../assets/map/neighbors.json';
import { projectRings, type Geometry, type Point } from './projection';

export const OUTLINES: Record<'croatia' | 'neighbors', Geometry> = { croatia, neighbors };

/** In map units. The outlines have a vertex every few kilometres and look angular without rounding. */
const CORNER_RADIUS = 3;

type Corner = Record<'previous' | 'vertex' | 'next', Point>;

let junctionKeys: Set<string> | undefined;
const pathDataCache = new WeakMap<Geometry, string>();

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

/** `ring` is closed: its last point repeats its first. */
function listCorners(ring: readonly Point[]): Corner[] {
  const vertices = ring.slice(0, -1);
  return vertices.map((vertex, index) => ({
    previous: vertices.at(index - 1) ?? vertex,
    vertex,
    next: ring[index + 1] ?? vertex,
  }));
}

/** Returns the vertices where three borders meet. Rounding one would open a gap between the areas. */
function findJunctionKeys(): Set<string> {
  const adjacentKeys = new Map<string, Set<string>>();
  const corners = Object.values(OUTLINES).flatMap(projectRings).flatMap(listCorners);
  for (const { previous, vertex, next } of corners) {
    const key = formatPoint(vertex);
    const keys = adjacentKeys.get(key) ?? new Set();
    adjacentKeys.set(key, keys.add(formatPoint(previous)).add(formatPoint(next)));
  }
  return new Set([...adjacentKeys].filter(([, keys]) => keys.size > 2).map(([key]) => key));
}

/** Returns the point on the edge from `vertex` to `adjacent` where the corner's curve ends. */
function getCurveEnd(vertex: Point, adjacent: Point): Point {
  const edge = { x: adjacent.x - vertex.x, y: adjacent.y - vertex.y };
  const fraction = Math.min(0.5, CORNER_RADIUS / Math.hypot(edge.x, edge.y));
  return { x: vertex.x + edge.x * fraction, y: vertex.y + edge.y * fraction };
}

function formatCorner({ previous, vertex, next }: Corner): string {
  junctionKeys ??= findJunctionKeys();
  const vertexText = formatPoint(vertex);
  if (junctionKeys.has(vertexText)) return vertexText;

  const start = formatPoint(getCurveEnd(vertex, previous));
  const end = formatPoint(getCurveEnd(vertex, next));
  return `${start}Q${vertexText} ${end}`;
}

/** Returns the SVG path of `geometry` in map units, with rounded corners. */
export function getPathData(geometry: Geometry): string {
  const pathData =
    pathDataCache.get(geometry) ??
    projectRings(geometry)
      .map((ring) => `M${listCorners(ring).map(formatCorner).join('L')}Z`)
      .join('');
  pathDataCache.set(geometry, pathData);
  return pathData;
}
