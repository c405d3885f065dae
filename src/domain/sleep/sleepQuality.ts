import { sum } from 'd3-array';

import { MS_PER_MINUTE } from '../dates/time';
import { clampToRange } from '../math/numbers';
import { computeClockOffset } from './bedtime';
import { getSleepTotals, isPartialSleep, type SleepNight, type SleepSession } from './sleepNight';
import { computeUsualSleepValue, type SleepDay } from './usualSleep';

export const SHORT_SLEEP_MIN = 6 * 60;

/** Each part is linear from no points at `worstMin` to `maxPoints` at `bestMin`. */
const PART_CURVES = {
  duration: { maxPoints: 50, worstMin: 180, bestMin: 450 },
  consistency: { maxPoints: 30, worstMin: 150, bestMin: 15 },
  interruptions: { maxPoints: 20, worstMin: 90, bestMin: 10 },
};

const QUALITY_LABELS = [
  { minScore: 85, label: 'Restful' },
  { minScore: 70, label: 'Solid' },
  { minScore: 50, label: 'Okay' },
];

export interface SleepQualityPart {
  name: keyof typeof PART_CURVES;
  /** Time asleep, the signed offset from the usual bedtime, or time awake. */
  measuredMin: number;
  points: number;
  maxPoints: number;
}

export interface SleepQuality {
  score: number;
  label: string;
  /** The parts that have data. */
  parts: SleepQualityPart[];
}

/** Returns null for one unbroken block without stages: that source does not record waking. */
function getInterruptionMinutes({
  startMs,
  endMs,
  durationMin,
  stageMinutes,
  segments,
}: SleepSession): number | null {
  if (!stageMinutes && segments.length <= 1) {
    return null;
  }
  const gapMin = Math.round((endMs - startMs) / MS_PER_MINUTE) - durationMin;
  const awakeMin = stageMinutes?.awake ?? 0;
  // The two values are rounded separately, so a difference of 1 is not a gap.
  return gapMin > awakeMin + 1 ? gapMin : awakeMin;
}

function scorePart(
  name: SleepQualityPart['name'],
  measuredMin: number | null,
): SleepQualityPart | null {
  if (measuredMin === null) {
    return null;
  }
  const { maxPoints, worstMin, bestMin } = PART_CURVES[name];
  const fraction = clampToRange((Math.abs(measuredMin) - worstMin) / (bestMin - worstMin), {
    min: 0,
    max: 1,
  });
  return { name, measuredMin, points: Math.round(fraction * maxPoints), maxPoints };
}

/** Consistency and interruptions alone give 50 points, so a short night has its own label. */
function getQualityLabel(score: number, durationMin: number): string {
  const label = QUALITY_LABELS.find(({ minScore }) => score >= minScore)?.label;
  if (label === undefined) {
    return 'Rough';
  }
  return durationMin < SHORT_SLEEP_MIN ? 'Short' : label;
}

/** Returns null without a main sleep, and for a partial one. `days` covers the 14 previous nights. */
export function computeSleepQuality(
  night: SleepNight,
  days: readonly SleepDay[],
): SleepQuality | null {
  const { mainSleep } = night;
  if (!mainSleep || isPartialSleep(getSleepTotals(night))) {
    return null;
  }
  const usualBedtimeMinute = computeUsualSleepValue(days, night.date, 'bedtimeMinute');
  const parts = [
    scorePart('duration', mainSleep.durationMin),
    scorePart(
      'consistency',
      usualBedtimeMinute === null
        ? null
        : computeClockOffset(mainSleep.startMinute, usualBedtimeMinute),
    ),
    scorePart('interruptions', getInterruptionMinutes(mainSleep)),
  ].filter(part => part !== null);
  const score = Math.round(
    (100 * sum(parts, part => part.points)) / sum(parts, part => part.maxPoints),
  );
  return { score, label: getQualityLabel(score, mainSleep.durationMin), parts };
}
