import type { NumberRange } from '../math/numbers';

export type WaterUnits = 'ml' | 'oz';

export interface Settings {
  age: number;
  deepSleepGoalMin: number;
  units: WaterUnits;
  nudgesEnabled: boolean;
  lastNudgeAtMs: number | null;
  weeklyEnabled: boolean;
  /** 0 is Sunday. */
  weeklyDay: number;
  weeklyHour: number;
  /** HealthKit hides a read denial, so the app knows only that it asked. */
  healthAccessRequested: boolean;
  onboardingCompleted: boolean;
  /** The coach server's rate-limit key, created with the first question. */
  installId: string | null;
}

export const AGE_RANGE: NumberRange = { min: 18, max: 100 };
export const DEEP_SLEEP_GOAL_RANGE: NumberRange = { min: 30, max: 180 };
export const DEEP_SLEEP_GOAL_STEP_MIN = 5;

export const DEFAULT_SETTINGS: Settings = {
  age: 35,
  deepSleepGoalMin: 90,
  units: 'ml',
  nudgesEnabled: false,
  lastNudgeAtMs: null,
  weeklyEnabled: false,
  weeklyDay: 0,
  weeklyHour: 18,
  healthAccessRequested: false,
  onboardingCompleted: false,
  installId: null,
};
