import type { CoachMetric } from '../../../../contracts/coach';
import type { Factor } from '../compute/factors';
import type { Week } from '../compute/week';
import { METRICS } from '../metrics';
import { capitalizeText, formatBullets } from './answer';
import { formatAgainstReference, formatValue } from './formatValues';

export function describeFactor(
  week: Week,
  { metric, offset, value, reference }: Factor,
  explainedOffset = 0,
): string {
  const subject =
    metric === 'sleepMin' ? 'You slept' : `${capitalizeText(METRICS[metric].name)} was`;
  const when = offset === explainedOffset ? '' : ' the day before';
  return `**${subject} ${formatValue(week, metric, value)}**${when}, ${formatAgainstReference(week, metric, value, reference)}.`;
}

export function describeFactors(
  week: Week,
  factors: readonly Factor[],
  explainedOffset: number,
  askedMetrics: readonly CoachMetric[],
): string[] {
  const notableFactors = factors.filter(factor => factor.effect !== 'neutral');
  if (factors.length === 0) {
    return ['I don’t have enough other numbers around that day to say why.'];
  }
  const introductions = ['Nothing else stands out:', 'One thing stands out:'];
  const listedFactors = notableFactors.length > 0 ? notableFactors : factors.slice(0, 2);
  return [
    introductions[notableFactors.length] ?? 'These stand out:',
    formatBullets(listedFactors.map(factor => describeFactor(week, factor, explainedOffset))),
    ...factors
      .filter(factor => askedMetrics.includes(factor.metric) && !listedFactors.includes(factor))
      .map(
        factor =>
          `${describeFactor(week, factor, explainedOffset)} That is too close to usual to explain it.`,
      ),
  ];
}
