export function OutlineMapView(): null {
  return null;
}
