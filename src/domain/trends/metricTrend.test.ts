import { createMetricDays } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { computeMetricTrend } from './metricTrend';
import { getPeriodRange } from './periods';

function computeTrend(metric, period, values, today = TODAY) {
  return computeMetricTrend(createMetricDays(today, metric, values), {
    metric,
    period,
    range: getPeriodRange(period, today, 0),
    today,
  });
}

describe('computeMetricTrend', () => {
  const weekSteps = [7000, null, 9000, 8000, 8000, 8000, 100];

  it('plots each date of a week, with a gap for a missing value', () => {
    expect(
      computeTrend('steps', 'week', [5000, ...weekSteps]).points.map(point => point.value),
    ).toEqual(weekSteps);
  });

  it('marks only today’s total as incomplete', () => {
    expect(
      computeTrend('steps', 'week', weekSteps).points.filter(point => !point.isComplete),
    ).toMatchObject([{ value: 100 }]);
  });

  it('compares with the previous week without today’s total', () => {
    expect(computeTrend('steps', 'week', [5000, ...weekSteps]).change).toBe(3000);
  });

  it('has no change when the previous period is empty', () => {
    expect(computeTrend('steps', 'week', weekSteps).change).toBeNull();
  });

  it('plots weekly averages for a year', () => {
    expect(computeTrend('steps', 'year', weekSteps).points.slice(50)).toMatchObject([
      { value: null },
      { value: 8000, range: { firstDate: '2027-01-02', lastDate: '2027-01-08' } },
    ]);
  });

  it('compares the halves of a year', () => {
    expect(
      computeTrend('hrvMs', 'year', [...Array(182).fill(40), ...Array(182).fill(46)]).change,
    ).toBe(6);
  });

  it('takes the usual range from the dates before the last', () => {
    expect(computeTrend('hrvMs', 'week', [40, 40, 40, 40, 40, 40, 40, 90]).usualRange).toEqual({
      min: 40,
      max: 40,
    });
  });

  it.each(['week', 'month', 'year'])('plots the 25-hour date once in a %s', period => {
    const { points } = computeTrend('steps', period, weekSteps, '2026-11-03');

    expect(
      points.filter(
        ({ range }) => range.firstDate <= '2026-11-01' && range.lastDate >= '2026-11-01',
      ),
    ).toHaveLength(1);
  });
});
