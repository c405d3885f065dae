import { formatDuration } from '../format/formatNumber';
import { getSleepTotals, isPartialSleep, type SleepNight } from './sleepNight';
import type { SleepQuality } from './sleepQuality';

/** Returns the night's quality, or the reason that it has none. */
export function getNightLabel(night: SleepNight, quality: SleepQuality | null): string {
  if (quality) {
    return `Quality ${quality.score} · ${quality.label}`;
  }
  if (night.mainSleep) {
    return 'Partly recorded';
  }
  return night.inBed ? 'Time in bed' : 'Naps only';
}

/** Returns null unless the night is partial. */
export function describePartialNight(night: SleepNight): string | null {
  if (!night.inBed || !isPartialSleep(getSleepTotals(night))) {
    return null;
  }
  return `Only part of your ${formatDuration(night.inBed.durationMin)} in bed was recorded`;
}
