import { useWindowDimensions } from 'react-native';

/** The width, at font scale 1, that holds the longest allergen name beside three level columns. */
const MIN_REGULAR_WIDTH = 360;

export function useCompactLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
