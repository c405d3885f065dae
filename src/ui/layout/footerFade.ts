import type { ViewStyle } from 'react-native';

import type { Theme } from '../theme/themes';

/** Fades out the content that scrolls under a footer's top edge. */
export function getFooterFadeStyle({ background }: Pick<Theme, 'background'>): ViewStyle {
  return { boxShadow: `0 0 8px 6px ${background}` };
}
