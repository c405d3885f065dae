import { getRangeEndingOn, type LocalDate } from '../domain/dates/localDate';
import {
  assessVitals,
  VITAL_RANGE_NIGHT_COUNT,
  type VitalAssessment,
} from '../domain/vitals/vitalRanges';
import type { AppDatabase } from './AppDatabase';
import { overnightVitalsTable } from './tables';

export async function getVitalAssessments(
  database: AppDatabase,
  date: LocalDate,
): Promise<VitalAssessment[]> {
  const range = getRangeEndingOn(date, VITAL_RANGE_NIGHT_COUNT + 1);
  return assessVitals(await database.getRows(overnightVitalsTable, range), date);
}
