import { CROATIA_BOUNDS } from '../map-view';
import { projectBounds, type Point, type Rectangle, type Size } from './projection';

/** Maps map units to viewport points: multiply by `scale`, then add the offset. */
export type Camera = Record<'offsetX' | 'offsetY' | 'scale', number>;

interface CameraLimits {
  viewport: Size;
  minScale: number;
}

/** Puts the closest monitored cities, Split and Kaštela, more than a touch target apart. */
export const MAX_SCALE = 9;

const FIT_PADDING = 14;
const CROATIA_AREA = projectBounds(CROATIA_BOUNDS);
/** Lies just inside the box to which the outlines of the neighbouring countries are clipped. */
const DRAWN_AREA = projectBounds({ west: 12.02, east: 20.98, south: 41.02, north: 47.48 });

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

export function convertToViewportPoint(mapPoint: Point, camera: Camera): Point {
  'worklet';
  return {
    x: mapPoint.x * camera.scale + camera.offsetX,
    y: mapPoint.y * camera.scale + camera.offsetY,
  };
}

export function convertToMapPoint(viewportPoint: Point, camera: Camera): Point {
  'worklet';
  return {
    x: (viewportPoint.x - camera.offsetX) / camera.scale,
    y: (viewportPoint.y - camera.offsetY) / camera.scale,
  };
}

export function getViewportCenter(viewport: Size): Point {
  'worklet';
  return { x: viewport.width / 2, y: viewport.height / 2 };
}

/** Returns the camera that shows `mapPoint` at `viewportPoint`. */
function alignCamera(mapPoint: Point, viewportPoint: Point, scale: number): Camera {
  'worklet';
  return {
    offsetX: viewportPoint.x - mapPoint.x * scale,
    offsetY: viewportPoint.y - mapPoint.y * scale,
    scale,
  };
}

/** Keeps `viewport` inside DRAWN_AREA. */
function clampCamera({ offsetX, offsetY, scale }: Camera, viewport: Size): Camera {
  'worklet';
  const { x, y, width, height } = DRAWN_AREA;
  return {
    offsetX: clampValue(offsetX, viewport.width - (x + width) * scale, -x * scale),
    offsetY: clampValue(offsetY, viewport.height - (y + height) * scale, -y * scale),
    scale,
  };
}

export function panCamera(camera: Camera, delta: Point, { viewport }: CameraLimits): Camera {
  'worklet';
  const { offsetX, offsetY, scale } = camera;
  return clampCamera({ offsetX: offsetX + delta.x, offsetY: offsetY + delta.y, scale }, viewport);
}

/** Multiplies the scale by `factor` and keeps the map point under `focalPoint` stationary. */
export function zoomCamera(
  camera: Camera,
  factor: number,
  focalPoint: Point,
  { viewport, minScale }: CameraLimits,
): Camera {
  'worklet';
  const scale = clampValue(camera.scale * factor, minScale, MAX_SCALE);
  const mapPoint = convertToMapPoint(focalPoint, camera);
  return clampCamera(alignCamera(mapPoint, focalPoint, scale), viewport);
}

/** Returns the view transform that shows a layer drawn for `layerCamera` as `camera` sees it. */
export function getLayerTransform(
  layerCamera: Camera,
  camera: Camera,
  viewport: Size,
): [{ translateX: number }, { translateY: number }, { scale: number }] {
  'worklet';
  const center = getViewportCenter(viewport);
  const movedCenter = convertToViewportPoint(convertToMapPoint(center, layerCamera), camera);
  return [
    { translateX: movedCenter.x - center.x },
    { translateY: movedCenter.y - center.y },
    { scale: camera.scale / layerCamera.scale },
  ];
}

function centerCamera(area: Rectangle, viewport: Size, scale: number): Camera {
  const areaCenter = { x: area.x + area.width / 2, y: area.y + area.height / 2 };
  return alignCamera(areaCenter, getViewportCenter(viewport), scale);
}

/** Returns the scales at which `area` spans the width and the height of `viewport`. */
function getSpanScales(area: Rectangle, viewport: Size, padding = 0): [number, number] {
  return [
    (viewport.width - 2 * padding) / area.width,
    (viewport.height - 2 * padding) / area.height,
  ];
}

/** Fits Croatia above `bottomInset`, unless that would expose an edge of DRAWN_AREA. */
export function createInitialCamera(viewport: Size, bottomInset: number): Camera {
  const uncoveredSize = { ...viewport, height: viewport.height - bottomInset };
  const fitScale = Math.min(...getSpanScales(CROATIA_AREA, uncoveredSize, FIT_PADDING));
  const scale = Math.max(fitScale, ...getSpanScales(DRAWN_AREA, viewport));
  return clampCamera(centerCamera(CROATIA_AREA, uncoveredSize, scale), viewport);
}

/** Fits all of DRAWN_AREA into `viewport`. */
export function createOverviewCamera(viewport: Size): Camera {
  return centerCamera(DRAWN_AREA, viewport, Math.min(...getSpanScales(DRAWN_AREA, viewport)));
}
