import { createDay } from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { listMascotPrompts } from './mascotPrompts';

function listPrompts({
  stress = 50,
  isFromLastEvening = false,
  previousStress = null,
  baselineStress = null,
  hour = 9,
  ...metrics
}) {
  const day = createDay(TODAY, metrics);
  return listMascotPrompts({
    stress,
    isFromLastEvening,
    previousStress,
    baselineStress,
    hour,
    day,
  });
}

describe('the opening prompt', () => {
  it.each([
    ['Fully charged. A good day to aim high!', { stress: 25 }],
    ['Feeling rested. Up for a long walk?', { stress: 45, previousStress: 54 }],
    ['We bounced back since yesterday!', { stress: 45, previousStress: 55 }],
    ['A typical day. Steady as we go.', { stress: 65, hour: 5 }],
    ['A typical day. Steady as we go.', { hour: 17 }],
    ['A typical day. Steady as we go.', { stress: 55, baselineStress: 46 }],
    ['A bit more tense than usual. Let’s pace ourselves.', { stress: 55, baselineStress: 45 }],
    ['No reading yet, so I’m going by last evening.', { isFromLastEvening: true }],
    ['A steady day. Let’s have a quiet evening.', { hour: 18 }],
    ['I’m feeling it. Let’s take today gently.', { stress: 66 }],
    ['Rough night. Let’s take today gently.', { stress: 66, sleepMin: 359, hour: 11 }],
    ['I’m feeling it. Let’s take today gently.', { stress: 66, sleepMin: 359, hour: 12 }],
    ['It’s late. Sleep is the best thing for us now.', { hour: 23 }],
    ['It’s late. Sleep is the best thing for us now.', { hour: 4 }],
  ])('is "%s" for %j', (expectedPrompt, context) => {
    expect(listPrompts(context)[0]).toBe(expectedPrompt);
  });
});

describe('the following prompts', () => {
  it.each([
    ['short on sleep', { sleepMin: 359 }],
    ['plenty of caffeine', { caffeineMg: 240 }],
    ['Good workout', { exerciseMin: 30 }],
    ['barely moved', { steps: 2999, hour: 14 }],
    ['some daylight', { daylightMin: 14, hour: 15 }],
    ['thirsty', { waterMl: 749, hour: 10 }],
  ])('mention "%s" for %j', (text, context) => {
    expect(listPrompts(context).join('\n')).toContain(text);
  });

  it.each([
    ['short on sleep', { sleepMin: 360 }],
    ['short on sleep', { sleepMin: 120, inBedMin: 480 }],
    ['plenty of caffeine', { caffeineMg: 239 }],
    ['Good workout', { exerciseMin: 29 }],
    ['barely moved', { steps: 3000, hour: 14 }],
    ['barely moved', { steps: 500, hour: 13 }],
    ['barely moved', { steps: null, hour: 14 }],
    ['barely moved', { steps: 500, exerciseMin: 60, hour: 14 }],
    ['some daylight', { daylightMin: 15, hour: 15 }],
    ['some daylight', { daylightMin: 0, hour: 16 }],
    ['thirsty', { waterMl: 750, hour: 10 }],
    ['thirsty', { waterMl: 250, hour: 21 }],
  ])('do not mention "%s" for %j', (text, context) => {
    expect(listPrompts(context).join('\n')).not.toContain(text);
  });

  it('are the tip of the grade and a breath when the day has only HRV', () => {
    expect(listPrompts({ hour: 21 }).slice(1)).toEqual([
      'Small breaks add up. How about a stretch?',
      'One long breath out. Feel that?',
    ]);
  });
});
