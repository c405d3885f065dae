import { shiftDate } from '../../src/domain/dates/localDate';
import { ruleEngine } from '../src/engine/ruleEngine';
import { SAMPLE_SUMMARY } from './sampleSummary';

const EMPTY_METRICS = {
  stress: null,
  hrvMs: null,
  restingHr: null,
  sleepMin: null,
  deepMin: null,
  steps: null,
};

/** `days` is oldest first and ends on `today`, a Friday by default. */
export function createSummary(days, { today = '2027-01-08', ...additions } = {}) {
  return {
    days: days.map((metrics, index) => ({
      date: shiftDate(today, index + 1 - days.length),
      ...EMPTY_METRICS,
      ...metrics,
    })),
    ...additions,
  };
}

export function getReply(question, summary = SAMPLE_SUMMARY) {
  return ruleEngine.answerQuestion(question, summary).reply;
}

/** Returns the reply's first paragraph, which holds the direct answer. */
export function getHeadline(question, summary) {
  return getReply(question, summary).split('\n\n')[0];
}
