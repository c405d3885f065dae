import { createScore, YESTERDAY } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { describeBaseline, getScoreQualifiers } from './scoreLabels';

describe('getScoreQualifiers', () => {
  it.each([
    [[], {}],
    [['Calibrating · 2 of 3 days'], { baselineDateCount: 2 }],
    [['Early estimate'], { sampleIds: ['first', 'second'] }],
    [[], { sampleIds: ['first'], date: YESTERDAY }],
    [['From last evening'], { sampleIds: ['first'], isFromLastEvening: true }],
    [
      ['Calibrating · 0 of 3 days', 'Early estimate'],
      { sampleIds: ['first'], baselineDateCount: 0 },
    ],
  ])('returns %j for %j', (expectedQualifiers, fields) => {
    expect(getScoreQualifiers(createScore(TODAY, 50, fields), TODAY)).toEqual(expectedQualifiers);
  });
});

describe('describeBaseline', () => {
  it.each([
    ['Usually 58', { baselineRestingHr: 57.6 }],
    ['Typical 62', { baselineRestingHr: 62, baselineDateCount: 1 }],
    [null, { baselineRestingHr: null }],
  ])('returns %s for %j', (expectedText, fields) => {
    expect(describeBaseline(createScore(TODAY, 50, fields), 'baselineRestingHr')).toBe(
      expectedText,
    );
  });
});
