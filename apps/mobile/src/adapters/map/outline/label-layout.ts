import { MARKER_SIZE, type MapMarker } from '../map-view';
import { convertToViewportPoint, type Camera } from './camera';
import { projectCoordinate, type Point, type Rectangle, type Size } from './projection';

const LABEL_HEIGHT = 16;
/** An estimate for the caption text style, which avoids measuring text. */
const CHARACTER_WIDTH = 6.6;
const LABEL_PADDING = 4;
const MARKER_RADIUS = MARKER_SIZE / 2;

/** Returns frames below, above, right and left of a marker, relative to its centre. */
function listCandidateFrames(name: string): Rectangle[] {
  const width = Math.ceil(name.length * CHARACTER_WIDTH) + 2 * LABEL_PADDING;
  const distance = MARKER_RADIUS + 1;
  return [
    { x: -width / 2, y: distance },
    { x: -width / 2, y: -distance - LABEL_HEIGHT },
    { x: distance, y: -LABEL_HEIGHT / 2 },
    { x: -distance - width, y: -LABEL_HEIGHT / 2 },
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
  return Math.hypot(distanceX, distanceY) < MARKER_RADIUS;
}

function isInsideViewport({ x, y, width, height }: Rectangle, viewport: Size): boolean {
  return x >= 0 && y >= 0 && x + width <= viewport.width && y + height <= viewport.height;
}

/**
 * Returns label frames by marker id, relative to the marker's centre. Earlier markers choose first,
 * and a marker without a free side has no label.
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

  const isFrameFree = (frame: Rectangle): boolean =>
    isInsideViewport(frame, viewport) &&
    !anchors.some((anchor) => overlapsMarker(frame, anchor)) &&
    !occupiedFrames.some((occupiedFrame) => overlapsFrame(frame, occupiedFrame));

  for (const anchor of anchors) {
    for (const candidate of listCandidateFrames(anchor.name)) {
      const frame = { ...candidate, x: anchor.x + candidate.x, y: anchor.y + candidate.y };
      if (!isFrameFree(frame)) continue;
      occupiedFrames.push(frame);
      framesById.set(anchor.id, candidate);
      break;
    }
  }
  return framesById;
}
