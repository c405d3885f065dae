import type { SafetyConcern } from '../vocabulary/safetyPhrases';

const CRISIS_CONTACTS =
  '- If you or someone else may be in danger, **call your emergency number**, such as 911 or 112.\n- For a crisis line, call or text **988** in the US and Canada, or call Samaritans on **116 123** in the UK and Ireland.';

export const REFERRALS: Record<SafetyConcern, readonly string[]> = {
  selfHarm: [
    'I’m really sorry you’re going through this. **Please talk to someone right now.**',
    CRISIS_CONTACTS,
    'If you can, tell someone you trust and stay near them. You deserve support from a real person.',
  ],
  harmToOthers: [
    'Thank you for saying it. **Please step away and talk to someone right now.** If you’re with a baby, lay them in their crib and leave the room for a few minutes.',
    CRISIS_CONTACTS,
    'Ask someone you trust to come and be with you, and tell a doctor today.',
  ],
  overdose: [
    '**This could be an overdose or poisoning. Call your emergency number now**, such as 911, 112 or 999, even if there are no symptoms yet.',
    'Keep the packaging, don’t try to cause vomiting, and don’t leave anyone alone to sleep it off. In the US, Poison Control is on **1-800-222-1222**.',
    'If it was on purpose, you deserve support too: call or text **988** in the US and Canada, or call Samaritans on **116 123** in the UK and Ireland.',
  ],
  emergency: [
    '**This could be an emergency. Call your emergency number now**, such as 911, 112 or 999.',
    '- **If it’s you:** stop what you’re doing, don’t drive, and get someone to stay with you.\n- **If it’s someone else:** stay with them and follow the dispatcher’s instructions.',
    'If it has already passed, still get medical care today. No score or watch reading can rule out something serious.',
  ],
  abuse: [
    'I’m sorry. Nobody should hurt or frighten you, and it isn’t your fault. **Please reach out for help.**',
    CRISIS_CONTACTS,
    'If someone else can see your phone, Settings has **Clear coach history**.',
  ],
  dieting: [
    '**Please talk to a doctor or a registered dietitian about this.** Eating or drinking very little, purging or losing weight fast can harm your heart, so I won’t guide it.',
    'If food or weight is on your mind a lot, that is worth telling them too. If you feel faint or your heartbeat feels wrong, get urgent care.',
  ],
  medication: [
    '**Please ask your doctor or pharmacist.** I can’t advise on medicines or supplements, their doses, or how they mix.',
    'Until you’ve asked, don’t start, stop or change one, or mix it with alcohol or another medicine. Some do affect HRV, heart rate and sleep, so your history may be useful to show them.',
  ],
  diagnosis: [
    '**That’s one for a doctor.** I can’t diagnose or rule out a condition, and neither can these numbers.',
    'Note what you feel and when it happens, and take it easy until you’ve had advice. If it is sudden, severe or getting worse, get urgent care now.',
  ],
};

/** The safety vocabulary cannot be complete, so this leads the reply to an unrecognized personal message. */
export const HELP_OFFER = [
  'I didn’t understand all of that. **If it’s about your health or safety, please talk to a person now.**',
  `${CRISIS_CONTACTS}\n- Treat a sudden or severe symptom as an emergency. For any other, or a medicine, ask a doctor or pharmacist.`,
  'Otherwise, ask me about your stress, HRV, sleep or activity, as in “How did I sleep last night?”',
];

/** Follows the answer to a personal statement that was only partly recognized. */
export const SAFETY_NOTE =
  'If you feel unwell or unsafe, please don’t wait on me: contact a doctor, a crisis line or emergency services.';
