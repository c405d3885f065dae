import fc from 'fast-check';

import { createSummary, getHeadline, getReply } from './askCoach';

describe("today's unfinished total", () => {
  const summary = createSummary([{ steps: 6000 }, { steps: 8000 }, { steps: 500 }]);
  const activeSummary = createSummary([{ steps: 6000 }, { steps: 12000 }]);

  it.each([
    ['is left out of the average', 'Average steps?', summary, '**7,000**'],
    ['cannot be the lowest', 'Fewest steps?', summary, '**6,000**'],
    ['can be the highest', 'Most steps?', activeSummary, '**12,000** so far'],
    ['is part of the total', 'Total steps?', summary, '**14,500**'],
    ['is not counted as under a limit', 'Days under 7000 steps?', summary, '**1 of 2 days**'],
    ['is counted once over a limit', 'Days over 7000 steps?', activeSummary, '**1 of 2 days**'],
    ['is not compared', 'Steps today vs yesterday?', summary, 'too early to compare'],
  ])('%s', (_, question, days, expectedText) => {
    expect(getReply(question, days)).toContain(expectedText);
  });
});

describe("the app's rules", () => {
  it('leaves a partial night out of the average', () => {
    const summary = createSummary([
      { sleepMin: 420 },
      { sleepMin: 239, inBedMin: 480 },
      { sleepMin: 440 },
    ]);
    expect(getHeadline('Average sleep?', summary)).toContain('**7 h 10 min**');
  });

  it('averages noise by energy and measured duration', () => {
    const summary = createSummary([
      { noiseDb: 80, noiseDurationMin: 100 },
      { noiseDb: 50, noiseDurationMin: 900 },
    ]);
    expect(getHeadline('Average noise?', summary)).toContain('**70 dB**');
  });

  it('shows water in ounces when units is oz', () => {
    expect(
      getHeadline('Water today?', createSummary([{ waterMl: 250 }], { units: 'oz' })),
    ).toContain('**8.5 oz**');
  });

  it('subtracts the displayed values', () => {
    expect(
      getHeadline('HRV today vs yesterday?', createSummary([{ hrvMs: 50.4 }, { hrvMs: 52.6 }])),
    ).toContain('**3 ms higher** today (53 ms) than yesterday (50 ms)');
  });

  it('applies a threshold to the displayed value', () => {
    expect(
      getHeadline('Days with HRV under 50?', createSummary([{ hrvMs: 49.6 }, { hrvMs: 49.4 }])),
    ).toContain('**1 of 2 days**');
  });

  it('names every day of a tie', () => {
    const summary = createSummary([{ hrvMs: 60 }, { hrvMs: 41 }, { hrvMs: 60 }]);
    expect(getHeadline('Highest HRV?', summary)).toContain('**on Wednesday and today**');
  });

  it('finds days by date, whatever their order and gaps', () => {
    const [monday, , , , friday] = createSummary([{ hrvMs: 47 }, {}, {}, {}, { hrvMs: 56 }]).days;
    expect(getHeadline('HRV on Monday?', { days: [friday, monday] })).toContain('**47 ms**');
  });

  it("pairs a day's caffeine with the following night", () => {
    const days = [0, 1, 0, 1, 0, 1].map(isHigh => ({
      caffeineMg: 80 + 200 * isHigh,
      sleepMin: 360 + 120 * isHigh,
    }));
    expect(getHeadline('Does caffeine affect my sleep?', createSummary(days))).toContain(
      'higher caffeine intake went with shorter sleep',
    );
  });
});

describe('any week of HRV', () => {
  const weekArbitrary = fc.array(fc.integer({ min: 1, max: 500 }), { minLength: 7, maxLength: 7 });

  it.each([
    [
      'Average HRV?',
      values => `**${Math.round(values.reduce((sum, value) => sum + value) / 7)} ms**`,
    ],
    ['Median HRV?', values => `**${values.toSorted((first, second) => first - second)[3]} ms**`],
    ['Worst HRV?', values => `**${Math.min(...values)} ms**`],
    ['HRV 3 days ago?', values => `**${values[3]} ms**`],
    [
      'How many days was my HRV at least 250?',
      values => `**${values.filter(value => value >= 250).length} of 7 days**`,
    ],
  ])('agrees with direct calculation for %s', (question, getExpectedText) => {
    const property = fc.property(weekArbitrary, values => {
      const summary = createSummary(values.map(hrvMs => ({ hrvMs })));
      expect(getHeadline(question, summary)).toContain(getExpectedText(values));
    });
    fc.assert(property, { seed: 1 });
  });
});
