import type { CoachMetric } from '../../../../contracts/coach';
import { getGrade, type Grade } from '../../../../src/domain/stress/grade';
import { needsRecovery } from '../compute/readiness';
import { findRecentRun, MIN_DECISIVE_CHANGE_COUNT } from '../compute/recentRun';
import { computeAverage, rankReadings } from '../compute/statistics';
import { listReadings, type Week } from '../compute/week';
import { METRICS } from '../metrics';
import type { Question } from '../parse/parseMessage';
import { isSingleDay, isWholeWeek, type Period, PREVIOUS_WEEK, THIS_WEEK, TODAY } from '../period';
import { type Answer, capitalizeText, formatBullets, joinSentences } from './answer';
import { formatPeriod, formatReadingDays } from './formatPeriods';
import { formatReading, formatValue } from './formatValues';
import { missesGuideline, selectTip } from './selectTip';
import {
  describeCurrentScore,
  describeMissingData,
  describePeriod,
  describeWeeklyChange,
  formatEndpoints,
} from './sentences';

const MIN_VERDICT_DAY_COUNT = 4;
const MIN_WEEKLY_RISE_POINTS = 5;

const WEEK_VERDICTS: Record<Grade, string> = {
  Great: 'A very calm week',
  Good: 'A good week',
  Fair: 'A typical week',
  Poor: 'A demanding week',
};

/** In order of their effect on recovery. */
const HABIT_METRICS: readonly CoachMetric[] = [
  'sleepMin',
  'caffeineMg',
  'steps',
  'daylightMin',
  'waterMl',
];

/** Returns the first habit whose average is on the wrong side of its guideline. */
export function findWeakestHabit(week: Week, period: Period): CoachMetric | undefined {
  return HABIT_METRICS.find(metric => missesGuideline(week, metric, period));
}

function describeMetric(week: Week, metric: CoachMetric, period: Period): string | undefined {
  const name = capitalizeText(METRICS[metric].name);
  if (isSingleDay(period)) {
    const [reading] = listReadings(week, metric, period);
    return reading && `${name}: **${formatReading(week, metric, reading)}**`;
  }
  const average = computeAverage(week, metric, period);
  if (average === undefined) {
    return undefined;
  }
  const previous = isWholeWeek(period) ? computeAverage(week, metric, PREVIOUS_WEEK) : undefined;
  const change = previous === undefined ? '' : ` (was ${formatValue(week, metric, previous)})`;
  return `${name}: **${formatValue(week, metric, average)}**${change}`;
}

function describeScoreExtremes(week: Week, period: Period): string {
  const ranks = rankReadings(week, 'stress', period, -1).map(
    readings =>
      `${formatReadingDays(week, 'stress', readings)} (${formatValue(week, 'stress', readings[0]?.value ?? 0)})`,
  );
  const [calmest, ...others] = ranks;
  const mostStressed = others.at(-1);
  return calmest && mostStressed
    ? `You were calmest ${calmest} and most stressed ${mostStressed}.`
    : '';
}

function describeWeekVerdict(week: Week): string {
  const average = computeAverage(week, 'stress');
  if (average === undefined || listReadings(week, 'stress').length < MIN_VERDICT_DAY_COUNT) {
    return '';
  }
  const grade = getGrade(average);
  const run = findRecentRun(listReadings(week, 'stress'));
  if (run?.sign === 1 && (run.changeCount >= MIN_DECISIVE_CHANGE_COUNT || needsRecovery(week))) {
    return `**Your stress has been building**, ${formatEndpoints(week, 'stress', run.first, run.last)}.`;
  }
  const previousAverage = computeAverage(week, 'stress', PREVIOUS_WEEK) ?? average;
  if (grade !== 'Poor' && average - previousAverage >= MIN_WEEKLY_RISE_POINTS) {
    return '**A more stressful week than the one before.**';
  }
  const ending =
    grade !== 'Poor' && needsRecovery(week) ? ', though today is one to take easy' : '';
  return `**${WEEK_VERDICTS[grade]}${ending}.**`;
}

function describeOverview(week: Week, period: Period): string[] {
  const sleepMetric =
    computeAverage(week, 'sleepMin', period) === undefined ? 'inBedMin' : 'sleepMin';
  const metrics: CoachMetric[] = ['hrvMs', 'restingHr', sleepMetric, 'deepMin', 'steps'];
  const lines = metrics.flatMap(metric => describeMetric(week, metric, period) ?? []);
  return [
    joinSentences(
      isWholeWeek(period) && describeWeekVerdict(week),
      describePeriod(week, 'stress', period) ?? describeMissingData(week, 'stress', period),
      isWholeWeek(period) && describeWeeklyChange(week, 'stress'),
    ),
    lines.length > 0 && !isSingleDay(period)
      ? `Daily averages ${formatPeriod(week, 'stress', period)}:`
      : '',
    formatBullets(lines),
    describeScoreExtremes(week, period),
  ];
}

/** Without a period, as in "How am I doing?", today's score leads the week's summary. */
export function writeSummary({ periods }: Question, week: Week): Answer {
  const [period = THIS_WEEK] = periods;
  return {
    paragraphs:
      periods.length > 0
        ? periods.flatMap(askedPeriod => describeOverview(week, askedPeriod))
        : [describeCurrentScore(week), ...describeOverview(week, period)],
    tip:
      selectTip(week, 'sleepMin', period) ??
      selectTip(week, 'stress', isWholeWeek(period) ? TODAY : period) ??
      selectTip(week, 'steps', period),
  };
}
