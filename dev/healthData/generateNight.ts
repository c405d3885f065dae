import { range } from 'd3-array';

import { MS_PER_MINUTE } from '../../src/domain/dates/time';
import type { SleepStage } from '../../src/domain/health/samples';
import type { FakeSample } from '../fakes/fakeSamples';
import { createSample } from './createSample';
import type { DayProfile } from './dayProfile';

const MAX_CYCLE_COUNT = 8;
const DEEP_MINUTES_BY_CYCLE = [28, 18, 7];

/** Deep sleep comes early in the night, and REM late. */
function planCycle({ random }: DayProfile, cycleIndex: number): [SleepStage, number][] {
  return [
    ['core', random.drawUniform(14, 30) + 4 * cycleIndex],
    ['deep', (DEEP_MINUTES_BY_CYCLE[cycleIndex] ?? 0) * random.drawUniform(0.6, 1.4)],
    ['core', random.drawUniform(18, 34)],
    ['rem', random.drawUniform(8, 18) + 5 * cycleIndex],
    ['awake', random.drawBoolean(0.6) ? random.drawUniform(1, 8) : 0],
  ];
}

function generateStages(profile: DayProfile): FakeSample[] {
  const samples: FakeSample[] = [];
  let startMs = profile.sleep.startMs;
  for (const [stage, plannedMin] of range(MAX_CYCLE_COUNT).flatMap(index =>
    planCycle(profile, index),
  )) {
    const durationMin = Math.min(
      Math.round(plannedMin),
      (profile.sleep.endMs - startMs) / MS_PER_MINUTE,
    );
    if (durationMin > 0) {
      samples.push(createSample('sleep', stage, startMs, { durationMin }));
      startMs += durationMin * MS_PER_MINUTE;
    }
  }
  return samples;
}

export function generateNight(profile: DayProfile): FakeSample[] {
  const {
    random,
    strain,
    sleep: { startMs, endMs },
  } = profile;
  const listTimes = (intervalMin: number) => range(startMs, endMs, intervalMin * MS_PER_MINUTE);
  const getHeartRateDecrease = (atMs: number) =>
    9 * Math.sin(Math.PI * 0.85 * ((atMs - startMs) / (endMs - startMs)));
  const breathingRate = random.drawNormal(14.3 + 0.15 * strain, 0.3);
  return [
    ...generateStages(profile),
    ...listTimes(5).map(atMs =>
      createSample(
        'heartRate',
        Math.round(random.drawNormal(60 + 2 * strain - getHeartRateDecrease(atMs), 1.4)),
        atMs,
      ),
    ),
    ...listTimes(15).map(atMs =>
      createSample('respiratoryRate', random.drawNormal(breathingRate, 0.8), atMs),
    ),
    ...listTimes(40).map(atMs =>
      createSample('oxygenSaturation', Math.min(1, random.drawNormal(0.968, 0.012)), atMs),
    ),
    createSample('wristTemperature', random.drawNormal(35.6, 0.16), startMs, {
      durationMin: (endMs - startMs) / MS_PER_MINUTE,
    }),
  ];
}
