export function createFakeLocationProvider() {
  return {};
}
