import type { CoachMetric } from '../../../contracts/coach';
import type { Direction } from './vocabulary/cues';

interface MetricDefinition {
  /** A singular noun phrase that follows "your". */
  name: string;
  /** `duration` is minutes shown as "7 h 32 min". */
  unit: 'points' | 'steps' | 'duration' | 'min' | 'h' | 'ms' | 'bpm' | 'kcal' | 'dB' | 'ml' | 'mg';
  /**
   * `morning` and `sleep` values describe the night that ended on their date. `total` and `level`
   * values describe its waking hours, and a total grows until the date ends.
   */
  kind: 'morning' | 'sleep' | 'total' | 'level';
  better: 'higher' | 'lower';
}

export const METRICS: Record<CoachMetric, MetricDefinition> = {
  stress: { name: 'morning score', unit: 'points', kind: 'morning', better: 'lower' },
  averageStress: { name: 'average stress', unit: 'points', kind: 'level', better: 'lower' },
  hrvMs: { name: 'morning HRV', unit: 'ms', kind: 'morning', better: 'higher' },
  averageHrvMs: { name: 'all-day HRV', unit: 'ms', kind: 'level', better: 'higher' },
  restingHr: { name: 'resting heart rate', unit: 'bpm', kind: 'morning', better: 'lower' },
  sleepMin: { name: 'sleep', unit: 'duration', kind: 'sleep', better: 'higher' },
  deepMin: { name: 'deep sleep', unit: 'min', kind: 'sleep', better: 'higher' },
  remMin: { name: 'REM sleep', unit: 'min', kind: 'sleep', better: 'higher' },
  coreMin: { name: 'core sleep', unit: 'min', kind: 'sleep', better: 'higher' },
  awakeMin: { name: 'time awake', unit: 'min', kind: 'sleep', better: 'lower' },
  inBedMin: { name: 'time in bed', unit: 'duration', kind: 'sleep', better: 'higher' },
  sleepQuality: { name: 'sleep quality', unit: 'points', kind: 'sleep', better: 'higher' },
  steps: { name: 'step count', unit: 'steps', kind: 'total', better: 'higher' },
  activeKcal: { name: 'active energy', unit: 'kcal', kind: 'total', better: 'higher' },
  exerciseMin: { name: 'exercise time', unit: 'min', kind: 'total', better: 'higher' },
  standH: { name: 'stand time', unit: 'h', kind: 'total', better: 'higher' },
  daylightMin: { name: 'time in daylight', unit: 'min', kind: 'total', better: 'higher' },
  mindfulMin: { name: 'mindful time', unit: 'min', kind: 'total', better: 'higher' },
  noiseDb: { name: 'noise level', unit: 'dB', kind: 'level', better: 'lower' },
  waterMl: { name: 'water intake', unit: 'ml', kind: 'total', better: 'higher' },
  caffeineMg: { name: 'caffeine intake', unit: 'mg', kind: 'total', better: 'lower' },
};

/** For each morning metric, the mean of the whole day's samples, which Insights shows. */
export const ALL_DAY_METRICS: Partial<Record<CoachMetric, CoachMetric>> = {
  stress: 'averageStress',
  hrvMs: 'averageHrvMs',
};

/** The metrics of an answer about a day or a week as a whole. */
export const OVERVIEW_METRICS: readonly CoachMetric[] = [
  'stress',
  'hrvMs',
  'restingHr',
  'sleepMin',
  'steps',
];

export function isOvernight(metric: CoachMetric): boolean {
  return METRICS[metric].kind === 'morning' || METRICS[metric].kind === 'sleep';
}

export function isSummable(metric: CoachMetric): boolean {
  const { kind, unit } = METRICS[metric];
  return (kind === 'total' || kind === 'sleep') && unit !== 'points';
}

/** Returns 1 if `direction` means a larger value of `metric`, and -1 if it means a smaller one. */
export function getDirectionSign(metric: CoachMetric, direction: Direction): number {
  const betterSign = METRICS[metric].better === 'higher' ? 1 : -1;
  return { higher: 1, lower: -1, better: betterSign, worse: -betterSign }[direction];
}
