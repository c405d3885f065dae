import { formatDuration } from '../format/formatNumber';
import { getSleepTotals, isPartialSleep, type SleepNight } from './sleepNight';
import type { SleepQuality } from './sleepQuality';

/** Returns the quality, or the reason for none. `night` has a main sleep or a time in bed. */
export function getNightLabel(night: SleepNight, quality: SleepQuality | null): string {
  if (quality) {
    const isWakingRecorded = quality.parts.some(part => part.name === 'interruptions');
    return `Quality ${quality.score} · ${isWakingRecorded ? quality.label : 'Estimated'}`;
  }
  return night.mainSleep ? 'Partly recorded' : 'Time in bed';
}

/** Returns null unless the night is partial. */
export function describePartialNight(night: SleepNight): string | null {
  if (!night.inBed || !isPartialSleep(getSleepTotals(night))) {
    return null;
  }
  return `Only part of your ${formatDuration(night.inBed.durationMin)} in bed was recorded`;
}
