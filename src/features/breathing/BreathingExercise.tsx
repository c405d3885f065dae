import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { BREATHING_PHASES } from '../../domain/breathing/breathingSchedule';
import { MS_PER_SECOND } from '../../domain/dates/time';
import { formatTimer } from '../../domain/format/formatNumber';
import { IconButton } from '../../ui/controls/IconButton';
import { Column } from '../../ui/layout/Column';
import { Row } from '../../ui/layout/Row';
import { useIsCompactHeight } from '../../ui/layout/useIsCompactHeight';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { BREATHING_THEME } from '../../ui/theme/themes';
import { BreathingCircle } from './BreathingCircle';
import { PHASE_TEXTS } from './patternTexts';
import { type BreathingPlan, useBreathingSession } from './useBreathingSession';
import { usePhaseGuidance } from './usePhaseGuidance';

function PhaseProgress({ progress }: { progress: SharedValue<number> }) {
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  return <Animated.View style={[styles.phaseFill, scaleStyle]} />;
}

export function BreathingExercise({
  plan,
  onFinish,
}: {
  plan: BreathingPlan;
  onFinish: () => void;
}) {
  const { position, remainingSec, isPaused, setPaused } = useBreathingSession(plan, onFinish);
  const { fullness, progress } = usePhaseGuidance(position, isPaused);
  const circleSize = useIsCompactHeight() ? 280 : 350;
  const phases = BREATHING_PHASES[plan.pattern];
  const phaseIndex = phases.indexOf(position.phase);
  return (
    <Column gap={16} style={styles.exercise}>
      <BreathingCircle size={circleSize} fullness={fullness} />
      <Column accessible align="center">
        <AppText variant="display">
          {isPaused ? 'Paused' : PHASE_TEXTS[position.phase.kind].instruction}
        </AppText>
        <AppText variant="heading" color="secondary" isTabular>
          {position.phaseRemainingMs / MS_PER_SECOND}
        </AppText>
      </Column>
      <Row aria-hidden style={styles.phases}>
        {phases.map(({ kind, durationSec }, index) => (
          <Column key={kind} gap={6} style={{ flex: durationSec }}>
            <View style={styles.phaseTrack}>
              {index < phaseIndex && <View style={styles.phaseFill} />}
              {index === phaseIndex && <PhaseProgress progress={progress} />}
            </View>
            <Caption align="center" color={index === phaseIndex ? 'primary' : 'secondary'}>
              {PHASE_TEXTS[kind].shortName}
            </Caption>
          </Column>
        ))}
      </Row>
      <Column align="center" gap={8}>
        <IconButton
          label={isPaused ? 'Resume' : 'Pause'}
          icon={isPaused ? Play : Pause}
          variant={isPaused ? 'accent' : 'control'}
          size={60}
          onPress={() => setPaused(!isPaused)}
        />
        <Caption isTabular>{formatTimer(remainingSec)} left</Caption>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  exercise: { flexGrow: 1, justifyContent: 'space-evenly' },
  phases: { paddingHorizontal: 26 },
  phaseTrack: {
    height: 5,
    borderRadius: 3,
    overflow: 'hidden',
    backgroundColor: BREATHING_THEME.separator,
  },
  phaseFill: { flex: 1, transformOrigin: 'left', backgroundColor: BREATHING_THEME.accent },
});
