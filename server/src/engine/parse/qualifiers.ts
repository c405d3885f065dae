import type { Intent } from './classifyIntent';
import { type Clause, hasCue, hasPeriod, hasSuperlative } from './parseClause';

interface Qualifier {
  /** Completes "I can’t work out …". */
  description: string;
  isPresent: (clause: Clause) => boolean;
  /** The intents whose writers apply it. */
  intents: readonly Intent[];
}

/** The intents that answer with a calculated number, which any unused qualifier would make wrong. */
export const CALCULATION_INTENTS: readonly Intent[] = [
  'aggregateCheck',
  'average',
  'baseline',
  'changeCount',
  'comparison',
  'count',
  'deviation',
  'distance',
  'extreme',
  'jointCount',
  'largestChange',
  'list',
  'median',
  'metricArithmetic',
  'periodShare',
  'selectedDays',
  'sleepDebt',
  'sleepStages',
  'topDays',
  'total',
  'trend',
  'trimmedAverage',
  'value',
];

const QUALIFIERS: readonly Qualifier[] = [
  {
    description: 'a what-if',
    isPresent: clause =>
      hasCue(clause, 'hypothetical') ||
      (/\bif (i|my)\b/.test(clause.text) &&
        /\b(will|would)\b/.test(clause.text) &&
        !hasCue(clause, 'exclusion')),
    intents: ['sleepDebt', 'trimmedAverage'],
  },
  {
    description: 'both conditions at once',
    isPresent: clause => clause.secondThreshold !== undefined,
    intents: ['jointCount'],
  },
  {
    description: 'how your condition applies',
    isPresent: clause => clause.threshold?.isRelative === false && !clause.text.startsWith('i '),
    intents: ['aggregateCheck', 'count', 'jointCount', 'selectedDays', 'sleepDebt'],
  },
  {
    description: 'how your margin applies',
    isPresent: clause => clause.threshold?.isRelative === true,
    intents: ['changeCount', 'comparison', 'count', 'selectedDays'],
  },
  {
    description: 'that mix of conditions',
    isPresent: clause =>
      clause.metrics.length > 1 &&
      hasCue(clause, 'count', 'whichDay') &&
      /\b(despite|but|though|yet)\b/.test(clause.text),
    intents: ['jointCount'],
  },
  {
    description: 'what your number refers to',
    isPresent: clause => clause.hasUnusedNumber && !/^(i|my)\b/.test(clause.text),
    intents: [],
  },
  {
    description: 'that percentage',
    isPresent: clause => hasCue(clause, 'share'),
    intents: [
      'comparison',
      'count',
      'jointCount',
      'metricArithmetic',
      'periodShare',
      'sleepStages',
      'trend',
    ],
  },
  {
    description: 'that ratio',
    isPresent: clause => hasCue(clause, 'ratio'),
    intents: ['comparison', 'metricArithmetic', 'sleepStages'],
  },
  {
    description: 'that run of days',
    isPresent: clause => hasCue(clause, 'streak'),
    intents: ['changeCount', 'count', 'jointCount', 'largestChange'],
  },
  {
    description: 'that figure for just those days',
    isPresent: clause => clause.rankCount !== undefined,
    intents: ['selectedDays', 'topDays'],
  },
  {
    description: 'that figure without those days',
    isPresent: clause =>
      hasSuperlative(clause) && hasCue(clause, 'exclusion') && !hasPeriod(clause),
    intents: ['trimmedAverage'],
  },
  {
    description: 'that median',
    isPresent: clause => hasCue(clause, 'median'),
    intents: ['median'],
  },
  {
    description: 'that statistic',
    isPresent: clause => hasCue(clause, 'unsupportedStatistic') || /\bper \d/.test(clause.text),
    intents: [],
  },
];

/** Describes the first part of `clause` that would change the number but that `intent` ignores. */
export function findUnusedQualifier(clause: Clause, intent: Intent): string | undefined {
  return CALCULATION_INTENTS.includes(intent)
    ? QUALIFIERS.find(({ isPresent, intents }) => !intents.includes(intent) && isPresent(clause))
        ?.description
    : undefined;
}
