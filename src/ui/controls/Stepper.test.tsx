import { fireEvent } from '@testing-library/react-native';
import { useState } from 'react';

import { advanceTimers, renderElement } from '../../../test/helpers/rendering';
import { getButton, getSpokenValue } from '../../../test/helpers/screenQueries';
import { decrementValue, incrementValue, longPressButton } from '../../../test/helpers/userActions';
import { Stepper } from './Stepper';

function GoalStepper() {
  const [value, setValue] = useState(90);
  return (
    <Stepper
      label="Goal"
      unit="min"
      value={value}
      range={{ min: 85, max: 120 }}
      step={5}
      onChange={setValue}
    />
  );
}

beforeEach(() => renderElement(<GoalStepper />));

it('steps up with a VoiceOver swipe', async () => {
  await incrementValue('Goal');

  expect(getSpokenValue('Goal')).toBe('95 min');
});

it('stops at its minimum with VoiceOver swipes', async () => {
  await decrementValue('Goal');
  await decrementValue('Goal');

  expect(getSpokenValue('Goal')).toBe('85 min');
});

it('repeats up to its maximum while a button is held', async () => {
  await longPressButton('Increase goal');

  await advanceTimers(2000, 100);

  expect(getSpokenValue('Goal')).toBe('120 min');
});

it('stops repeating when the button is released', async () => {
  await longPressButton('Increase goal');
  await advanceTimers(100, 100);

  await fireEvent(getButton('Increase goal'), 'pressOut');
  await advanceTimers(2000, 100);

  expect(getSpokenValue('Goal')).toBe('95 min');
});
