import type { ComponentProps } from 'react';

import { AppText } from './AppText';

/** Explanatory secondary text. */
export function Paragraph(textProps: ComponentProps<typeof AppText>) {
  return <AppText variant="callout" color="secondary" {...textProps} />;
}
