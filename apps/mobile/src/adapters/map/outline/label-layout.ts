import { MARKER_SIZE, type MapMarker } from '../map-view';
import { convertToViewportPoint, type Camera } from './camera';
import { projectCoordinate, type Point, type Rectangle, type Size } from './projection';

const LABEL_HEIGHT = 16;
/** An estimate for the caption text style, which avoids measuring text. */
const CHARACTER_WIDTH = 6.4;
const LABEL_PADDING = 5;
const MAX_LABEL_SHIFT = 8;
const MARKER_RADIUS = MARKER_SIZE / 2;
/** Glyphs do not reach the edge of their frame, so the frame may overlap a marker's ring. */
const MAX_MARKER_OVERLAP = 2;
/** A marker this close to an earlier one has its digit covered, and joins that marker's cluster. */
const CLUSTER_DISTANCE = 21;

type Anchor = Point & Pick<MapMarker, 'id' | 'name'>;

/** The first anchor is the marker on top. */
type Cluster = [Anchor, ...Anchor[]];

function clusterAnchors(anchors: readonly Anchor[]): Cluster[] {
  const clusters: Cluster[] = [];
  for (const anchor of anchors) {
    const cluster = clusters.find((members) =>
      members.some(({ x, y }) => Math.hypot(x - anchor.x, y - anchor.y) < CLUSTER_DISTANCE),
    );
    if (cluster) cluster.push(anchor);
    else clusters.push([anchor]);
  }
  return clusters;
}

/** Returns the frames around `cluster` in order of preference. */
function listCandidateFrames(cluster: Cluster): Rectangle[] {
  const [{ x, y, name }] = cluster;
  const width = Math.ceil(name.length * CHARACTER_WIDTH) + 2 * LABEL_PADDING;
  const distance = MARKER_RADIUS + 1;
  const xValues = cluster.map((anchor) => anchor.x);
  const yValues = cluster.map((anchor) => anchor.y);
  const below = { x: x - width / 2, y: Math.max(...yValues) + distance };
  const above = { x: below.x, y: Math.min(...yValues) - distance - LABEL_HEIGHT };
  return [
    below,
    above,
    { x: Math.max(...xValues) + distance, y: y - LABEL_HEIGHT / 2 },
    { x: Math.min(...xValues) - distance - width, y: y - LABEL_HEIGHT / 2 },
    { ...below, x: below.x + MAX_LABEL_SHIFT },
    { ...below, x: below.x - MAX_LABEL_SHIFT },
  ].map((origin) => ({ ...origin, width, height: LABEL_HEIGHT }));
}

function overlapsFrame(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width &&
    second.x < first.x + first.width &&
    first.y < second.y + second.height &&
    second.y < first.y + first.height
  );
}

function overlapsMarker({ x, y, width, height }: Rectangle, center: Point): boolean {
  const distanceX = Math.max(x - center.x, 0, center.x - x - width);
  const distanceY = Math.max(y - center.y, 0, center.y - y - height);
  return Math.hypot(distanceX, distanceY) < MARKER_RADIUS - MAX_MARKER_OVERLAP;
}

function isInsideViewport({ x, y, width, height }: Rectangle, viewport: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= viewport.width && y + height <= viewport.height;
}

/**
 * Returns label frames by marker id, relative to the marker's centre. Earlier markers choose first.
 * A covered marker has no label, because its name would be read with the visible marker's digit.
 */
export function layOutLabels(
  markers: readonly MapMarker[],
  camera: Camera,
  viewport: Size,
): Map<string, Rectangle> {
  const anchors = markers.map((marker) => ({
    ...marker,
    ...convertToViewportPoint(projectCoordinate(marker), camera),
  }));
  const occupiedFrames: Rectangle[] = [];
  const framesById = new Map<string, Rectangle>();

  for (const cluster of clusterAnchors(anchors)) {
    const frame = listCandidateFrames(cluster).find(
      (candidate) =>
        isInsideViewport(candidate, viewport) &&
        !anchors.some((anchor) => overlapsMarker(candidate, anchor)) &&
        !occupiedFrames.some((occupiedFrame) => overlapsFrame(candidate, occupiedFrame)),
    );
    if (!frame) continue;

    const [{ id, x, y }] = cluster;
    occupiedFrames.push(frame);
    framesById.set(id, { ...frame, x: frame.x - x, y: frame.y - y });
  }
  return framesById;
}
