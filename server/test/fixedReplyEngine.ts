import type { CoachEngine } from '../src/CoachEngine';

export const FIXED_REPLY = 'You slept **7 h 32 min** last night.';

export const fixedReplyEngine: CoachEngine = {
  answerQuestion: () => ({ reply: FIXED_REPLY }),
};
