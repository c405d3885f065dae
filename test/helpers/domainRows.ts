import { getRangeEndingOn, listDates } from '../../src/domain/dates/localDate';
import { createEmptyHealthDay } from '../../src/domain/metrics/dailyMetrics';
import { buildSleepNights } from '../../src/domain/sleep/buildSleepNights';
import { createSleepSample, parseTime, TODAY } from './samples';

export const YESTERDAY = '2027-01-07';

function getDateOfTime(time) {
  return time.includes(' ') ? time.split(' ')[0] : TODAY;
}

/** Returns a DailyMetrics row in which every value that `fields` omits is missing. */
export function createDay(date, fields = {}) {
  return {
    ...createEmptyHealthDay(date),
    mindfulMin: null,
    waterMl: null,
    caffeineMg: null,
    caffeineDoses: [],
    ...fields,
  };
}

/** Calls `createRow(date, value)` for each of `values`, on consecutive dates up to `lastDate`. */
export function createSeries(lastDate, values, createRow) {
  return listDates(getRangeEndingOn(lastDate, values.length)).map((date, index) =>
    createRow(date, values[index]),
  );
}

/** Returns consecutive days up to `lastDate` that have only `metric`. */
export function createMetricDays(lastDate, metric, values) {
  return createSeries(lastDate, values, (date, value) => createDay(date, { [metric]: value }));
}

/** Returns a calibrated DailyScore from three samples. */
export function createScore(date, stress, fields = {}) {
  return {
    date,
    stress,
    hrvMs: 50,
    restingHr: 60,
    sampleIds: ['first', 'second', 'third'],
    isFromLastEvening: false,
    baselineHrv: 50,
    baselineRestingHr: 60,
    baselineDateCount: 7,
    ...fields,
  };
}

/** Returns a StressSample whose ID is `time`, in the format of `parseTime`. */
export function createStressSample(time, stress, fields = {}) {
  return {
    id: time,
    date: getDateOfTime(time),
    atMs: parseTime(time),
    hrvMs: 50,
    restingHr: 60,
    stress,
    hrvPoints: stress - 50,
    restingHrPoints: 0,
    ...fields,
  };
}

/** Builds nights from tuples of `[stage, start, end, sourceId]`. */
export function createNights(...intervals) {
  return buildSleepNights(intervals.map(interval => createSleepSample(...interval)));
}

export function createNight(...intervals) {
  return createNights(...intervals)[0];
}

export function createIntakeRow(kind, amount, time, fields = {}) {
  return {
    id: `${kind} ${time}`,
    date: getDateOfTime(time),
    kind,
    amount,
    atMs: parseTime(time),
    device: 'phone',
    healthSampleId: null,
    syncState: 'pending',
    ...fields,
  };
}

export function createBreathingRow(time, durationSec, fields = {}) {
  return {
    id: time,
    date: getDateOfTime(time),
    pattern: 'box',
    durationSec,
    startedAtMs: parseTime(time),
    completed: true,
    device: 'phone',
    ...fields,
  };
}
