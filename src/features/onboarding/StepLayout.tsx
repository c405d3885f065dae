import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../ui/controls/IconButton';
import { Row } from '../../ui/layout/Row';
import { Screen } from '../../ui/layout/Screen';
import { TOUCH_TARGET } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

const STEP_NUMBERS = [1, 2, 3];

interface StepLayoutProps {
  stepNumber: number;
  onBack?: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({ stepNumber, onBack, footer, children }: StepLayoutProps) {
  const { accent, tones } = useTheme();
  return (
    <Screen backdropColor={tones.Great.backdrop} footer={footer}>
      <Row justify="space-between">
        <View style={styles.buttonSlot}>
          {onBack && (
            <IconButton label="Back" icon={ChevronLeft} variant="backdrop" onPress={onBack} />
          )}
        </View>
        <Row
          accessible
          role="progressbar"
          aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
          gap={6}
        >
          {STEP_NUMBERS.map(number => (
            <View
              key={number}
              style={[
                styles.step,
                { backgroundColor: number <= stepNumber ? accent : tones.neutral.muted },
              ]}
            />
          ))}
        </Row>
        <View style={styles.buttonSlot} />
      </Row>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttonSlot: { width: TOUCH_TARGET, height: TOUCH_TARGET },
  step: { width: 42, height: 5, borderRadius: 3 },
});
