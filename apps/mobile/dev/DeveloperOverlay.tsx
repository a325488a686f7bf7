export function DeveloperOverlay(): null {
  return null;
}
