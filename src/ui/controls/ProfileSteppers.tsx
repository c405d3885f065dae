import {
  AGE_RANGE,
  DEEP_SLEEP_GOAL_RANGE,
  DEEP_SLEEP_GOAL_STEP_MIN,
} from '../../domain/settings/settings';
import { Stepper } from './Stepper';

interface ProfileStepperProps {
  value: number;
  onChange: (value: number) => void;
}

export function AgeStepper({
  label = 'Age',
  value,
  onChange,
}: ProfileStepperProps & { label?: string }) {
  return <Stepper label={label} value={value} range={AGE_RANGE} onChange={onChange} />;
}

export function DeepSleepGoalStepper({ value, onChange }: ProfileStepperProps) {
  return (
    <Stepper
      label="Deep sleep goal"
      unit="min"
      value={value}
      range={DEEP_SLEEP_GOAL_RANGE}
      step={DEEP_SLEEP_GOAL_STEP_MIN}
      onChange={onChange}
    />
  );
}
