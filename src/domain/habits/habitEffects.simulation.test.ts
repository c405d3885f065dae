import { mean, range, shuffler } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';

import { createDay } from '../../../test/helpers/domainRows';
import { parseTime, TODAY } from '../../../test/helpers/samples';
import { getRangeEndingOn, listDates } from '../dates/localDate';
import { clampToRange } from '../math/numbers';
import { computeHabitEffects, hasEnoughDays } from './habitEffects';

const SEED = 1;
const EMPTY_DAYS = listDates(getRangeEndingOn(TODAY, 91)).map(date => createDay(date));
const LATE_DOSES = EMPTY_DAYS.map(({ date }) => ({ atMs: parseTime(`${date} 15:00`), value: 80 }));
const TAG_DAY_COUNTS = { alcohol: 25, lateMeal: 20, illness: 6, travel: 8, stressfulDay: 18 };

function simulateTaggedDays(random) {
  const taggedDays = EMPTY_DAYS.slice(0, 90).map(({ date }) => ({ date, tags: [] }));
  for (const [tag, dayCount] of Object.entries(TAG_DAY_COUNTS)) {
    for (const day of shuffler(random)([...taggedDays]).slice(0, dayCount)) {
      day.tags.push(tag);
    }
  }
  return taggedDays;
}

/** All ten habits occur at random. Only alcohol changes the next score, by `effectPoints`. */
function simulateUser(random, effectPoints) {
  const drawScore = randomNormal.source(random)(50, 13);
  const drawBedtime = randomNormal.source(random)(-60, 45);
  const taggedDays = simulateTaggedDays(random);
  const days = EMPTY_DAYS.map((day, index) => ({
    ...day,
    caffeineMg: 80,
    caffeineDoses: random() < 0.3 ? [LATE_DOSES[index]] : [],
    daylightMin: random() < 0.5 ? 60 : 10,
    exerciseMin: random() < 0.4 ? 45 : 5,
    mindfulMin: random() < 0.3 ? 10 : 1,
    bedtimeMinute: Math.round(drawBedtime()),
  }));
  const scores = days.map(({ date }, index) => {
    const addedPoints = taggedDays[index - 1]?.tags.includes('alcohol') ? effectPoints : 0;
    return {
      date,
      stress: Math.round(clampToRange(drawScore() + addedPoints, { min: 0, max: 100 })),
    };
  });
  return { days, scores, taggedDays };
}

/** Returns the fraction of `userCount` users with an effect that satisfies `isFinding`. */
function measureFindingRate(userCount, effectPoints, isFinding) {
  const random = randomLcg(SEED);
  return mean(range(userCount), () =>
    Number(computeHabitEffects(simulateUser(random, effectPoints)).some(isFinding)),
  );
}

describe('habit effects for simulated users', () => {
  it('tests all ten habits', () => {
    expect(
      computeHabitEffects(simulateUser(randomLcg(SEED), 0)).filter(hasEnoughDays),
    ).toHaveLength(10);
  });

  it('gives at most 6% of users a false finding', () => {
    expect(
      measureFindingRate(2000, 0, effect => effect.stressDifference !== null),
    ).toBeLessThanOrEqual(0.06);
  });

  it('finds a 15-point effect on 25 of 90 days for at least 90% of users', () => {
    expect(
      measureFindingRate(
        500,
        15,
        effect => effect.habit === 'alcohol' && effect.stressDifference > 0,
      ),
    ).toBeGreaterThanOrEqual(0.9);
  });
});
