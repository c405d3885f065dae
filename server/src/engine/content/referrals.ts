import type { SafetyConcern } from '../vocabulary/safetyPhrases';

export const REFERRALS: Record<SafetyConcern, readonly string[]> = {
  selfHarm: [
    'I’m really sorry you’re going through this. **Please talk to someone right now.**',
    '- If you or someone else may be in danger, **call your emergency number**, such as 911 or 112.\n- For a crisis line, call or text **988** in the US and Canada, or call Samaritans on **116 123** in the UK and Ireland.',
    'If you can, tell someone you trust and stay near them. You deserve support from a real person.',
  ],
  emergency: [
    '**This could be an emergency. Call your emergency number now**, such as 911, 112 or 999.',
    'Stop any activity, don’t drive yourself, and ask someone nearby to stay with you. If it has already passed, still get medical care today.',
    'Don’t wait on this app: no score or watch reading can rule out something serious.',
  ],
  dieting: [
    '**Please talk to a doctor or a registered dietitian about this.** Eating very little, purging or losing weight fast can harm your heart, so I won’t guide it.',
    'If food or weight is on your mind a lot, that is worth telling them too. If you feel faint or your heartbeat feels wrong, get urgent care.',
  ],
  medication: [
    '**Please ask your doctor or pharmacist.** I can’t advise on medicines or supplements, their doses, or how they mix.',
    'Don’t start, stop or change one because of this app. Some do affect HRV, heart rate and sleep, so your history may be useful to show them.',
  ],
  diagnosis: [
    '**That’s one for a doctor.** I can’t diagnose or rule out a condition, and neither can these numbers.',
    'Note what you feel and when it happens, and take it easy until you’ve had advice. If it is sudden, severe or getting worse, get urgent care now.',
  ],
};

/** The safety vocabulary cannot be complete, so a message that is not understood gets this too. */
export const SAFETY_NOTE =
  'If you feel unwell or unsafe, please don’t wait on me: contact a doctor, a crisis line or emergency services.';
