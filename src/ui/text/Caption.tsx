import type { ComponentProps } from 'react';

import { AppText } from './AppText';

/** Small secondary text. */
export function Caption(textProps: ComponentProps<typeof AppText>) {
  return <AppText variant="caption" color="secondary" {...textProps} />;
}
