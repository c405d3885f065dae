import {
  AGE_RANGE,
  DEEP_SLEEP_GOAL_RANGE,
  DEEP_SLEEP_GOAL_STEP_MIN,
} from '../../domain/settings/settings';
import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { Button } from '../../ui/controls/Button';
import { Stepper } from '../../ui/controls/Stepper';
import { Card } from '../../ui/layout/Card';
import { MascotHeading } from '../../ui/layout/MascotHeading';
import { CHEERFUL_MASCOT } from '../../ui/mascot/mascotAppearance';
import { StepLayout } from './StepLayout';

export function ProfileStep({
  onBack,
  onContinue,
}: {
  onBack: () => void;
  onContinue: () => void;
}) {
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <StepLayout
      stepNumber={2}
      onBack={onBack}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <MascotHeading
        appearance={CHEERFUL_MASCOT}
        title="A little about you"
        message="These two make your results personal. Both stay on this iPhone."
      />
      <Card>
        <Stepper
          label="Age"
          value={settings.age}
          range={AGE_RANGE}
          onChange={age => updateSettings({ age })}
        />
      </Card>
      <Card>
        <Stepper
          label="Deep sleep goal"
          unit="min"
          value={settings.deepSleepGoalMin}
          range={DEEP_SLEEP_GOAL_RANGE}
          step={DEEP_SLEEP_GOAL_STEP_MIN}
          onChange={deepSleepGoalMin => updateSettings({ deepSleepGoalMin })}
        />
      </Card>
    </StepLayout>
  );
}
