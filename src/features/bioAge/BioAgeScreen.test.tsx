import { screen } from '@testing-library/react-native';

import { createDailySamples, repeatValue } from '../../../test/helpers/dailySamples';
import { renderScreen } from '../../../test/helpers/renderScreen';
import { createHrvSample } from '../../../test/helpers/samples';
import { listSpokenTexts } from '../../../test/helpers/screenQueries';
import { BioAgeScreen } from './BioAgeScreen';

function renderBioAge(samples) {
  return renderScreen(BioAgeScreen, { samples, settings: { age: 34 } });
}

/** Constant values give a stress of 50. */
function createConstantSamples(hrvMs, restingHr) {
  return [
    ...createDailySamples('hrv', repeatValue(hrvMs, 14)),
    ...createDailySamples('restingHeartRate', repeatValue(restingHr, 14)),
  ];
}

it.each([
  [70, 55, '30.5, 3.5 yrs younger than 34'],
  [30, 70, '39.5, 5.5 yrs older than 34'],
  [52, 59, '34.0, Matches your age of 34'],
])(
  'shows an HRV of %i ms and a resting rate of %i bpm as "%s"',
  async (hrvMs, restingHr, expectedText) => {
    await renderBioAge(createConstantSamples(hrvMs, restingHr));

    expect(listSpokenTexts()).toContain(expectedText);
  },
);

it('lists what each input adds', async () => {
  await renderBioAge(createConstantSamples(70, 55));

  expect(listSpokenTexts()).toEqual(
    expect.arrayContaining([
      'HRV, 70 ms, −3.0 yrs',
      'Resting heart rate, 55 bpm, −1.0 yrs',
      'Morning stress, 50 on average, +0.5 yrs',
    ]),
  );
});

it('has a remainder row when the estimate is clamped', async () => {
  await renderBioAge(createConstantSamples(190, 60));

  expect(listSpokenTexts()).toContain(
    'End of the scale, The estimate stops at ±15 years, +5.5 yrs',
  );
});

it('says that it is calibrating on the first day', async () => {
  await renderBioAge([createHrvSample('03:00', 45)]);

  expect(screen.getByText('Calibrating · a first guess')).toBeOnTheScreen();
});

it('has an empty state without a score', async () => {
  await renderBioAge([]);

  expect(screen.getByText('No Bio Age yet')).toBeOnTheScreen();
});
