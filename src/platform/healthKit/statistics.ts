import {
  queryStatisticsCollectionForQuantity,
  queryStatisticsCollectionForQuantitySeparateBySource,
} from '@kingstinct/react-native-healthkit';

import { containsTime, type TimedValue, type TimeRange } from '../../domain/dates/time';
import type { HeartRateStatistic, TotalType } from '../../domain/health/samples';
import { QUANTITY_TYPES } from './healthKitTypes';
import { createDateFilter } from './queryOptions';

// A sample that crosses a boundary of `range` also produces an incomplete interval outside it, so
// both queries filter their results by `range`.

export async function getDailyTotals(type: TotalType, range: TimeRange): Promise<TimedValue[]> {
  const { identifier, unit } = QUANTITY_TYPES[type];
  const intervals = await queryStatisticsCollectionForQuantity(
    identifier,
    ['cumulativeSum'],
    new Date(range.startMs),
    { day: 1 },
    { filter: createDateFilter(range), unit },
  );
  return intervals
    .flatMap(({ startDate, sumQuantity }) =>
      startDate && sumQuantity ? [{ atMs: startDate.getTime(), value: sumQuantity.quantity }] : [],
    )
    .filter(total => containsTime(range, total.atMs));
}

export async function getHeartRateStatistics(
  range: TimeRange,
  intervalMin: number,
): Promise<HeartRateStatistic[]> {
  const { identifier, unit } = QUANTITY_TYPES.heartRate;
  const intervals = await queryStatisticsCollectionForQuantitySeparateBySource(
    identifier,
    ['discreteAverage', 'discreteMin', 'discreteMax'],
    new Date(range.startMs),
    { minute: intervalMin },
    { filter: createDateFilter(range), unit },
  );
  return intervals
    .flatMap(({ startDate, averageQuantity, minimumQuantity, maximumQuantity }) => {
      if (!startDate || !averageQuantity || !minimumQuantity || !maximumQuantity) {
        return [];
      }
      return {
        startMs: startDate.getTime(),
        average: averageQuantity.quantity,
        minimum: minimumQuantity.quantity,
        maximum: maximumQuantity.quantity,
      };
    })
    .filter(statistic => containsTime(range, statistic.startMs));
}
