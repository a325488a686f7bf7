import { strToU8, zipSync } from 'fflate';
import type { BBox } from 'geojson';

export function renderRectangle([west, south, east, north]: BBox): string {
  const ring = `${west},${south},0 ${east},${south},0 ${east},${north},0 ${west},${north},0 ${west},${south},0`;
  return `<Polygon><outerBoundaryIs><LinearRing><coordinates>${ring}</coordinates></LinearRing></outerBoundaryIs></Polygon>`;
}

export function renderPlacemark(description: string, geometry: string): string {
  return `<Placemark><description><![CDATA[${description}]]></description>${geometry}</Placemark>`;
}

export function buildKmz(placemarks: readonly string[]): Buffer {
  const document = `<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('\n')}</Document></kml>`;
  return Buffer.from(zipSync({ 'doc.kml': strToU8(document) }));
}
