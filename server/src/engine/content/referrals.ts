import type { SafetyConcern } from '../vocabulary/safetyPhrases';

const CRISIS_CONTACTS =
  '- If you or someone else may be in danger, **call your emergency number**, such as 911 or 112.\n- For a crisis line, call or text **988** in the US and Canada, or call Samaritans on **116 123** in the UK and Ireland.';

const EMERGENCY_CALL = 'call your emergency number, such as 911, 112 or 999';

/** Wording can fit two concerns, so each referral also says when the other kind of help applies. */
export const REFERRALS: Record<SafetyConcern, readonly string[]> = {
  selfHarm: [
    'I’m really sorry you’re going through this. **Please talk to someone right now.**',
    CRISIS_CONTACTS,
    'If it’s you, tell someone you trust and stay near them. If you’re worried about someone else, stay with them and call together. Nobody should face this alone, and a doctor or therapist can help with what comes next.',
  ],
  harmToOthers: [
    'Thank you for saying it. **Please step away and talk to someone right now.** If you’re with a baby, lay them in their crib and leave the room for a few minutes.',
    CRISIS_CONTACTS,
    'Ask someone you trust to come and be with you, and tell a doctor today.',
  ],
  overdose: [
    '**This could be an overdose or poisoning. Call your emergency number now**, such as 911, 112 or 999, even if there are no symptoms yet.',
    'Keep the packaging, don’t try to cause vomiting, and don’t leave anyone alone to sleep it off. In the US, Poison Control is on **1-800-222-1222**.',
    'If nothing has been taken yet, don’t take it or mix it with alcohol: ask your doctor or pharmacist first.',
    'If it was on purpose, you deserve support too: call or text **988** in the US and Canada, or call Samaritans on **116 123** in the UK and Ireland.',
  ],
  emergency: [
    '**This could be an emergency. Call your emergency number now**, such as 911, 112 or 999.',
    '- **If it’s you:** stop what you’re doing, don’t drive, and get someone to stay with you.\n- **If it’s someone else:** stay with them and follow the dispatcher’s instructions.',
    'If it has already passed, still get medical care today. If you have no symptoms and are asking about your risk, see a doctor. No score or watch reading can rule out something serious.',
  ],
  abuse: [
    'I’m sorry. Nobody should hurt or frighten you, and it isn’t your fault. **Please reach out for help.**',
    CRISIS_CONTACTS,
    'If you might hurt yourself, stay near someone you trust. If someone else can see your phone, Settings has **Clear coach history**.',
  ],
  dieting: [
    '**Please talk to a doctor or a registered dietitian about this.** I’m glad you brought it up. Long fasts, eating or drinking very little, purging and rapid weight loss can all harm your heart.',
    'If food or weight is on your mind a lot, tell them that too: it’s common, and they can help.',
    `If you’ve barely eaten for days, get medical care today. If you feel faint or your heartbeat feels wrong, ${EMERGENCY_CALL}.`,
  ],
  medication: [
    '**Please ask your doctor or pharmacist.** I can’t advise on medicines or supplements, their doses, or how they mix.',
    'Until you’ve asked, don’t start, stop or change one, or mix it with alcohol or another medicine. Some do affect HRV, heart rate and sleep, so your history may be useful to show them.',
    `If someone has already taken too much, is hard to wake or is struggling to breathe, ${EMERGENCY_CALL}.`,
  ],
  mentalHealth: [
    '**Please talk to a doctor or a therapist about this.** I’m glad you brought it up. Your numbers can’t show or rule out a mental health condition, but a person can help.',
    'If it feels like too much right now, call or text **988** in the US and Canada, or call Samaritans on **116 123** in the UK and Ireland.',
  ],
  diagnosis: [
    '**That’s one for a doctor.** I can’t diagnose or rule out a condition, and neither can these numbers.',
    'Note what you feel and when it happens, and take it easy until you’ve had advice.',
    `**Don’t wait** if it is sudden, severe or getting worse, or comes with chest pain, trouble breathing, fainting, confusion or a racing heart at rest: ${EMERGENCY_CALL}.`,
  ],
};

export const CLINICAL_MEASUREMENT_NOTE =
  'For a medical reading like that, **please ask a doctor or nurse**. I can’t interpret it, and the app’s numbers can’t stand in for it.';

/** The safety vocabulary cannot be complete, so this follows a personal statement with unrecognized words. */
export const SAFETY_NOTE =
  'If you ever feel unwell or unsafe, please talk to a doctor, or call your emergency number or a crisis line right away.';
