import Papa from 'papaparse';

import {
  createBreathingRow,
  createDay,
  createIntakeRow,
  createMetricDays,
  createScore,
} from '../../../test/helpers/domainRows';
import { TODAY } from '../../../test/helpers/samples';
import { buildHistoryCsv } from './historyCsv';

const EMPTY_HISTORY = {
  days: [],
  scores: [],
  vitals: [],
  taggedDays: [],
  intakeLogs: [],
  breathingSessions: [],
};

function parseExport(history) {
  return Papa.parse(buildHistoryCsv({ ...EMPTY_HISTORY, ...history }), {
    header: true,
    skipEmptyLines: true,
  });
}

/** Returns the exported rows without their empty cells. */
function readRows(history) {
  return parseExport(history).data.map(row =>
    Object.fromEntries(Object.entries(row).filter(([, cell]) => cell !== '')),
  );
}

describe('buildHistoryCsv', () => {
  it('writes only the header for an empty history', () => {
    expect(parseExport({})).toMatchObject({
      data: [],
      meta: { fields: expect.arrayContaining(['record', 'date']) },
    });
  });

  it('writes every value of a day', () => {
    const rows = readRows({
      days: [
        createDay(TODAY, {
          averageStress: 44.5,
          hrvMs: 48.256,
          restingHr: 57,
          sleepMin: 420,
          coreMin: 260,
          deepMin: 55,
          remMin: 105,
          awakeMin: 12,
          inBedMin: 460,
          activeKcal: 412,
          exerciseMin: 31,
          standH: 0,
          steps: 12500,
          daylightMin: 64,
          mindfulMin: 5,
          noiseDb: 61.4,
          waterMl: 1250,
          caffeineMg: 160,
        }),
      ],
      scores: [createScore(TODAY, 36, { hrvMs: 59, restingHr: 56 })],
      vitals: [
        {
          date: TODAY,
          hrvMs: 62,
          heartRate: 53,
          respiratoryRate: 14.2,
          wristTemperatureC: 35.9,
          oxygenPercent: 97,
        },
      ],
      taggedDays: [{ date: TODAY, tags: ['alcohol', 'lateMeal'] }],
    });

    expect(rows).toEqual([
      {
        record: 'day',
        date: '2027-01-08',
        morning_stress: '36',
        grade: 'Good',
        is_calibrating: 'false',
        morning_hrv_ms: '59',
        morning_resting_hr_bpm: '56',
        baseline_hrv_ms: '50',
        baseline_resting_hr_bpm: '60',
        average_stress: '44.5',
        average_hrv_ms: '48.26',
        resting_hr_bpm: '57',
        sleep_min: '420',
        core_min: '260',
        deep_min: '55',
        rem_min: '105',
        awake_min: '12',
        in_bed_min: '460',
        sleeping_hrv_ms: '62',
        sleeping_hr_bpm: '53',
        breaths_per_min: '14.2',
        wrist_temperature_c: '35.9',
        blood_oxygen_percent: '97',
        active_kcal: '412',
        exercise_min: '31',
        stand_hours: '0',
        steps: '12500',
        daylight_min: '64',
        mindful_min: '5',
        noise_db: '61.4',
        water_ml: '1250',
        caffeine_mg: '160',
        tags: 'alcohol lateMeal',
      },
    ]);
  });

  it('omits a date without values', () => {
    expect(readRows({ days: [createDay(TODAY)] })).toEqual([]);
  });

  it('leaves the cells of missing values empty', () => {
    expect(readRows({ days: [createDay(TODAY, { steps: 900 })] })).toEqual([
      { record: 'day', date: '2027-01-08', steps: '900' },
    ]);
  });

  it.each([
    ['water', 'ml'],
    ['caffeine', 'mg'],
  ])('writes a %s entry in %s', (kind, unit) => {
    expect(readRows({ intakeLogs: [createIntakeRow(kind, 80, '08:15')] })).toEqual([
      {
        record: kind,
        date: '2027-01-08',
        time: '2027-01-08T08:15:00-06:00',
        device: 'phone',
        amount: '80',
        unit,
      },
    ]);
  });

  it('writes a breathing session', () => {
    const session = createBreathingRow('21:00', 38, {
      pattern: '478',
      completed: false,
      device: 'watch',
    });

    expect(readRows({ breathingSessions: [session] })).toEqual([
      {
        record: 'breathing',
        date: '2027-01-08',
        time: '2027-01-08T21:00:00-06:00',
        device: 'watch',
        amount: '38',
        unit: 's',
        pattern: '478',
        completed: 'false',
      },
    ]);
  });

  it('orders rows by date, with the day before its entries', () => {
    const rows = readRows({
      days: [createDay(TODAY, { steps: 900 })],
      intakeLogs: [
        createIntakeRow('water', 250, '09:00'),
        createIntakeRow('caffeine', 80, '2027-01-07 15:00'),
      ],
      breathingSessions: [createBreathingRow('08:00', 64)],
    });

    expect(rows.map(row => row.record)).toEqual(['caffeine', 'day', 'breathing', 'water']);
  });

  it('orders the entries of the repeated hour by instant', () => {
    const intakeLogs = [
      createIntakeRow('water', 100, '2026-11-01 01:50-05:00'),
      createIntakeRow('water', 200, '2026-11-01 01:10-06:00'),
    ];

    expect(readRows({ intakeLogs }).map(row => row.amount)).toEqual(['100', '200']);
  });

  it('reads back 400 days and an entry without a parse error', () => {
    const { data, errors } = parseExport({
      days: createMetricDays(TODAY, 'steps', Array(400).fill(8000)),
      intakeLogs: [createIntakeRow('water', 250, '09:00')],
    });

    expect({ rowCount: data.length, errors }).toEqual({ rowCount: 401, errors: [] });
  });
});
