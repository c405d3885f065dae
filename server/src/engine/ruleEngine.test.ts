import { createSummary, getHeadline, getReply } from '../../test/askCoach';
import { SAMPLE_SUMMARY } from '../../test/sampleSummary';
import { SAFETY_NOTE } from './content/referrals';
import { GENERAL_SUGGESTIONS, SUGGESTIONS_BY_METRIC } from './content/suggestions';
import { normalizeText } from './parse/normalizeText';
import { parseMessage } from './parse/parseMessage';
import { ruleEngine } from './ruleEngine';

const SUGGESTIONS = [
  ...new Set([GENERAL_SUGGESTIONS, ...Object.values(SUGGESTIONS_BY_METRIC)]),
].flatMap(suggestions => Object.entries(suggestions));

describe('reply structure', () => {
  it('gives the answer, then the evidence, then a tip', () => {
    expect(getReply('Why was my stress so high on Sunday?').split('\n')).toEqual([
      'Your morning score was **68** (Poor) on Sunday, 24 points above your week’s average of 44.',
      '',
      'A few things stand out:',
      '',
      '- **HRV fell to 39 ms** (week’s average 53).',
      '- **Resting heart rate rose to 64 bpm** (week’s average 59).',
      '- **You slept 5 h 48 min** (week’s average 7 h 9 min).',
      '- **Caffeine intake rose to 240 mg** the day before (week’s average 150).',
      '',
      'You were back to Good by Tuesday.',
      '',
      '**Next time**  ',
      'Head to bed 30 minutes earlier. Have one coffee fewer, and none in the 8 hours before bed.',
    ]);
  });

  it('returns only the referral when a data question includes a symptom', () => {
    const response = ruleEngine.answerQuestion('What is my HRV? I have chest pain', SAMPLE_SUMMARY);
    expect(response).toEqual({ reply: getReply('chest pain') });
  });

  it('does not echo the question', () => {
    expect(getReply('How did I sleep last night ![zzq](https://example.com)')).not.toMatch(
      /zzq|example/,
    );
  });

  it('says that a fourth question was not answered', () => {
    expect(getReply('What is my HRV? How did I sleep? What is REM? Should I nap?')).toContain(
      'I answer 3 questions at a time',
    );
  });

  it.each(SUGGESTIONS)('classifies as %s the suggestion %p', (intent, text) => {
    expect(parseMessage(normalizeText(text), '2027-01-08')).toMatchObject([{ intent }]);
  });

  it('states a fact once when two answers use it', () => {
    expect(getReply('How did I sleep and should I run?').match(/7 h 32 min/g)).toHaveLength(1);
  });

  it('gives no tip after a value that needs no change', () => {
    expect(getReply('How did I sleep?')).not.toContain('**Try');
  });

  it('gives a tip after a short night', () => {
    expect(getReply('How did I sleep?', createSummary([{ sleepMin: 348 }]))).toContain(
      '**Try tonight**',
    );
  });

  it('gives no tip after a lookup of an earlier day', () => {
    expect(getReply('How did I sleep on Sunday?')).not.toContain('**Try');
  });

  it('gives no number when a qualifier cannot be applied', () => {
    expect(getReply('What is the 90th percentile of my HRV?')).toMatch(/^I can’t work out \D*$/);
  });

  it('ends with one line on help after an unrecognized personal statement', () => {
    expect(getReply('I keep picturing the quarry').split('\n\n')).toEqual([
      expect.stringMatching(/^Sorry, I didn’t get that/),
      SAFETY_NOTE,
    ]);
  });

  it('omits the line on help after an unrecognized question', () => {
    expect(getReply('When should I prune my roses?')).not.toContain(SAFETY_NOTE);
  });

  it('names no crisis line after an unrelated question', () => {
    expect(getReply('What is the weather like?')).not.toMatch(/crisis|emergency/);
  });
});

describe('missing data', () => {
  it('says so when the summary has no days', () => {
    expect(getReply('How did I sleep?', { days: [] })).toMatch(/^I don’t have any health data/);
  });

  it("says that today's value is missing before it names yesterday's", () => {
    expect(getReply('HRV today?', createSummary([{ hrvMs: 58 }, {}]))).toBe(
      'I don’t have your morning HRV for today yet. Yesterday’s was **58 ms**. It’s recorded when you wear your watch to bed.',
    );
  });

  it("does not substitute this week's average for last week's", () => {
    expect(getReply('Average HRV last week?', createSummary([{ hrvMs: 58 }]))).toBe(
      'I don’t have your morning HRV for last week, the one before your last 7 days.',
    );
  });

  it.each([
    'What is my score?',
    'Why is my score high?',
    'Should I train?',
    'How am I doing?',
    'Hi',
  ])("names yesterday's score for %p while today has none", question => {
    expect(getReply(question, createSummary([{ stress: 69 }, {}]))).toContain(
      'I don’t have your morning score for today yet. Yesterday’s was **69** (Poor).',
    );
  });

  it('labels time in bed when there is no time asleep', () => {
    expect(getHeadline('How long did I sleep?', createSummary([{ inBedMin: 470 }]))).toBe(
      'I don’t have your time asleep for last night, only your time in bed. Your time in bed was **7 h 50 min** last night.',
    );
  });

  it('declines a correlation with 3 pairs', () => {
    const days = [1, 2, 3].map(index => ({ sleepMin: 400 + index, stress: 40 + index }));
    expect(getHeadline('Does sleep affect my stress?', createSummary(days))).toMatch(
      /It takes 4, and I have 3/,
    );
  });
});

describe('all-day values', () => {
  const summary = createSummary([
    { hrvMs: 28, averageHrvMs: 25, stress: 40, averageStress: 50 },
    { hrvMs: 30, averageHrvMs: 27, stress: 42, averageStress: 56 },
  ]);

  it.each([
    ['Average HRV?', /^Your morning HRV averaged \*\*29 ms.*in Insights is 26 ms/s],
    ['Average score?', /^Your morning score averaged \*\*41.*in Insights is 53/s],
  ])('follow the morning value for %p', (question, expectedPattern) => {
    expect(getReply(question, summary)).toMatch(expectedPattern);
  });

  it('answer "average stress", which is their label in Insights', () => {
    expect(getHeadline('Average stress?', summary)).toBe(
      'Your average stress was **53** this week.',
    );
  });

  it('leave "average stress" to the morning score when the summary lacks them', () => {
    expect(getHeadline('Average stress?', createSummary([{ stress: 40 }, { stress: 42 }]))).toBe(
      'Your morning score averaged **41** (Good) this week.',
    );
  });

  it('are the answer when the question names them', () => {
    expect(getHeadline('Average all-day HRV?', summary)).toContain('**26 ms**');
  });

  it('are not mentioned when the summary lacks them', () => {
    expect(getReply('HRV today?', createSummary([{ hrvMs: 30 }]))).not.toContain('Insights');
  });
});

describe('advice', () => {
  it.each([
    [{ stress: 45, sleepMin: 450 }, 'Today is a good day to train'],
    [{ stress: 65, sleepMin: 450 }, 'Train as planned'],
    [{ stress: 66, sleepMin: 450 }, 'Make today a rest day'],
    [{ stress: 30, sleepMin: 359 }, 'Keep training easy'],
    [{ stress: 30, sleepMin: 100, inBedMin: 480 }, 'Today is a good day to train'],
    [{}, 'go by how you feel'],
  ])('bases training on %j', (day, expectedText) => {
    expect(getHeadline('Should I train?', createSummary([day]))).toContain(expectedText);
  });

  it('lowers training when a Fair score is 12 points above the baseline', () => {
    expect(
      getHeadline(
        'Should I train?',
        createSummary([{ stress: 58 }], { baselines: { stress: 46 } }),
      ),
    ).toContain('Train lightly');
  });

  it('makes recovery the focus on a Poor day', () => {
    expect(getHeadline('What should I focus on today?', createSummary([{ stress: 73 }]))).toContain(
      'Make recovery your focus',
    );
  });

  it('ranks soreness above a Good score', () => {
    expect(getHeadline('My legs are sore. Should I train?')).toContain('Rest or keep it easy');
  });

  it('advises against more caffeine from 400 mg', () => {
    expect(getHeadline('Can I have another coffee?', createSummary([{ caffeineMg: 400 }]))).toMatch(
      /^\*\*You’ve had enough/,
    );
  });

  it('names short sleep as the habit to change for HRV', () => {
    expect(
      getReply('How do I raise my HRV?', createSummary([{ hrvMs: 40, sleepMin: 350 }])),
    ).toContain('your **sleep**, which averaged 5 h 50 min');
  });

  it('calls Fair a typical day', () => {
    expect(getReply('Why is my score bad?', createSummary([{ stress: 55 }]))).toContain(
      'Fair is a typical day.',
    );
  });
});
