import { StyleSheet } from 'react-native';

import { Mascot } from '../mascot/Mascot';
import { SLEEPING_MASCOT } from '../mascot/mascotAppearance';
import { AppText } from '../text/AppText';
import { Paragraph } from '../text/Paragraph';
import { Column } from './Column';

/** The content of a card that has no data. `message` says what to do next. */
export function EmptyState({ title, message }: { title: string; message: string }) {
  return (
    <Column accessible align="center" gap={6} style={styles.container}>
      <Mascot appearance={SLEEPING_MASCOT} size={104} />
      <AppText variant="heading" align="center">
        {title}
      </AppText>
      <Paragraph align="center">{message}</Paragraph>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: 10, paddingBottom: 18, paddingHorizontal: 12 },
});
