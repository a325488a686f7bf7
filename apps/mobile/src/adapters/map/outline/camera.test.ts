import fc from 'fast-check';

import { MIN_TOUCH_SIZE } from '@/theme/tokens';

import { CROATIA_BOUNDS } from '../map-view';
import {
  convertToMapPoint,
  convertToViewportPoint,
  createInitialCamera,
  getLayerTransform,
  MAX_SCALE,
  panCamera,
  zoomCamera,
} from './camera';
import { projectCoordinate } from './projection';

const BOTTOM_INSET = 24;
const viewport = { width: 390, height: 500 };
const initialCamera = createInitialCamera(viewport, BOTTOM_INSET);
const limits = { viewport, minScale: initialCamera.scale };
const focalPoint = { x: 160, y: 140 };

const getPosition = (camera, lat, lon) =>
  convertToViewportPoint(projectCoordinate({ lat, lon }), camera);

it.each([
  [390, 500],
  [320, 280],
])('shows all of Croatia in a viewport of %d by %d', (width, height) => {
  const camera = createInitialCamera({ width, height }, BOTTOM_INSET);
  const topLeft = getPosition(camera, CROATIA_BOUNDS.north, CROATIA_BOUNDS.west);
  const bottomRight = getPosition(camera, CROATIA_BOUNDS.south, CROATIA_BOUNDS.east);
  expect(Math.min(topLeft.x, topLeft.y)).toBeGreaterThan(0);
  expect(bottomRight.x).toBeLessThan(width);
  expect(bottomRight.y).toBeLessThan(height - BOTTOM_INSET);
});

it('keeps the focal point stationary while zooming', () => {
  const mapPoint = convertToMapPoint(focalPoint, initialCamera);
  const camera = zoomCamera(initialCamera, 3, focalPoint, limits);
  expect(convertToViewportPoint(mapPoint, camera)).toEqual({
    x: expect.closeTo(focalPoint.x),
    y: expect.closeTo(focalPoint.y),
  });
});

it.each([
  [0.1, initialCamera.scale],
  [1000, MAX_SCALE],
])('limits the scale for the zoom factor %d', (factor, expectedScale) => {
  expect(zoomCamera(initialCamera, factor, focalPoint, limits).scale).toBe(expectedScale);
});

it('separates Split and Kaštela by a touch target at the maximum scale', () => {
  const camera = { ...initialCamera, scale: MAX_SCALE };
  const split = getPosition(camera, 43.509, 16.439);
  const kastela = getPosition(camera, 43.55, 16.426);
  expect(Math.hypot(split.x - kastela.x, split.y - kastela.y)).toBeGreaterThan(MIN_TOUCH_SIZE);
});

it('never shows an edge of the clipped outlines', () => {
  const distance = fc.integer({ min: -9000, max: 9000 });
  const factor = fc.double({ min: 0.1, max: 30, noNaN: true });
  const property = fc.property(factor, distance, distance, (zoomFactor, x, y) => {
    const zoomedCamera = zoomCamera(initialCamera, zoomFactor, focalPoint, limits);
    const camera = panCamera(zoomedCamera, { x, y }, limits);
    const topLeft = getPosition(camera, 47.5, 12);
    const bottomRight = getPosition(camera, 41, 21);
    expect(Math.max(topLeft.x, topLeft.y)).toBeLessThan(0);
    expect(bottomRight.x).toBeGreaterThan(viewport.width);
    expect(bottomRight.y).toBeGreaterThan(viewport.height);
  });
  fc.assert(property, { seed: 4 });
});

it('transforms a layer about its centre to match a camera zoomed at the top left corner', () => {
  const camera = zoomCamera(initialCamera, 2, { x: 0, y: 0 }, limits);
  expect(getLayerTransform(initialCamera, camera, viewport)).toEqual([
    { translateX: expect.closeTo(195) },
    { translateY: expect.closeTo(250) },
    { scale: 2 },
  ]);
});
