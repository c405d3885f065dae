import { Mascot } from '../mascot/Mascot';
import type { MascotAppearance } from '../mascot/mascotAppearance';
import { AppText } from '../text/AppText';
import { Column } from './Column';
import { useIsCompactHeight } from './useIsCompactHeight';

interface MascotHeadingProps {
  appearance: MascotAppearance;
  title: string;
  message: string;
}

/** The large mascot and the title that open a full-screen step or error. */
export function MascotHeading({ appearance, title, message }: MascotHeadingProps) {
  const isCompact = useIsCompactHeight();
  return (
    <Column
      align="center"
      gap={8}
      style={{
        flexGrow: 1,
        justifyContent: 'center',
        paddingHorizontal: 12,
        paddingVertical: isCompact ? 2 : 16,
      }}
    >
      <Mascot appearance={appearance} size={isCompact ? 124 : 220} isAnimated />
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center">
        {message}
      </AppText>
    </Column>
  );
}
