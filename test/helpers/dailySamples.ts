import { shiftDate } from '../../src/domain/dates/localDate';
import { createSample, createSleepSample, TODAY } from './samples';

/** Returns one sample at 03:00 for each of `values`. The last is on TODAY, and null skips a date. */
export function createDailySamples(type, values) {
  return values.flatMap((value, index) => {
    const date = shiftDate(TODAY, index + 1 - values.length);
    return value === null ? [] : createSample(type, value, `${date} 03:00`, `${date} 03:01`);
  });
}

export function repeatValue(value, count) {
  return Array(count).fill(value);
}

/** Returns 23:00 to 07:00: 300 minutes of core sleep, 60 of deep, 100 of REM and 20 awake. */
export function createStagedNight(wakeDate = TODAY) {
  return [
    createSleepSample('core', `${shiftDate(wakeDate, -1)} 23:00`, `${wakeDate} 01:00`),
    createSleepSample('deep', `${wakeDate} 01:00`, `${wakeDate} 02:00`),
    createSleepSample('awake', `${wakeDate} 02:00`, `${wakeDate} 02:20`),
    createSleepSample('core', `${wakeDate} 02:20`, `${wakeDate} 05:20`),
    createSleepSample('rem', `${wakeDate} 05:20`, `${wakeDate} 07:00`),
  ];
}

/** Returns the same night for each of the `nightCount` dates that end with TODAY. */
export function createStagedNights(nightCount) {
  return Array.from({ length: nightCount }, (_, index) => shiftDate(TODAY, -index)).flatMap(date =>
    createStagedNight(date),
  );
}

/** Returns 14 nights of 54–56 bpm and 14–15 breaths a minute, then one with the given values. */
export function createVitalsHistory({ heartRate, respiratoryRate }) {
  return [
    ...createStagedNights(15),
    ...createDailySamples('heartRate', [...repeatValue([54, 56], 7).flat(), heartRate]),
    ...createDailySamples('respiratoryRate', [...repeatValue([14, 15], 7).flat(), respiratoryRate]),
  ];
}
