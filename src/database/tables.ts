import type { BreathingSession } from '../domain/breathing/breathingSession';
import type { CoachMessage } from '../domain/coach/coachMessage';
import type { TaggedDay } from '../domain/habits/habitTags';
import type { IntakeLog } from '../domain/intake/intakeLog';
import type { HealthDay } from '../domain/metrics/dailyMetrics';
import type { NudgeLog } from '../domain/notifications/nudgeLog';
import type { Settings } from '../domain/settings/settings';
import type { SleepNight } from '../domain/sleep/sleepNight';
import type { DailyScore, ScoreWindow } from '../domain/stress/dailyScore';
import type { StressSample } from '../domain/stress/stressSample';
import type { DateStart } from '../domain/sync/dateStarts';
import type { RetentionState } from '../domain/sync/retention';
import type { SyncState } from '../domain/sync/syncPlan';
import type { OvernightVitals } from '../domain/vitals/overnightVitals';
import type { Table } from './table';

// Table and column names are the stored format. Changing one requires a migration in schema.ts.

export const settingsTable: Table<Settings> = {
  name: 'settings',
  primaryKey: null,
  columns: {
    age: 'number',
    deepSleepGoalMin: 'number',
    units: 'string',
    nudgesEnabled: 'boolean',
    lastNudgeAtMs: 'number',
    weeklyEnabled: 'boolean',
    weeklyDay: 'number',
    weeklyHour: 'number',
    healthAccessRequested: 'boolean',
    onboardingCompleted: 'boolean',
    installId: 'string',
  },
};

export const syncStateTable: Table<SyncState> = {
  name: 'sync_state',
  primaryKey: null,
  columns: {
    lastSyncAtMs: 'number',
    oldestImportedDate: 'string',
    recentTypes: 'json',
    isHealthReadable: 'boolean',
    newestImportedHrvAtMs: 'number',
  },
};

export const retentionStateTable: Table<RetentionState> = {
  name: 'retention_state',
  primaryKey: null,
  columns: { lastRunDate: 'string', trustedDate: 'string' },
};

export const dateStartsTable: Table<DateStart> = {
  name: 'date_starts',
  primaryKey: 'date',
  columns: { date: 'string', startMs: 'number' },
};

export const stressSamplesTable: Table<StressSample> = {
  name: 'stress_samples',
  primaryKey: 'id',
  columns: {
    date: 'string',
    atMs: 'number',
    hrvMs: 'number',
    restingHr: 'number',
    stress: 'number',
    hrvPoints: 'number',
    restingHrPoints: 'number',
  },
};

export const scoreWindowsTable: Table<ScoreWindow> = {
  name: 'score_windows',
  primaryKey: 'date',
  columns: { date: 'string', eveningStartMs: 'number', cutoffMs: 'number' },
};

export const dailyScoresTable: Table<DailyScore> = {
  name: 'daily_scores',
  primaryKey: 'date',
  columns: {
    date: 'string',
    stress: 'number',
    hrvMs: 'number',
    restingHr: 'number',
    sampleIds: 'json',
    isFromLastEvening: 'boolean',
    baselineHrv: 'number',
    baselineRestingHr: 'number',
    baselineDateCount: 'number',
  },
};

export const sleepNightsTable: Table<SleepNight> = {
  name: 'sleep_nights',
  primaryKey: 'date',
  columns: { date: 'string', mainSleep: 'json', inBed: 'json', naps: 'json', heartRates: 'json' },
};

export const healthDaysTable: Table<HealthDay> = {
  name: 'health_days',
  primaryKey: 'date',
  columns: {
    date: 'string',
    hrvMs: 'number',
    restingHr: 'number',
    restingHrSampleId: 'string',
    averageStress: 'number',
    sleepMin: 'number',
    coreMin: 'number',
    deepMin: 'number',
    remMin: 'number',
    awakeMin: 'number',
    inBedMin: 'number',
    bedtimeMinute: 'number',
    activeKcal: 'number',
    exerciseMin: 'number',
    standH: 'number',
    steps: 'number',
    daylightMin: 'number',
    noiseDb: 'number',
    noiseDurationMin: 'number',
    mindfulSessions: 'json',
    otherWaterMl: 'number',
    otherCaffeineMg: 'number',
    otherCaffeineDoses: 'json',
  },
};

export const intakeLogsTable: Table<IntakeLog> = {
  name: 'intake_logs',
  primaryKey: 'id',
  columns: {
    date: 'string',
    kind: 'string',
    amount: 'number',
    atMs: 'number',
    device: 'string',
    healthSampleId: 'string',
    syncState: 'string',
  },
};

export const breathingSessionsTable: Table<BreathingSession> = {
  name: 'breathing_sessions',
  primaryKey: 'id',
  columns: {
    date: 'string',
    pattern: 'string',
    durationSec: 'number',
    startedAtMs: 'number',
    completed: 'boolean',
    device: 'string',
  },
};

export const coachMessagesTable: Table<CoachMessage> = {
  name: 'coach_messages',
  primaryKey: 'id',
  columns: {
    date: 'string',
    role: 'string',
    text: 'string',
    atMs: 'number',
    sequenceNumber: 'number',
    state: 'string',
    failure: 'json',
    suggestions: 'json',
  },
};

export const nudgeLogsTable: Table<NudgeLog> = {
  name: 'nudge_logs',
  primaryKey: 'id',
  columns: { date: 'string', atMs: 'number', context: 'string', stress: 'number' },
};

export const overnightVitalsTable: Table<OvernightVitals> = {
  name: 'overnight_vitals',
  primaryKey: 'date',
  columns: {
    date: 'string',
    hrvMs: 'number',
    heartRate: 'number',
    respiratoryRate: 'number',
    wristTemperatureC: 'number',
    oxygenPercent: 'number',
  },
};

export const taggedDaysTable: Table<TaggedDay> = {
  name: 'tagged_days',
  primaryKey: 'date',
  columns: { date: 'string', tags: 'json' },
};

/** The tables to which the retention period applies. */
export const HISTORY_TABLES = [
  dateStartsTable,
  stressSamplesTable,
  scoreWindowsTable,
  dailyScoresTable,
  sleepNightsTable,
  healthDaysTable,
  intakeLogsTable,
  breathingSessionsTable,
  coachMessagesTable,
  nudgeLogsTable,
  overnightVitalsTable,
  taggedDaysTable,
];

export const ALL_TABLES = [settingsTable, syncStateTable, retentionStateTable, ...HISTORY_TABLES];
