import type { BreathingPhaseKind } from '../../domain/breathing/breathingSchedule';
import type { BreathingPattern } from '../../domain/breathing/breathingSession';

export const PATTERN_TEXTS: Record<
  BreathingPattern,
  { shortName: string; name: string; description: string }
> = {
  box: {
    shortName: 'Box',
    name: 'Box breathing',
    description:
      'In for 4, hold for 4, out for 4, hold for 4. Steadies you when you need to focus.',
  },
  '478': {
    shortName: '4-7-8',
    name: '4-7-8 breathing',
    description: 'In for 4, hold for 7, out for 8. A long breath out for winding down.',
  },
  slow: {
    shortName: 'Slow',
    name: 'Slow breathing',
    description: 'In for 5, out for 5, with no holds. Six breaths a minute tends to lift HRV most.',
  },
};

export const PHASE_TEXTS: Record<BreathingPhaseKind, { instruction: string; shortName: string }> = {
  inhale: { instruction: 'Breathe in', shortName: 'In' },
  holdFull: { instruction: 'Hold', shortName: 'Hold' },
  exhale: { instruction: 'Breathe out', shortName: 'Out' },
  holdEmpty: { instruction: 'Hold', shortName: 'Hold' },
};
