import {
  getDurationQuantities,
  getQuantities,
  joinQuantities,
  type Quantity,
} from '../format/formatNumber';
import { getIntakeQuantity } from '../intake/intakeUnits';
import type { WaterUnits } from '../settings/settings';
import type { MetricKey } from './metricStatistics';

const UNIT_BY_METRIC = {
  hrvMs: 'ms',
  restingHr: 'bpm',
  activeKcal: 'kcal',
  exerciseMin: 'min',
  standH: 'h',
  steps: '',
  daylightMin: 'min',
  mindfulMin: 'min',
  noiseDb: 'dB',
  caffeineMg: 'mg',
};

export function getMetricQuantities(
  metric: MetricKey,
  value: number | null,
  waterUnits: WaterUnits,
): Quantity[] {
  if (value === null) {
    return getQuantities(null);
  }
  switch (metric) {
    case 'sleepMin':
    case 'inBedMin':
      return getDurationQuantities(value);
    case 'waterMl':
      return [getIntakeQuantity(value, waterUnits)];
    default:
      return getQuantities(value, UNIT_BY_METRIC[metric]);
  }
}

/** "412 kcal", "7 h 32 min", or "—" for null */
export function formatMetric(
  metric: MetricKey,
  value: number | null,
  waterUnits: WaterUnits,
): string {
  return joinQuantities(getMetricQuantities(metric, value, waterUnits));
}
