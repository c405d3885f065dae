import { BREATHING_DURATIONS_MIN } from '../../domain/breathing/breathingSchedule';
import { BREATHING_PATTERNS } from '../../domain/breathing/breathingSession';
import { Button } from '../../ui/controls/Button';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Card } from '../../ui/layout/Card';
import { Column } from '../../ui/layout/Column';
import { useIsCompactHeight } from '../../ui/layout/useIsCompactHeight';
import { AppText } from '../../ui/text/AppText';
import { Paragraph } from '../../ui/text/Paragraph';
import { BreathingCircle } from './BreathingCircle';
import { PATTERN_TEXTS } from './patternTexts';
import { RecentSessions } from './RecentSessions';
import type { BreathingPlan } from './useBreathingSession';

const PATTERN_OPTIONS = BREATHING_PATTERNS.map(pattern => ({
  value: pattern,
  label: PATTERN_TEXTS[pattern].shortName,
}));
const DURATION_OPTIONS = BREATHING_DURATIONS_MIN.map(durationMin => ({
  value: durationMin,
  label: `${durationMin} min`,
}));

interface BreathingSetupProps {
  plan: BreathingPlan;
  onChange: (plan: BreathingPlan) => void;
  onStart: () => void;
}

export function BreathingSetup({ plan, onChange, onStart }: BreathingSetupProps) {
  const { name, description } = PATTERN_TEXTS[plan.pattern];
  const circleSize = useIsCompactHeight() ? 200 : 260;
  return (
    <>
      <Column
        gap={6}
        style={{ flexGrow: 1, justifyContent: 'center', paddingHorizontal: 24, paddingBottom: 6 }}
      >
        <BreathingCircle size={circleSize} />
        <AppText variant="value" align="center">
          {name}
        </AppText>
        <Paragraph align="center">{description}</Paragraph>
      </Column>
      <Card>
        <SegmentedControl
          label="Pattern"
          options={PATTERN_OPTIONS}
          value={plan.pattern}
          onChange={pattern => onChange({ ...plan, pattern })}
        />
        <SegmentedControl
          label="Duration"
          options={DURATION_OPTIONS}
          value={plan.durationMin}
          onChange={durationMin => onChange({ ...plan, durationMin })}
        />
      </Card>
      <Button label="Start" onPress={onStart} />
      <RecentSessions />
    </>
  );
}
