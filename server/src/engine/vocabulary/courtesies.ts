import type { Rewrite } from './rewrites';

/** Removes the wording around a question that does not change its answer. */
export const COURTESY_REWRITES: Rewrite[] = [
  [
    /^(?:hi|hello|hey|yo|good (?:morning|afternoon|evening))(?:(?: ,)? (?:there|coach|again|friend|dear|to you))*\b/g,
    '',
  ],
  [
    /\b(?:based on|according to|looking at|going by|judging by|given|from) (?:all )?(?:my|the) (?:health )?(?:data|numbers|stats|metrics|watch|app|results)\b/g,
    '',
  ],
  [
    /\bsorry(?: to (?:bother you|ask))?\b|\b(?:to )?be honest\b|\bjust (?:curious|wondering|checking)\b|\bout of (?:interest|curiosity)\b|\bby the way\b/g,
    '',
  ],
  [
    /\b(?:many )?thank(?:s| you)(?: so much| very much| a lot| in advance)?(?:(?: ,)? (?:coach|dear)| for (?:that|(?:your|the) \w+))?\b|\b(?:i )?appreciate it\b/g,
    '',
  ],
  [
    /\bif (?:you can|possible|you dont mind)\b|\bkeep it (?:short|simple|brief)\b|\bin (?:simple terms|plain english)\b/g,
    '',
  ],
  [
    /\b(?:lol|haha|bro|dude|mate|buddy|tbh|btw|omg|ugh|idk|tho|damn|fucking|freaking(?! out)|the (?:hell|heck|fuck))\b/g,
    '',
  ],
  [/\b(?:tell me|let me know|show|check|do you know) (?:if|whether)\b/g, 'is'],
  [
    /\b(?:tell me|let me know|remind me|do you know)(?: ,)? (?=what|how|why|which|when|(?:is|was|did|do|does|am|are|have|has|were)\b)/g,
    '',
  ],
  [
    /\b(?:(?:i )?dont care about|never ?mind|forget(?: about)?|not interested in|^not) (?:my |the )?\w+(?: \w+)? (?=[,.]|just\b)/g,
    '',
  ],
  [/\b(?:for|given|considering) how (?:much|hard|often) i \w+(?: out)?/g, ''],
  [/\b(?:rounded )?to the nearest \w+|^i meaning\b/g, ''],
  [/(?:, )?\bnot (?:on )?[a-z]+day(?= \?|$)/g, ''],
  [/(?<=\b(?:second|third) .{1,30}) after [a-z]+day\b/g, ''],
  [/^was [a-z]+day (?:my|the) only\b/g, 'which days were'],
  [/(?<=\b(?:together|total|combined|up)) , (?:how (?:much|many)|what) is (?:it|that)\b/g, ''],
  [/ {2,}/g, ' '],
];
