import { formatCount } from '../format/formatNumber';
import { isCalibrating } from './baseline';
import type { DailyScore } from './dailyScore';
import { NEUTRAL_STRESS } from './stressSample';

/** One text in three parts, so that a screen can emphasize the comparison. */
export interface Debrief {
  prefix: string;
  comparison: string;
  suffix: string;
}

interface DebriefInput {
  score: Pick<DailyScore, 'stress' | 'hrvMs' | 'baselineHrv' | 'baselineDateCount'>;
  baselineStress: number | null;
  /** Null without stages, and for a partial night. */
  deepMin: number | null;
  deepSleepGoalMin: number;
}

function describeStressChange(pointCount: number): string {
  if (pointCount === 0) {
    return 'level with';
  }
  return `${formatCount(Math.abs(pointCount), 'point')} ${pointCount > 0 ? 'above' : 'below'}`;
}

function describeHrv(score: DebriefInput['score']): string {
  const changePercent = Math.round((score.hrvMs / score.baselineHrv - 1) * 100);
  const amount = `${Math.abs(changePercent)}%`;
  if (changePercent === 0) {
    return 'HRV is steady';
  }
  if (isCalibrating(score)) {
    return `HRV is ${amount} ${changePercent > 0 ? 'above' : 'below'} a typical adult’s`;
  }
  return `HRV is ${changePercent > 0 ? 'up' : 'down'} ${amount}`;
}

function describeDeepSleep(deepMin: number, goalMin: number): string {
  if (deepMin > goalMin) {
    return `you beat your deep sleep goal by ${formatCount(deepMin - goalMin, 'minute')}`;
  }
  return deepMin === goalMin
    ? 'you met your deep sleep goal'
    : `deep sleep reached ${deepMin} of your ${goalMin} minutes`;
}

export function buildDebrief({
  score,
  baselineStress,
  deepMin,
  deepSleepGoalMin,
}: DebriefInput): Debrief {
  const reference = baselineStress === null ? 'a typical day' : 'your usual';
  const sleepClause =
    deepMin === null ? '' : ` and ${describeDeepSleep(deepMin, deepSleepGoalMin)}`;
  return {
    prefix: 'Stress is ',
    comparison: describeStressChange(score.stress - Math.round(baselineStress ?? NEUTRAL_STRESS)),
    suffix: ` ${reference}. ${describeHrv(score)}${sleepClause}.`,
  };
}
