import { createScore } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { buildDebrief } from './debrief';

function buildText({ stress = 50, baselineStress = 50, deepMin = null, ...scoreFields }) {
  const { prefix, comparison, suffix } = buildDebrief({
    score: createScore(TODAY, stress, scoreFields),
    baselineStress,
    deepMin,
    deepSleepGoalMin: 90,
  });
  return prefix + comparison + suffix;
}

describe('buildDebrief', () => {
  it('compares stress, HRV and deep sleep', () => {
    expect(buildText({ stress: 36, hrvMs: 59, deepMin: 62 })).toBe(
      'Stress is 14 points below your usual. HRV is up 18% and deep sleep reached 62 of your 90 minutes.',
    );
  });

  it('omits deep sleep without data', () => {
    expect(buildText({ stress: 51, hrvMs: 45 })).toBe(
      'Stress is 1 point above your usual. HRV is down 10%.',
    );
  });

  it('names no change that rounds to 0', () => {
    expect(buildText({ baselineStress: 50.4, hrvMs: 49.9 })).toBe(
      'Stress is level with your usual. HRV is steady.',
    );
  });

  it('compares with 50 without a baseline stress', () => {
    expect(buildText({ stress: 58, baselineStress: null })).toContain(
      '8 points above a typical day.',
    );
  });

  it('names the population default while calibrating', () => {
    expect(buildText({ hrvMs: 36, baselineHrv: 45, baselineDateCount: 2 })).toContain(
      'HRV is 20% below a typical adult’s.',
    );
  });

  it.each([
    ['deep sleep reached 0 of your 90 minutes.', 0],
    ['you met your deep sleep goal.', 90],
    ['you beat your deep sleep goal by 1 minute.', 91],
  ])('says "%s" for %d minutes', (expectedText, deepMin) => {
    expect(buildText({ deepMin })).toContain(expectedText);
  });
});
