import { deviation, mean } from 'd3-array';

import { filterByDateRange, getRangeBefore, type LocalDate } from '../dates/localDate';
import { getRangePosition, type NumberRange, type RangePosition } from '../math/numbers';
import { type OvernightVitals, VITAL_KEYS, type VitalKey } from './overnightVitals';

export const VITAL_RANGE_NIGHT_COUNT = 60;
export const MIN_RANGE_NIGHT_COUNT = 7;

const MIN_ALERT_NIGHT_COUNT = 14;
const MIN_ALERT_VITAL_COUNT = 2;
const RANGE_STANDARD_DEVIATIONS = 2;

/** Keeps the range of a constant vital open, so that a negligible change is not an outlier. */
const MIN_RANGE_MARGINS: Record<VitalKey, number> = {
  hrvMs: 2,
  heartRate: 1,
  respiratoryRate: 0.25,
  wristTemperatureC: 0.1,
  oxygenPercent: 0.5,
};

const UNFAVORABLE_POSITIONS: Record<VitalKey, RangePosition> = {
  hrvMs: 'below',
  heartRate: 'above',
  respiratoryRate: 'above',
  wristTemperatureC: 'above',
  oxygenPercent: 'below',
};

export interface VitalAssessment {
  vitalKey: VitalKey;
  value: number;
  previousNightCount: number;
  /** Null with fewer than 7 previous nights. */
  usual: (NumberRange & { mean: number; position: RangePosition }) | null;
}

function assessVital(
  vitalKey: VitalKey,
  value: number,
  previousValues: readonly number[],
): VitalAssessment {
  const assessment = { vitalKey, value, previousNightCount: previousValues.length };
  const meanValue = mean(previousValues);
  const standardDeviation = deviation(previousValues);
  if (
    previousValues.length < MIN_RANGE_NIGHT_COUNT ||
    meanValue === undefined ||
    standardDeviation === undefined
  ) {
    return { ...assessment, usual: null };
  }
  const margin = Math.max(
    RANGE_STANDARD_DEVIATIONS * standardDeviation,
    MIN_RANGE_MARGINS[vitalKey],
  );
  const range = { min: meanValue - margin, max: meanValue + margin };
  return {
    ...assessment,
    usual: { ...range, mean: meanValue, position: getRangePosition(value, range) },
  };
}

/** Compares each vital that was measured on `date` with the 60 nights before it. */
export function assessVitals(
  nights: readonly OvernightVitals[],
  date: LocalDate,
): VitalAssessment[] {
  const night = nights.find(vitals => vitals.date === date);
  const previousNights = filterByDateRange(nights, getRangeBefore(date, VITAL_RANGE_NIGHT_COUNT));
  return VITAL_KEYS.flatMap(vitalKey => {
    const value = night?.[vitalKey] ?? null;
    return value === null
      ? []
      : assessVital(
          vitalKey,
          value,
          previousNights.flatMap(vitals => vitals[vitalKey] ?? []),
        );
  });
}

export function isUnfavorable({ vitalKey, usual }: VitalAssessment): boolean {
  return usual?.position === UNFAVORABLE_POSITIONS[vitalKey];
}

/** Returns the unfavorable vitals if at least two of them have 14 previous nights, else none. */
export function findAlertVitals(assessments: readonly VitalAssessment[]): VitalAssessment[] {
  const alertVitals = assessments.filter(
    assessment =>
      isUnfavorable(assessment) && assessment.previousNightCount >= MIN_ALERT_NIGHT_COUNT,
  );
  return alertVitals.length >= MIN_ALERT_VITAL_COUNT ? alertVitals : [];
}
