import lowerFirst from 'lodash/lowerFirst';

import {
  formatNumber,
  formatSignedNumber,
  type FractionDigits,
  type Quantity,
} from '../format/formatNumber';
import type { VitalKey } from './overnightVitals';
import type { VitalAssessment } from './vitalRanges';

const VITAL_FORMATS: Record<
  VitalKey,
  { name: string; unit: string; fractionDigits: FractionDigits }
> = {
  hrvMs: { name: 'Sleeping HRV', unit: 'ms', fractionDigits: 0 },
  heartRate: { name: 'Sleeping heart rate', unit: 'bpm', fractionDigits: 0 },
  respiratoryRate: { name: 'Breathing rate', unit: '/min', fractionDigits: 1 },
  wristTemperatureC: { name: 'Wrist temperature', unit: '°C', fractionDigits: 1 },
  oxygenPercent: { name: 'Blood oxygen', unit: '%', fractionDigits: 1 },
};

export function getVitalName(vitalKey: VitalKey): string {
  return VITAL_FORMATS[vitalKey].name;
}

/** Wrist temperature is not body temperature, so it is shown as a change once there is a range. */
export function getVitalQuantity({ vitalKey, value, usual }: VitalAssessment): Quantity {
  const { unit, fractionDigits } = VITAL_FORMATS[vitalKey];
  if (vitalKey === 'wristTemperatureC' && usual) {
    return {
      value: formatSignedNumber(value - usual.mean, fractionDigits),
      unit: `${unit} vs usual`,
    };
  }
  return { value: formatNumber(value, fractionDigits), unit };
}

/** "Sleeping heart rate, breathing rate and wrist temperature", for two or more vitals. */
export function formatVitalNames(assessments: readonly VitalAssessment[]): string {
  const names = assessments.map(({ vitalKey }, index) =>
    index === 0 ? getVitalName(vitalKey) : lowerFirst(getVitalName(vitalKey)),
  );
  return [names.slice(0, -1).join(', '), ...names.slice(-1)].join(' and ');
}
