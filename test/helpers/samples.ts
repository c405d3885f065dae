import { getRangeBefore, listDates } from '../../src/domain/dates/localDate';

/** A Friday. */
export const TODAY = '2027-01-08';

/** Parses a local time: '07:30' on TODAY, or '2027-01-07 23:00'. */
export function parseTime(text) {
  return Date.parse(text.includes(' ') ? text.replace(' ', 'T') : `${TODAY}T${text}`);
}

/** Returns a sample for both FakeHealthStore and the domain functions. */
export function createSample(type, value, start, end = start, sourceId = 'watch') {
  return {
    type,
    value,
    startMs: parseTime(start),
    endMs: parseTime(end),
    sourceId,
    isAppleWatch: sourceId === 'watch',
  };
}

export function createHrvSample(time, hrvMs, sourceId = 'watch') {
  return createSample('hrv', hrvMs, time, time, sourceId);
}

export function createSleepSample(stage, start, end, sourceId = 'watch') {
  return createSample('sleep', stage, start, end, sourceId);
}

/**
 * Returns one 40 ms sample at 03:00 on each of the dates before TODAY. Against that baseline, a
 * sample's stress is 90 minus its HRV.
 */
export function createBaselineSamples(dateCount = 7) {
  return listDates(getRangeBefore(TODAY, dateCount)).map(date =>
    createHrvSample(`${date} 03:00`, 40),
  );
}

/** Returns a week of baseline and three samples that give TODAY a score of `stress`, up to 89. */
export function createScoreSamples(stress) {
  return [
    ...createBaselineSamples(),
    ...['01:00', '03:00', '04:30'].map(time => createHrvSample(time, 90 - stress)),
  ];
}
