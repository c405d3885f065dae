import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Mascot } from '../mascot/Mascot';
import { getMascotAppearance, type MascotAppearance } from '../mascot/mascotAppearance';
import { AppText } from '../text/AppText';
import { Paragraph } from '../text/Paragraph';
import { Column } from './Column';

interface MascotMessageProps {
  title: string;
  message: string;
  /** Asleep by default. */
  appearance?: MascotAppearance;
  children?: ReactNode;
}

/** The content of an empty or error state. */
export function MascotMessage({
  title,
  message,
  appearance = getMascotAppearance(null),
  children,
}: MascotMessageProps) {
  return (
    <Column align="center" gap={12} style={styles.container}>
      <Mascot appearance={appearance} size={112} />
      <Column accessible gap={4}>
        <AppText variant="heading" align="center">
          {title}
        </AppText>
        <Paragraph align="center">{message}</Paragraph>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: 20, paddingHorizontal: 12 },
});
