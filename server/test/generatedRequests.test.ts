import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { METRICS } from '../src/engine/metrics';
import { ruleEngine } from '../src/engine/ruleEngine';
import { createSummary } from './askCoach';
import { QUESTION_FILE_NAMES, readLabelledQuestions } from './labelledQuestions';
import { REQUEST_BODY, startTestServer } from './startTestServer';

const TIMEOUT_MS = 300_000;
const QUESTIONS = QUESTION_FILE_NAMES.flatMap(readLabelledQuestions).map(
  ({ question }) => question,
);

const RANGE_BY_METRIC = {
  hrvMs: [1, 500],
  averageHrvMs: [1, 500],
  restingHr: [25, 250],
  sleepMin: [0, 10_080],
  steps: [0, 500_000],
  standH: [0, 48],
};

function createMetricsArbitrary(metrics) {
  const entries = metrics.map(metric => {
    const [min, max] = RANGE_BY_METRIC[metric] ?? [0, 100];
    return [
      metric,
      fc.option(fc.oneof(fc.integer({ min, max }), fc.constantFrom(min, min + 0.4, max))),
    ];
  });
  return fc.record(Object.fromEntries(entries));
}

const knownQuestionArbitrary = fc.constantFrom(...QUESTIONS);
const wordArbitrary = fc.constantFrom(...QUESTIONS.flatMap(question => question.split(' ')));
const questionArbitrary = fc
  .oneof(
    knownQuestionArbitrary,
    fc.array(knownQuestionArbitrary, { maxLength: 3 }).map(questions => questions.join(' and ')),
    fc.array(wordArbitrary).map(words => words.join(' ')),
    fc.string({ unit: 'binary' }),
  )
  .filter(question => question.trim() !== '');

const metricsArbitrary = createMetricsArbitrary(Object.keys(METRICS));
const summaryArbitrary = fc
  .tuple(
    fc.array(metricsArbitrary, { maxLength: 7 }),
    fc.record(
      {
        today: fc.constantFrom(
          '1970-01-07',
          '2027-01-02',
          '2027-03-14',
          '2028-02-29',
          '9999-12-31',
        ),
        baselines: createMetricsArbitrary(['stress', 'hrvMs', 'restingHr']),
        previousWeek: metricsArbitrary,
        units: fc.constantFrom('ml', 'oz'),
      },
      { requiredKeys: [] },
    ),
  )
  .map(([days, additions]) => createSummary(days, additions));

const validBodyArbitrary = fc.record({
  // A repeated ID would reach the rate limit instead of the engine.
  installId: fc.constant(undefined).map(() => randomUUID()),
  question: questionArbitrary,
  summary: summaryArbitrary,
});

const [DAY] = REQUEST_BODY.summary.days;
const nearlyValidBodyArbitrary = fc
  .tuple(
    validBodyArbitrary,
    fc.constantFrom(...Object.keys({ ...REQUEST_BODY, ...DAY })),
    fc.jsonValue(),
  )
  .map(([body, field, value]) =>
    field in body
      ? { ...body, [field]: value }
      : { ...body, summary: { days: [{ ...DAY, [field]: value }] } },
  );

describe('generated requests', () => {
  it.each([
    [6000, 'valid', validBodyArbitrary.map(JSON.stringify), [200]],
    [2500, 'nearly valid', nearlyValidBodyArbitrary.map(JSON.stringify), [200, 400]],
    [1500, 'junk', fc.oneof(fc.json(), fc.string({ unit: 'binary' })), [400]],
  ])(
    'returns no server error for %d %s bodies',
    async (numRuns, _, payloadArbitrary, expectedStatusCodes) => {
      const { postPayload } = await startTestServer(ruleEngine);
      const property = fc.asyncProperty(payloadArbitrary, async payload => {
        expect(expectedStatusCodes).toContain((await postPayload(payload)).statusCode);
      });
      await fc.assert(property, { numRuns, seed: 1 });
    },
    TIMEOUT_MS,
  );

  it('writes no unformatted value, link or HTML', () => {
    const property = fc.property(questionArbitrary, summaryArbitrary, (question, summary) => {
      expect(ruleEngine.answerQuestion(question, summary).reply).not.toMatch(
        /^$|undefined|null|false|NaN|Infinity|∞|\d\.\d\d|[<>[\]]/,
      );
    });
    fc.assert(property, { numRuns: 5000, seed: 2 });
  });
});
