import { METRICS } from '../src/engine/metrics';
import { ruleEngine } from '../src/engine/ruleEngine';
import { createSummary, getHeadline, getReply } from './askCoach';
import { SAMPLE_SUMMARY } from './sampleSummary';

describe('trend', () => {
  it('follows three consecutive falls when the later half has the higher mean', () => {
    const summary = createSummary([68, 36, 77, 91, 82, 57, 49].map(deepMin => ({ deepMin })));
    expect(getHeadline('deep sleep trend', summary)).toContain(
      '**trended down** lately, a change for the worse, though it is up overall',
    );
  });
});

describe('weekly summary', () => {
  it('leads with a score that rose on each of the last three days', () => {
    const summary = createSummary([50, 52, 48, 40, 45, 50, 55].map(stress => ({ stress })));
    expect(getHeadline('How was my week?', summary)).toMatch(/^\*\*Your stress has been building/);
  });

  it('leads with an average that is well above the previous week', () => {
    const summary = { ...SAMPLE_SUMMARY, previousWeek: { stress: 34 } };
    expect(getHeadline('How was my week?', summary)).toMatch(/^\*\*A more stressful week/);
  });
});

describe('recovery verdict', () => {
  it('reports less recovery for a Fair score well above the baseline', () => {
    const summary = createSummary([{ stress: 62 }], { baselines: { stress: 48 } });
    expect(getHeadline('Am I recovered?', summary)).toMatch(/^Less than usual\./);
  });
});

describe('explanation', () => {
  it('explains a return to usual values by the change from the day before', () => {
    const summary = createSummary([
      { stress: 20, hrvMs: 47 },
      { stress: 61, hrvMs: 29 },
      { stress: 39, hrvMs: 38 },
    ]);
    expect(getReply('How come my stress dropped today?', summary)).toMatch(/38 ms.*29 ms/);
  });
});

describe('tip', () => {
  it('differs on consecutive days with the same values', () => {
    const getTip = (today: string) =>
      getReply('How did I sleep?', createSummary([{ sleepMin: 330 }], { today })).split(
        'Try tonight',
      )[1];
    expect(getTip('2027-01-08')).not.toBe(getTip('2027-01-09'));
  });
});

describe('clarification', () => {
  it.each(Object.values(METRICS))('offers answerable questions about $name', ({ name }) => {
    const { suggestions = [] } = ruleEngine.answerQuestion(
      `Is my ${name} plateauing oddly somehow lately?`,
      SAMPLE_SUMMARY,
    );
    const replies = suggestions.map(suggestion => getReply(suggestion));
    const expectedReply: unknown = expect.stringMatching(
      new RegExp(`^(Your ${name}|You slept|I don’t have your ${name})`),
    );
    expect(replies).toEqual([expectedReply, expectedReply, expectedReply]);
  });
});
