import partition from 'lodash/partition';

import type { CoachMetric } from '../../../../contracts/coach';
import type { LocalDate } from '../../../../src/domain/dates/localDate';
import type { Grade } from '../../../../src/domain/stress/grade';
import type { Period } from '../period';
import {
  COMPARATIVE_PHRASES,
  type Cue,
  CUE_PHRASES,
  type Direction,
  SUPERLATIVE_PHRASES,
} from '../vocabulary/cues';
import { extractPeriods } from './extractPeriods';
import { extractMinDayCount, extractRankCount, findRequestedUnit } from './extractQuantifiers';
import { extractThreshold, type Threshold, type Unit } from './extractThreshold';
import { findSelector } from './findSelector';
import { findSubjects, type Subjects } from './findSubjects';
import { listUnmatchedIndexes } from './knownWords';
import { listGrades } from './listGrades';
import {
  createLongestFilter,
  createPhraseMatcher,
  listKeys,
  type PhraseMatch,
} from './phraseMatcher';
import { listStems } from './words';

/** What the vocabulary recognizes in one question or statement. */
export interface Clause extends Subjects {
  /** Normalized. It is matched against patterns and never copied into a reply. */
  text: string;
  wordCount: number;
  unmatchedWordCount: number;
  cues: ReadonlySet<Cue>;
  periods: readonly Period[];
  /** "On my birthday" and "over the holidays" name days that cannot be dated. */
  hasUnknownPeriod: boolean;
  threshold?: Threshold;
  /** The 60 of "slept under 7 hours and scored over 60". */
  secondThreshold?: Threshold;
  /** A number that is part of no period, threshold or phrase. */
  hasUnusedNumber: boolean;
  /** The metric that would select days, if the clause asks about another metric on those days. */
  selector?: CoachMetric;
  requestedUnit?: Unit;
  /** 3 for "top 3". */
  rankCount?: number;
  /** 4 for "on at least 4 days". */
  minDayCount?: number;
  superlatives: Direction[];
  /** 0 for "highest", 1 for "second highest". */
  rankIndex: number;
  comparative?: Direction;
  grades: Grade[];
  isYesNo: boolean;
}

const YES_NO_OPENER = /(^|, )(did|do|does|is|was|were|am|are|have|has)\b/;
// Matches stems ("dure" is "during"). getStem returns UNSTEMMED_WORDS in uppercase.
const PERIOD_PREFIX =
  /\b(over|dure|on|sinc|after|befor|last|while)( the| my| that| our)?$|\b(DAYS|NIGHTS|dai|night|when) (i|we)$/;
const RANK_PATTERNS = [/\b(second|2nd) \w+st\b/, /\b(third|3rd) \w+st\b/];

/** More recovery is less stress. */
const STRESS_DIRECTION_BY_RECOVERY: Record<Direction, Direction> = {
  higher: 'better',
  lower: 'worse',
  better: 'better',
  worse: 'worse',
};

const findCues = createPhraseMatcher(CUE_PHRASES);
const findSuperlatives = createPhraseMatcher(SUPERLATIVE_PHRASES);
const findComparatives = createPhraseMatcher(COMPARATIVE_PHRASES);

function listDirections(matches: PhraseMatch<Direction>[], isRecovery: boolean): Direction[] {
  const directions = listKeys(matches.filter(createLongestFilter(matches)));
  return isRecovery
    ? directions.map(direction => STRESS_DIRECTION_BY_RECOVERY[direction])
    : directions;
}

export function parseClause(text: string, today: LocalDate): Clause {
  const { periods, remainingText: textWithoutPeriods } = extractPeriods(text, today);
  const { minDayCount, remainingText: textWithoutDayCount } =
    extractMinDayCount(textWithoutPeriods);
  const { rankCount, remainingText: textWithoutRankCount } = extractRankCount(textWithoutDayCount);
  const { threshold, remainingText: textWithoutThreshold } = extractThreshold(textWithoutRankCount);
  const { threshold: secondThreshold, remainingText } = extractThreshold(textWithoutThreshold);
  const stems = listStems(remainingText);
  const { subjects, matches } = findSubjects(stems, threshold?.amounts[0], periods);
  const cueMatches = findCues(stems);
  const superlatives = findSuperlatives(stems);
  const comparatives = findComparatives(stems);
  const cues = new Set<Cue>([...listKeys(cueMatches), ...(minDayCount ? ['count' as const] : [])]);
  const [unusedNumberIndexes, unmatchedIndexes] = partition(
    listUnmatchedIndexes(stems, [...matches, ...cueMatches, ...superlatives, ...comparatives]),
    index => /^\d+$/.test(stems[index] ?? ''),
  );
  const isRecovery = cues.has('recoveryWording') && subjects.metrics.at(-1) === 'stress';

  return {
    text,
    wordCount: stems.length,
    unmatchedWordCount: unmatchedIndexes.length,
    hasUnknownPeriod:
      periods.length === 0 &&
      unmatchedIndexes.some(index =>
        PERIOD_PREFIX.test(stems.slice(Math.max(index - 2, 0), index).join(' ')),
      ),
    cues,
    periods,
    threshold,
    secondThreshold,
    // Ignores the 1 of "the best one", and percentages, which every comparison reply includes.
    hasUnusedNumber: unusedNumberIndexes.some(
      index => stems[index] !== '1' && stems[index + 1] !== 'percent',
    ),
    selector: findSelector(text, subjects.metrics),
    requestedUnit: findRequestedUnit(text),
    rankCount,
    minDayCount,
    superlatives: listDirections(superlatives, isRecovery),
    rankIndex: RANK_PATTERNS.findIndex(pattern => pattern.test(text)) + 1,
    comparative: listDirections(comparatives, isRecovery)[0],
    grades: listGrades(text),
    isYesNo: YES_NO_OPENER.test(text) && (threshold !== undefined || !cues.has('alternative')),
    ...subjects,
  };
}

export function hasMetric(clause: Clause): boolean {
  return clause.metrics.length > 0;
}

export function hasPeriod(clause: Clause): boolean {
  return clause.periods.length > 0;
}

/** Returns whether `clause` has at least one of `cues`. */
export function hasCue(clause: Clause, ...cues: Cue[]): boolean {
  return cues.some(cue => clause.cues.has(cue));
}

/** Returns whether `clause` asks for a calculation over several days. */
export function hasCalculation(clause: Clause): boolean {
  return (
    hasSuperlative(clause) ||
    clause.threshold !== undefined ||
    hasCue(clause, 'average', 'median', 'total', 'range', 'list', 'ranking', 'count', 'trend')
  );
}

export function hasSuperlative(clause: Clause): boolean {
  return clause.superlatives.length > 0;
}
