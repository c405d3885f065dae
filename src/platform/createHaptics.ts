import { type HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';

import type { HapticKind, Haptics } from '../services/Haptics';

const FEEDBACK_TYPES: Record<HapticKind, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
};

export function createHaptics(): Haptics {
  return { playHaptic: kind => trigger(FEEDBACK_TYPES[kind]) };
}
