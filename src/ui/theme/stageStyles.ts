import type { SleepSegment } from '../../domain/sleep/sleepNight';
import type { ToneName } from './themes';

export const STAGE_STYLES: Record<SleepSegment['stage'], { name: string; tone: ToneName }> = {
  awake: { name: 'Awake', tone: 'awake' },
  rem: { name: 'REM', tone: 'rem' },
  core: { name: 'Core', tone: 'core' },
  deep: { name: 'Deep', tone: 'deep' },
  unspecified: { name: 'Asleep', tone: 'sleep' },
};
