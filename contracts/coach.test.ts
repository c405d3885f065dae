import { coachRequestSchema, coachResponseSchema } from './coach';

const DAY = {
  date: '2027-01-08',
  stress: 38,
  hrvMs: 56.4,
  restingHr: 57,
  sleepMin: 452,
  deepMin: 61,
  steps: 1240,
};
const REQUEST = {
  installId: '3f0c1a52-8d1e-4b7a-9c55-0e6f2d7b9a41',
  question: 'How did I sleep?',
  summary: { days: [DAY] },
};

function listInvalidFields(overrides) {
  const { error } = coachRequestSchema.safeParse({ ...REQUEST, ...overrides });
  return error?.issues.map(issue => issue.path.join('.')) ?? [];
}

describe('coachRequestSchema', () => {
  it.each([
    ['only the required fields', {}],
    ['a question of 1,000 characters', { question: 'a'.repeat(1000) }],
    ['a null metric', { summary: { days: [{ ...DAY, hrvMs: null }] } }],
    ['no days', { summary: { days: [] } }],
    [
      'the optional additions',
      {
        summary: {
          days: [{ ...DAY, remMin: 95, noiseDb: 61.5, noiseDurationMin: 840 }],
          baselines: { hrvMs: 52.1, restingHr: null },
          previousWeek: { sleepMin: 431.5 },
          units: 'oz',
        },
      },
    ],
  ])('accepts %s', (_, overrides) => {
    expect(listInvalidFields(overrides)).toEqual([]);
  });

  it.each([
    ['a blank question', { question: ' \n' }, 'question'],
    ['a question of 1,001 characters', { question: 'a'.repeat(1001) }, 'question'],
    ['an installId that is not a UUID', { installId: 'phone-1' }, 'installId'],
    ['a duplicate date', { summary: { days: [DAY, DAY] } }, 'summary.days'],
    ['an unknown summary field', { summary: { days: [], age: 34 } }, 'summary'],
    ['an unknown baseline', { summary: { days: [], baselines: { age: 3 } } }, 'summary.baselines'],
  ])('rejects %s', (_, overrides, expectedField) => {
    expect(listInvalidFields(overrides)).toEqual([expectedField]);
  });

  it.each([
    ['stress', 101],
    ['hrvMs', 0],
    ['steps', -1],
    ['sleepMin', '452'],
    ['date', '2027-02-29'],
    ['date', '0000-01-01'],
  ])('rejects a day whose %s is %p', (field, value) => {
    const summary = { days: [{ ...DAY, [field]: value }] };
    expect(listInvalidFields({ summary })).toEqual([`summary.days.0.${field}`]);
  });

  it('rejects 8 days', () => {
    const days = [1, 2, 3, 4, 5, 6, 7, 8].map(day => ({ ...DAY, date: `2027-01-0${day}` }));
    expect(listInvalidFields({ summary: { days } })).toEqual(['summary.days']);
  });
});

describe('coachResponseSchema', () => {
  it('drops unknown fields', () => {
    expect(coachResponseSchema.parse({ reply: 'Hi', version: 2 })).toEqual({ reply: 'Hi' });
  });

  it('rejects an empty reply', () => {
    expect(coachResponseSchema.safeParse({ reply: '' }).success).toBe(false);
  });
});
