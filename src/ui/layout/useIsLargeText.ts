import { useWindowDimensions } from 'react-native';

const MAX_TWO_COLUMN_FONT_SCALE = 1.3;

/** True when text needs the full width of the screen. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_TWO_COLUMN_FONT_SCALE;
}
