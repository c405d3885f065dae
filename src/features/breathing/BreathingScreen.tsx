import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getRecentBreathingSessions } from '../../database/breathingQueries';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { IconButton } from '../../ui/controls/IconButton';
import { GradientFill } from '../../ui/layout/GradientFill';
import { Row } from '../../ui/layout/Row';
import { AppText } from '../../ui/text/AppText';
import { BREATHING_THEME } from '../../ui/theme/themes';
import { CARD_GAP, SCREEN_MARGIN, TOUCH_TARGET } from '../../ui/theme/tokens';
import { ThemeOverrideContext } from '../../ui/theme/useTheme';
import { BreathingExercise } from './BreathingExercise';
import { BreathingFinished } from './BreathingFinished';
import { BreathingSetup } from './BreathingSetup';
import { PATTERN_TEXTS } from './patternTexts';
import type { BreathingPlan } from './useBreathingSession';

export function BreathingScreen({ navigation }: ScreenProps<'Breathing'>) {
  const insets = useSafeAreaInsets();
  const [latestSession] = useDatabaseQuery(getRecentBreathingSessions) ?? [];
  const [chosenPlan, setPlan] = useState<BreathingPlan>();
  const plan = chosenPlan ?? { pattern: latestSession?.pattern ?? 'box', durationMin: 1 };
  const [step, setStep] = useState<'setup' | 'exercise' | 'finished'>('setup');

  function startExercise() {
    // Fixes the plan, so that a session from the watch cannot change it during the exercise.
    setPlan(plan);
    setStep('exercise');
  }

  function closeScreen() {
    navigation.goBack();
  }

  return (
    <ThemeOverrideContext value={BREATHING_THEME}>
      <View style={[styles.screen, { paddingTop: insets.top }]}>
        <View style={styles.backdrop}>
          <GradientFill startColor="#143F4A" endColor={BREATHING_THEME.background} />
        </View>
        <Row style={styles.header}>
          <IconButton label="Close" icon={X} variant="control" onPress={closeScreen} />
          <AppText role="heading" weight="bold" align="center" style={styles.title}>
            {step === 'setup' ? 'Breathe' : PATTERN_TEXTS[plan.pattern].name}
          </AppText>
        </Row>
        <ScrollView
          key={step}
          alwaysBounceVertical={false}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, SCREEN_MARGIN) },
          ]}
        >
          {step === 'setup' && (
            <BreathingSetup plan={plan} onChange={setPlan} onStart={startExercise} />
          )}
          {step === 'exercise' && (
            <BreathingExercise plan={plan} onFinish={() => setStep('finished')} />
          )}
          {step === 'finished' && <BreathingFinished plan={plan} onClose={closeScreen} />}
        </ScrollView>
      </View>
    </ThemeOverrideContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: BREATHING_THEME.background },
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, height: '62%' },
  header: { paddingHorizontal: SCREEN_MARGIN, paddingVertical: 6 },
  title: { flex: 1, marginRight: TOUCH_TARGET + 8 },
  content: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_MARGIN },
});
