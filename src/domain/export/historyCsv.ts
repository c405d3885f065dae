import { sort } from 'd3-array';
import { formatISO } from 'date-fns/formatISO';
import Papa from 'papaparse';

import type { BreathingSession } from '../breathing/breathingSession';
import type { TaggedDay } from '../habits/habitTags';
import type { IntakeLog } from '../intake/intakeLog';
import type { DailyMetrics } from '../metrics/dailyMetrics';
import { isCalibrating } from '../stress/baseline';
import type { DailyScore } from '../stress/dailyScore';
import { getGrade } from '../stress/grade';
import type { OvernightVitals } from '../vitals/overnightVitals';

export interface ExportedHistory {
  days: readonly DailyMetrics[];
  scores: readonly DailyScore[];
  vitals: readonly OvernightVitals[];
  taggedDays: readonly TaggedDay[];
  intakeLogs: readonly IntakeLog[];
  breathingSessions: readonly BreathingSession[];
}

interface DayRecords {
  day: DailyMetrics;
  score: DailyScore | undefined;
  vitals: OvernightVitals | undefined;
  tags: string[];
}

type Cell = string | number | boolean | null | undefined;

type CsvRow = Record<string, Cell> & { record: string; date: string; time?: string };

const DAY_COLUMNS: Record<string, (records: DayRecords) => Cell> = {
  morning_stress: ({ score }) => score?.stress,
  grade: ({ score }) => score && getGrade(score.stress),
  is_calibrating: ({ score }) => score && isCalibrating(score),
  morning_hrv_ms: ({ score }) => score?.hrvMs,
  morning_resting_hr_bpm: ({ score }) => score?.restingHr,
  baseline_hrv_ms: ({ score }) => score?.baselineHrv,
  baseline_resting_hr_bpm: ({ score }) => score?.baselineRestingHr,
  average_stress: ({ day }) => day.averageStress,
  average_hrv_ms: ({ day }) => day.hrvMs,
  resting_hr_bpm: ({ day }) => day.restingHr,
  sleep_min: ({ day }) => day.sleepMin,
  core_min: ({ day }) => day.coreMin,
  deep_min: ({ day }) => day.deepMin,
  rem_min: ({ day }) => day.remMin,
  awake_min: ({ day }) => day.awakeMin,
  in_bed_min: ({ day }) => day.inBedMin,
  sleeping_hrv_ms: ({ vitals }) => vitals?.hrvMs,
  sleeping_hr_bpm: ({ vitals }) => vitals?.heartRate,
  breaths_per_min: ({ vitals }) => vitals?.respiratoryRate,
  wrist_temperature_c: ({ vitals }) => vitals?.wristTemperatureC,
  blood_oxygen_percent: ({ vitals }) => vitals?.oxygenPercent,
  active_kcal: ({ day }) => day.activeKcal,
  exercise_min: ({ day }) => day.exerciseMin,
  stand_hours: ({ day }) => day.standH,
  steps: ({ day }) => day.steps,
  daylight_min: ({ day }) => day.daylightMin,
  mindful_min: ({ day }) => day.mindfulMin,
  noise_db: ({ day }) => day.noiseDb,
  water_ml: ({ day }) => day.waterMl,
  caffeine_mg: ({ day }) => day.caffeineMg,
  tags: ({ tags }) => (tags.length === 0 ? null : tags.join(' ')),
};

const EVENT_COLUMNS = ['time', 'device', 'amount', 'unit', 'pattern', 'completed'];

function roundCell(cell: Cell): Cell {
  return typeof cell === 'number' ? Number(cell.toFixed(2)) : (cell ?? null);
}

function createDayRows({ days, scores, vitals, taggedDays }: ExportedHistory): CsvRow[] {
  const scoreByDate = new Map(scores.map(score => [score.date, score]));
  const vitalsByDate = new Map(vitals.map(night => [night.date, night]));
  const tagsByDate = new Map(taggedDays.map(({ date, tags }) => [date, tags]));
  return days.flatMap(day => {
    const { date } = day;
    const records = {
      day,
      score: scoreByDate.get(date),
      vitals: vitalsByDate.get(date),
      tags: tagsByDate.get(date) ?? [],
    };
    const cells = Object.entries(DAY_COLUMNS).map(
      ([column, getCell]) => [column, roundCell(getCell(records))] as const,
    );
    return cells.every(([, cell]) => cell === null)
      ? []
      : { ...Object.fromEntries(cells), record: 'day', date };
  });
}

function createIntakeRow({ kind, date, atMs, device, amount }: IntakeLog): CsvRow {
  return {
    record: kind,
    date,
    time: formatISO(atMs),
    device,
    amount,
    unit: kind === 'water' ? 'ml' : 'mg',
  };
}

function createBreathingRow({
  date,
  startedAtMs,
  device,
  durationSec,
  pattern,
  completed,
}: BreathingSession): CsvRow {
  return {
    record: 'breathing',
    date,
    time: formatISO(startedAtMs),
    device,
    amount: durationSec,
    unit: 's',
    pattern,
    completed,
  };
}

/** Returns one table in date order, whose `record` column is day, water, caffeine or breathing. */
export function buildHistoryCsv(history: ExportedHistory): string {
  const rows = [
    ...createDayRows(history),
    ...history.intakeLogs.map(createIntakeRow),
    ...history.breathingSessions.map(createBreathingRow),
  ];
  return Papa.unparse(
    {
      fields: ['record', 'date', ...Object.keys(DAY_COLUMNS), ...EVENT_COLUMNS],
      data: sort(
        rows,
        row => row.date,
        // The text of `time` is out of order when the UTC offset changes within a date.
        row => (row.time === undefined ? 0 : Date.parse(row.time)),
      ),
    },
    { escapeFormulae: true },
  );
}
