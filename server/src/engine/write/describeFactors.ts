import type { CoachMetric } from '../../../../contracts/coach';
import type { Factor } from '../compute/factors';
import type { Week } from '../compute/week';
import { METRICS } from '../metrics';
import { capitalizeText, formatBullets } from './answer';
import { formatValue } from './formatValues';

function formatSubject({ metric, value, reference, effect }: Factor): string {
  if (metric === 'sleepMin') {
    return 'You slept';
  }
  const name = metric === 'hrvMs' ? 'HRV' : capitalizeText(METRICS[metric].name);
  const movement = value > reference.value ? 'rose to' : 'fell to';
  return `${name} ${effect === 'neutral' ? 'was' : movement}`;
}

/** "**HRV fell to 24 ms** (usually 46)" */
export function describeFactor(week: Week, factor: Factor, explainedOffset = 0): string {
  const { metric, offset, value, reference } = factor;
  const when = offset === explainedOffset ? '' : ' the day before';
  const usual =
    METRICS[metric].unit === 'duration'
      ? formatValue(week, metric, reference.value)
      : Math.round(reference.value);
  const label = reference.kind === 'baseline' ? 'usually' : 'week’s average';
  return `**${formatSubject(factor)} ${formatValue(week, metric, value)}**${when} (${label} ${usual}).`;
}

export function describeFactors(
  week: Week,
  factors: readonly Factor[],
  explainedOffset: number,
  askedMetrics: readonly CoachMetric[],
  explainedEffect: Factor['effect'],
): string[] {
  // A habit that points the other way explains nothing. HRV and resting heart rate are the score's inputs.
  const notableFactors = factors.filter(
    ({ metric, effect }) =>
      effect !== 'neutral' &&
      (effect === explainedEffect ||
        METRICS[metric].kind === 'morning' ||
        askedMetrics.includes(metric)),
  );
  if (factors.length === 0) {
    return ['I don’t have enough other numbers around that day to say why.'];
  }
  const introductions = ['Nothing stands out:', 'One thing stands out:', 'Two things stand out:'];
  const listedFactors = notableFactors.length > 0 ? notableFactors : factors.slice(0, 2);
  return [
    introductions[notableFactors.length] ?? 'A few things stand out:',
    formatBullets(listedFactors.map(factor => describeFactor(week, factor, explainedOffset))),
    ...factors
      .filter(factor => askedMetrics.includes(factor.metric) && !listedFactors.includes(factor))
      .map(
        factor =>
          `${describeFactor(week, factor, explainedOffset)} That is too close to usual to explain it.`,
      ),
  ];
}
