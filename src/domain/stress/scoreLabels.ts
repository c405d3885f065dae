import type { LocalDate } from '../dates/localDate';
import { formatNumber } from '../format/formatNumber';
import { isCalibrating, MIN_BASELINE_DATE_COUNT } from './baseline';
import { type DailyScore, MIN_SCORE_SAMPLE_COUNT } from './dailyScore';

/** Returns the labels that say why `score` is less certain than usual. */
export function getScoreQualifiers(score: DailyScore, today: LocalDate): string[] {
  const qualifiers: string[] = [];
  if (isCalibrating(score)) {
    qualifiers.push(`Calibrating · ${score.baselineDateCount} of ${MIN_BASELINE_DATE_COUNT} days`);
  }
  if (score.isFromLastEvening) {
    qualifiers.push(score.date === today ? 'From last evening' : 'From the evening before');
  } else if (score.date === today && score.sampleIds.length < MIN_SCORE_SAMPLE_COUNT) {
    qualifiers.push('Early estimate');
  }
  return qualifiers;
}

/** "Usually 48", or "Typical 45" for a population default. Null without a baseline. */
export function describeBaseline(
  score: DailyScore,
  field: 'baselineHrv' | 'baselineRestingHr',
): string | null {
  const baseline = score[field];
  return baseline === null
    ? null
    : `${isCalibrating(score) ? 'Typical' : 'Usually'} ${formatNumber(baseline)}`;
}
