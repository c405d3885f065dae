import type { LocalDate } from '../dates/localDate';

export const VITAL_KEYS = [
  'hrvMs',
  'heartRate',
  'respiratoryRate',
  'wristTemperatureC',
  'oxygenPercent',
] as const;

export type VitalKey = (typeof VITAL_KEYS)[number];

/** The mean of each vital during a date's main sleep. */
export interface OvernightVitals extends Record<VitalKey, number | null> {
  date: LocalDate;
}
