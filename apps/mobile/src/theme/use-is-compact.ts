import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** True when a narrow screen or a large font leaves no room for text in several columns. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
