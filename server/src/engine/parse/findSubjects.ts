import type { CoachMetric } from '../../../../contracts/coach';
import type { Period } from '../period';
import { type Situation, SITUATION_PHRASES } from '../vocabulary/situations';
import {
  IDIOM_PHRASES,
  IMPLIED_METRIC_PHRASES,
  METRIC_PHRASES,
  TOPIC_PHRASES,
} from '../vocabulary/subjects';
import {
  HELP_PHRASES,
  type HelpTopic,
  SMALL_TALK_PHRASES,
  type SmallTalk,
  type Term,
  TERM_PHRASES,
  UNTRACKED_PHRASES,
  type UntrackedSubject,
} from '../vocabulary/terms';
import type { Amount, Unit } from './extractThreshold';
import { createLongestFilter, createPhraseMatcher, listKeys, type WordSpan } from './phraseMatcher';
import { getStem } from './words';

/** What a clause is about. Each list is in word order. */
export interface Subjects {
  metrics: CoachMetric[];
  topics: (keyof typeof TOPIC_PHRASES)[];
  terms: Term[];
  untrackedSubject?: UntrackedSubject;
  helpTopic?: HelpTopic;
  situation?: Situation;
  hasUnrelatedSubject: boolean;
  smallTalk?: SmallTalk;
}

const MIN_IMPLIED_STEP_COUNT = 1000;

const METRIC_BY_UNIT: Partial<Record<Unit, CoachMetric>> = {
  hours: 'sleepMin',
  liters: 'waterMl',
  ml: 'waterMl',
  oz: 'waterMl',
  glasses: 'waterMl',
  coffees: 'caffeineMg',
  mg: 'caffeineMg',
  ms: 'hrvMs',
  bpm: 'restingHr',
  db: 'noiseDb',
  kcal: 'activeKcal',
};

const findMetrics = createPhraseMatcher(METRIC_PHRASES);
const findImpliedMetrics = createPhraseMatcher(IMPLIED_METRIC_PHRASES);
const findTopics = createPhraseMatcher(TOPIC_PHRASES);
const findTerms = createPhraseMatcher(TERM_PHRASES);
const findUntracked = createPhraseMatcher(UNTRACKED_PHRASES);
const findHelpTopics = createPhraseMatcher(HELP_PHRASES);
const findSmallTalk = createPhraseMatcher(SMALL_TALK_PHRASES);
const findSituations = createPhraseMatcher(SITUATION_PHRASES);
const findIdioms = createPhraseMatcher(IDIOM_PHRASES);

export function findSubjects(
  stems: readonly string[],
  thresholdAmount: Amount | undefined,
  periods: readonly Period[],
): { subjects: Subjects; matches: WordSpan[] } {
  const metrics = findMetrics(stems);
  const topics = findTopics(stems);
  const terms = findTerms(stems);
  const untracked = findUntracked(stems);
  const helpTopics = findHelpTopics(stems);
  const smallTalk = findSmallTalk(stems);
  const idioms = findIdioms(stems);
  const situations = findSituations(stems);
  const competitors = [...metrics, ...topics, ...terms, ...untracked, ...helpTopics, ...idioms];
  const isLongest = createLongestFilter(competitors);

  const namedMetrics = listKeys(metrics.filter(isLongest));
  const impliedMetrics = findImpliedMetrics(stems).filter(isLongest);
  // "How was last night?" is about sleep, unlike "What changed overnight?" and "enough of it".
  const isAboutNights =
    topics.length === 0 &&
    !stems.includes(getStem('change')) &&
    !stems.join(' ').includes('of it') &&
    periods.some(period => period.isNight ?? period.label?.endsWith('nights'));
  const isStepCount = (thresholdAmount?.value ?? 0) >= MIN_IMPLIED_STEP_COUNT;
  const impliedMetric =
    (thresholdAmount?.unit && METRIC_BY_UNIT[thresholdAmount.unit]) ??
    impliedMetrics.at(-1)?.key ??
    (terms.some(({ key }) => key === 'grades') ? 'stress' : undefined) ??
    (isStepCount ? 'steps' : undefined) ??
    (isAboutNights ? 'sleepMin' : undefined);

  return {
    subjects: {
      metrics: namedMetrics.length === 0 && impliedMetric ? [impliedMetric] : namedMetrics,
      topics: listKeys(topics.filter(isLongest)),
      terms: listKeys(terms.filter(isLongest)),
      untrackedSubject: untracked.find(isLongest)?.key,
      helpTopic: helpTopics.find(isLongest)?.key,
      situation: situations[0]?.key,
      hasUnrelatedSubject: idioms.some(({ key }) => key === 'unrelated'),
      smallTalk: (smallTalk.find(match => match.key !== 'acknowledgement') ?? smallTalk[0])?.key,
    },
    matches: [...competitors, ...impliedMetrics, ...smallTalk, ...situations],
  };
}

export function hasSubject({
  metrics,
  topics,
  terms,
  untrackedSubject,
  helpTopic,
}: Subjects): boolean {
  return (
    metrics.length + topics.length + terms.length > 0 ||
    (untrackedSubject ?? helpTopic) !== undefined
  );
}
