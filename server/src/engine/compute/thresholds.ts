import type { CoachMetric } from '../../../../contracts/coach';
import { QUICK_LOG_AMOUNT } from '../../../../src/domain/intake/intakeLog';
import { convertToStoredAmount } from '../../../../src/domain/intake/intakeUnits';
import { METRICS } from '../metrics';
import type { Amount, Operator, Threshold, Unit } from '../parse/extractThreshold';
import { getDisplayValue, isComplete, type Reading, type Week } from './week';

/** A threshold in the contract's unit. `upperLimit` differs from `limit` only for `between`. */
export interface Condition {
  operator: Operator;
  limit: number;
  upperLimit: number;
}

const ML_PER_US_GALLON = 3785;
const { water: GLASS_ML, caffeine: CUP_MG } = QUICK_LOG_AMOUNT;

/** For each unit of a metric, the units that a question may use and their size. */
const UNIT_FACTORS: Record<string, Partial<Record<Unit, number>>> = {
  duration: { minutes: 1, hours: 60 },
  min: { minutes: 1, hours: 60 },
  h: { hours: 1 },
  ml: { ml: 1, liters: 1000, gallon: ML_PER_US_GALLON, glasses: GLASS_ML, cups: GLASS_ML },
  mg: { mg: 1, cups: CUP_MG, coffees: CUP_MG },
  ms: { ms: 1 },
  bpm: { bpm: 1 },
  dB: { db: 1 },
  kcal: { kcal: 1 },
};

/** "Sleep over 7" means hours, and "water over 2" means liters. */
function inferUnit(week: Week, metric: CoachMetric, value: number): Unit | undefined {
  if (METRICS[metric].unit === 'duration' && value <= 24) {
    return 'hours';
  }
  if (metric === 'waterMl') {
    return value <= 6 ? 'liters' : week.units;
  }
  return undefined;
}

/** Returns the size of `unit` in the contract's unit, or undefined if it does not measure `metric`. */
export function findUnitFactor(metric: CoachMetric, unit: Unit): number | undefined {
  return UNIT_FACTORS[METRICS[metric].unit]?.[unit];
}

/** Returns undefined if the amount's unit does not measure `metric`. */
function convertAmount(
  week: Week,
  metric: CoachMetric,
  { value, unit: statedUnit }: Amount,
): number | undefined {
  const unit = statedUnit ?? inferUnit(week, metric, value);
  if (metric === 'waterMl' && unit === 'oz') {
    return convertToStoredAmount(value, unit);
  }
  const factor = unit ? findUnitFactor(metric, unit) : 1;
  return factor === undefined ? undefined : value * factor;
}

export function resolveThreshold(
  week: Week,
  metric: CoachMetric,
  { operator, amounts }: Threshold,
): Condition | undefined {
  const limits = amounts.map(amount => convertAmount(week, metric, amount));
  return limits.length > 0 && limits.every(limit => limit !== undefined)
    ? { operator, limit: Math.min(...limits), upperLimit: Math.max(...limits) }
    : undefined;
}

/**
 * Tests displayed numbers. An incomplete reading is a lower bound, so it is `undecided` unless it has
 * already passed the limit.
 */
export function partitionReadings(
  week: Week,
  metric: CoachMetric,
  readings: readonly Reading[],
  condition: Condition,
) {
  const limit = getDisplayValue(week, metric, condition.limit);
  const upperLimit = getDisplayValue(week, metric, condition.upperLimit);
  const partition: Record<'matching' | 'failing' | 'undecided', Reading[]> = {
    matching: [],
    failing: [],
    undecided: [],
  };
  for (const reading of readings) {
    const value = getDisplayValue(week, metric, reading.value);
    const isMatch = {
      above: value > limit,
      atLeast: value >= limit,
      below: value < limit,
      atMost: value <= limit,
      exactly: value === limit,
      between: value >= limit && value <= upperLimit,
    }[condition.operator];
    if (
      isComplete(reading) ||
      value > upperLimit ||
      (isMatch && condition.operator === 'atLeast')
    ) {
      partition[isMatch ? 'matching' : 'failing'].push(reading);
    } else {
      partition.undecided.push(reading);
    }
  }
  return partition;
}

export function meetsCondition(
  week: Week,
  metric: CoachMetric,
  value: number,
  condition: Condition,
): boolean {
  const reading: Reading = { offset: 0, value, status: 'complete' };
  return partitionReadings(week, metric, [reading], condition).matching.length > 0;
}
