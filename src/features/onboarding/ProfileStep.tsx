import { useSettings, useSettingsUpdate } from '../../hooks/useSettings';
import { Button } from '../../ui/controls/Button';
import { AgeStepper, DeepSleepGoalStepper } from '../../ui/controls/ProfileSteppers';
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
        <AgeStepper value={settings.age} onChange={age => updateSettings({ age })} />
      </Card>
      <Card>
        <DeepSleepGoalStepper
          value={settings.deepSleepGoalMin}
          onChange={deepSleepGoalMin => updateSettings({ deepSleepGoalMin })}
        />
      </Card>
    </StepLayout>
  );
}
