import { mean, range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { TODAY } from '../../../test/helpers/samples';
import { getRangeEndingOn, listDates } from '../dates/localDate';
import { assessVitals, findAlertVitals } from './vitalRanges';

const SEED = 1;

/** `illnessSign` is the direction in which illness moves the vital. */
const VITAL_DISTRIBUTIONS = [
  { vitalKey: 'hrvMs', average: 55, standardDeviation: 9, illnessSign: -1 },
  { vitalKey: 'heartRate', average: 56, standardDeviation: 3, illnessSign: 1 },
  { vitalKey: 'respiratoryRate', average: 14.5, standardDeviation: 0.5, illnessSign: 1 },
  { vitalKey: 'wristTemperatureC', average: 35.8, standardDeviation: 0.25, illnessSign: 1 },
  { vitalKey: 'oxygenPercent', average: 96.5, standardDeviation: 0.7, illnessSign: -1 },
];

/** Each vital is independent and normal, and shifted by `illnessShift` standard deviations. */
function simulateNight(drawNormal, date, illnessShift) {
  const entries = VITAL_DISTRIBUTIONS.map(
    ({ vitalKey, average, standardDeviation, illnessSign }) => [
      vitalKey,
      average + standardDeviation * (drawNormal() + illnessSign * illnessShift),
    ],
  );
  return { date, ...Object.fromEntries(entries) };
}

function isCardShown(nights, date) {
  return findAlertVitals(assessVitals(nights, date)).length > 0;
}

describe('the vitals card for simulated users', () => {
  it('appears on at most 2% of healthy nights', () => {
    const drawNormal = randomNormal.source(randomLcg(SEED))();
    const dates = listDates(getRangeEndingOn(TODAY, 90));

    const outcomes = range(200).flatMap(() => {
      const nights = dates.map(date => simulateNight(drawNormal, date, 0));
      return dates.slice(14).map(date => isCardShown(nights, date));
    });

    expect(mean(outcomes, Number)).toBeLessThanOrEqual(0.02);
  });

  it.each([14, 60])(
    'appears by the second night of an illness for at least 9 in 10 users, after %d healthy nights',
    healthyNightCount => {
      const drawNormal = randomNormal.source(randomLcg(SEED))();
      const dates = listDates(getRangeEndingOn(TODAY, healthyNightCount + 2));
      const illnessDates = dates.slice(-2);

      const outcomes = range(3000).map(() => {
        const nights = dates.map(date =>
          simulateNight(drawNormal, date, illnessDates.includes(date) ? 2 : 0),
        );
        return illnessDates.some(date => isCardShown(nights, date));
      });

      expect(mean(outcomes, Number)).toBeGreaterThanOrEqual(0.9);
    },
  );
});
