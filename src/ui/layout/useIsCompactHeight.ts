import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MAX_COMPACT_HEIGHT = 740;

/** True on iPhones with a Home button. */
export function useIsCompactHeight(): boolean {
  return useSafeAreaFrame().height <= MAX_COMPACT_HEIGHT;
}
