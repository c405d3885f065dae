import { range } from 'd3-array';

import { getTimeOnDate } from '../../src/domain/dates/localDate';
import type { FakeSample } from '../fakes/fakeSamples';
import { createSample } from './createSample';
import type { DayProfile } from './dayProfile';

const WAKING_HOURS = range(7, 23);
const DRINK_APP = { sourceId: 'drink-app' };

function generateHour(
  { date, random }: DayProfile,
  hour: number,
  activityLevel: number,
  noiseDb: number,
): FakeSample[] {
  const startMs = getTimeOnDate(date, hour, 28);
  const steps = Math.round(activityLevel * random.drawUniform(60, 950));
  const isOutside = hour < 18 && random.drawBoolean(0.4 * activityLevel);
  const sampleOptions = { durationMin: 10 };
  return [
    createSample('steps', steps, startMs, sampleOptions),
    createSample('steps', Math.round(steps * 0.85), startMs, {
      ...sampleOptions,
      sourceId: 'phone',
    }),
    createSample('activeEnergy', 6 + steps * 0.035, startMs, sampleOptions),
    createSample('standHour', steps > 240 ? 'stood' : 'idle', getTimeOnDate(date, hour), {
      durationMin: 60,
    }),
    createSample('noise', random.drawNormal(noiseDb, 6), startMs, sampleOptions),
    createSample('heartRate', Math.round(random.drawNormal(76, 9)), startMs),
    ...(isOutside
      ? [createSample('daylight', Math.round(random.drawUniform(4, 10)), startMs, sampleOptions)]
      : []),
    ...(steps > 700 ? [createSample('exercise', 3, startMs, { durationMin: 3 })] : []),
  ];
}

export function generateActivity(profile: DayProfile): FakeSample[] {
  const { date, random } = profile;
  const activityLevel = random.drawUniform(0.6, 1.45);
  const noiseDb = random.drawNormal(57, 3);
  const samples = WAKING_HOURS.flatMap(hour => generateHour(profile, hour, activityLevel, noiseDb));
  if (random.drawBoolean(0.45)) {
    const durationMin = Math.round(random.drawUniform(20, 50));
    const startMs = getTimeOnDate(date, 17, 40);
    samples.push(
      createSample('exercise', durationMin, startMs, { durationMin }),
      createSample('activeEnergy', durationMin * 7, startMs, { durationMin }),
    );
  }
  if (random.drawBoolean(0.55)) {
    samples.push(
      createSample('mindfulSession', null, getTimeOnDate(date, 13), {
        durationMin: Math.round(random.drawUniform(3, 14)),
      }),
    );
  }
  return samples;
}

export function generateDrinks({ date, random }: DayProfile): FakeSample[] {
  const waterHours = [9, 11, 13, 16, 19].filter(() => random.drawBoolean(0.8));
  const coffeeHours = [8, ...[11, 15].filter(() => random.drawBoolean(0.4))];
  return [
    ...waterHours.map(hour => createSample('water', 350, getTimeOnDate(date, hour, 10), DRINK_APP)),
    ...coffeeHours.map(hour =>
      createSample('caffeine', 80, getTimeOnDate(date, hour, 15), DRINK_APP),
    ),
  ];
}
