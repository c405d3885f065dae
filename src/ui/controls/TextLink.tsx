import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet } from 'react-native';

import { AppText } from '../text/AppText';
import { useTheme } from '../theme/useTheme';
import { Touchable } from './Touchable';

/** A quiet button that opens another screen. */
export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  const { tones } = useTheme();
  return (
    <Touchable label={label} onPress={onPress} style={styles.link}>
      <AppText variant="callout" weight="bold" color="accent">
        {label}
      </AppText>
      <ChevronRight color={tones.accent.text} size={17} strokeWidth={2.5} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    marginVertical: -6,
  },
});
