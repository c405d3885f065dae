import { getGrade, GRADES } from '../../../../src/domain/stress/grade';
import { listReadings } from '../compute/week';
import { createMetricWriter } from './createMetricWriter';
import { formatList, formatPeriod } from './formatPeriods';
import { formatCount } from './formatValues';
import { formatReadingList } from './sentences';

/** Answers "How many Good or Great days did I have?" */
export const writeGradeCount = createMetricWriter(({ question, week, metric, period }) => {
  const readings = listReadings(week, metric, period);
  if (readings.length === 0) {
    return undefined;
  }
  const matching = readings.filter(({ value }) => question.grades.includes(getGrade(value)));
  const gradeCounts = GRADES.map(
    grade => `${readings.filter(({ value }) => getGrade(value) === grade).length} ${grade}`,
  );
  return [
    `Your morning score was ${question.grades.join(' or ')} on **${matching.length} of ${formatCount(readings.length, 'day')}** ${formatPeriod(week, metric, period)}.`,
    formatReadingList(week, metric, matching),
    `In all, you had ${formatList(gradeCounts)}.`,
  ];
});
