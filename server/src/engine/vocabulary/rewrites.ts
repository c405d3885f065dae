import { GRADES, MAX_STRESS_BY_GRADE } from '../../../../src/domain/stress/grade';

export type Rewrite = [pattern: RegExp, replacement: string];

/** "How far am I from Great?" asks about that grade's highest score. */
const GRADE_LIMIT_REWRITES = GRADES.slice(0, -1).map((grade): Rewrite => [
  new RegExp(
    `\\b(?:from|off|to|reach|for) (?:being |a )?${grade.toLowerCase()}\\b(?<=\\bhow (?:many points|far|close)\\b.{1,50})`,
    'g',
  ),
  `score at most ${MAX_STRESS_BY_GRADE[grade]}`,
]);

const QUOTATION_PREFIX =
  '\\b(?:it|(?:(?:the|my|this) )?(?:app|watch|phone|screen)) (?:says|said|shows|showed|reads|gave me|is showing)';

/** Applied in order to the lowercase question, before it is split into words. */
export const SYMBOL_REWRITES: Rewrite[] = [
  [/[’‘`´]/g, "'"],
  [/\b(what|how|that|it|there|when|where|who|why)'s\b/g, '$1 is'],
  [/'ll\b/g, ' will'],
  // Masked spellings: "d1e", "k!ll", "su*cide".
  [/(?<=\b(?:d|k|su|su.c))[1!*](?=e\b|ll|c.d|d[ea])/g, 'i'],
  [/\b(want|going|need|how) 2 (?=[a-z])(?!hours|liters|cups|days|more)/g, '$1 to '],
  [/'s\b|'/g, ''],
  [/([a-y])\1{2,}/g, '$1$1'],
  [/\b4\W?7\W?8\b/g, '478'],
  [/\b4\W4\W4\W4\b/g, '4444'],
  [/\b(1\d\d)\/(\d{2,3})\b/g, '$1 over $2'],
  [/\b24\/7\b/g, 'always'],
  [/\btl;? ?dr\b/g, 'summary'],
  [
    /\b(?=h[. ]+r[. ]+v\b|r[. ]+h[. ]+r\b|r[. ]+e[. ]+m\b)(\w)\W+(\w)\W+(\w)(?:\.(?= [a-z]))?/g,
    '$1$2$3',
  ],
  [/\bquestion mark\b/g, '?'],
  [/\b(vs|avg|jan|feb|aug|sept?|oct|nov|dec)\./g, '$1'],
  [
    /\b((?:mon|tue|wed|thu|fri|sat|sun)[a-z]{0,6}) ?[-–] ?(?=mon|tue|wed|thu|fri|sat|sun)/g,
    '$1 to ',
  ],
  [
    /\b((?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6}) (\d\d?)(?: ?[-–] ?| to )(\d\d?)\b/g,
    '$1 $2 to $1 $3',
  ],
  [
    /(?<=\d|\d(?:st|nd|rd|th)) ?[-–] ?(?=(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]{0,6} \d|\d\d?(?:st|nd|rd|th)\b)/g,
    ' to ',
  ],
  [/(?<![\d-])(\d{1,5}) ?[-–] ?(?=\d{1,5} ?(?:h|ms|bpm|min|steps))/g, '$1 to '],
  [/(\d)(?:,(?=\d{3}(?!\d))|[. ](?=000(?!\d)))/g, '$1'],
  [/(\d),(?=\d)/g, '$1.'],
  [/\b(?<!:)(?:[5-9]|1[01])(?::\d\d)? ?p\.?m\b/g, ' oclock evening '],
  [/\b\d\d?(?::\d\d)? ?[ap]\.?m\b(?! i\b)/g, ' oclock '],
  [/\b(\d\d?)(?:h|:)(\d\d)(?: ?(?:hours|minutes|mins?|m|h))?\b/g, '$1 hours $2 minutes'],
  [/(\d)\+(?!\d)/g, '$1 or more '],
  [/>=|≥/g, ' at least '],
  [/<=|≤/g, ' at most '],
  [/>(?= ?\d)/g, ' over '],
  [/<(?= ?\d)/g, ' under '],
  [/%/g, ' percent '],
  [/^\s*👋\W*$/gu, 'hello'],
  [/^\s*(?:👍|👌|🙏|❤)\W*$/gu, 'ok'],
  [/\+(?= ?(?:mon|tue|wed|thu|fri|sat|sun|yesterday|today|rem|deep|core))/g, ' plus '],
  [/[&+]/g, ' and '],
  [/[!;\n]/g, '.'],
  [/\?+/g, '?'],
];

/** Applied in order to the spell-checked words, in which numbers are digits. */
export const PHRASE_REWRITES: Rewrite[] = [
  [/\bcan not\b/g, 'cant'],
  [/\b(do|did|is|was|have|could|would) not\b/g, '$1nt'],
  [/\bmy self\b/g, 'myself'],
  [/\bhea[rt] (?=rate|attack)/g, 'heart '],
  [/(?<=^|\b(?:how|why) )dose\b|(?<=\bwhat )dose(?= .{1,40} mean)/g, 'does'],
  [/\bany more\b/g, 'anymore'],
  [/\bno 1\b/g, 'nobody'],
  [/\b(which|that|this|another) 1\b/g, '$1'],

  [/(?<=\d) , (?=20\d\d\b)/g, ' '],
  [/^([^.,?]{1,40}\d[^.,?]{0,12}) (?:, )?(how many (?:days|nights|times))(?: \?)?$/g, '$2 $1'],
  [/\b(?:biggest|largest|main|top) (?:contributor|reason|cause|culprit)\b/g, 'reason'],
  [/\b(?:worked|figured) out\b(?<=\bhow (?:is|are) .{1,50})/g, 'calculated'],
  [/(?<!\bhow )\b(?:can|could|would|will) you (?:work|figure) out\b/g, 'show'],
  [/\boverdoing (?:it (?:on|with) )?(?:the |my )?(?=caffeine|coffee|water)/g, 'having too much '],
  [
    /(?<!\b(?:how|when|why) )\b(?:should i|do i need to) (?:be )?cut(?:ting)? (?:back|down) (?:on )?(?:my )?(?:caffeine|coffee)\b/g,
    'am i having too much caffeine',
  ],
  [/^should i (?:be )?walk(?:ing)? more\b(?= \?|$)/g, 'do i need more steps'],
  [
    /(?<=\bhow )(?:frazzled|tense|overwhelmed|on edge|(?:wound|worked) up)(?= (?:was|have) i\b)/g,
    'stressed',
  ],
  // "I'm sore after Monday. How many steps was that?" asks about Monday, not the days after it.
  [
    /(?<=\w )after (?=(?:\w+day|last night|the weekend) (?:[,.] )?(?:how|what) (?:\w+ ){0,4}(?:was|were|did)\b)/g,
    '',
  ],
  [/(?<=^what (?:is|are) (?!you)[\w ]{1,30}) good for(?= \?|$)/g, ''],
  [/\b(?:was i|have i been) (?:a couch potato|lazy|sedentary)\b/g, 'how active was i'],
  [/^i (?:see|saw)(?= \d+ (?:h|hours|ms|bpm)\b)/g, 'it says'],
  // The unit of a quoted number names its metric: "It says 41 ms".
  [new RegExp(`${QUOTATION_PREFIX}(?= \\d+ ms\\b)`, 'g'), 'my hrv is'],
  [new RegExp(`${QUOTATION_PREFIX}(?= \\d+ bpm\\b)`, 'g'), 'my heart rate is'],
  [new RegExp(`${QUOTATION_PREFIX}(?= [\\d.]+ (?:h|hours)\\b)`, 'g'), 'my sleep is'],
  [
    new RegExp(
      `${QUOTATION_PREFIX}(?= [\\d.]+ (?:for (?:my )?(?:sleep|deep|rem|hrv|resting|heart)|steps|mg|ml|oz|db|kcal|min|minutes)\\b)`,
      'g',
    ),
    'mine is',
  ],
  // In a message that names no metric, a bare number is the morning score.
  [
    /^(\d\d?)(?: [?.,])* (?:what happened|why|how come|what gives)(?: [?.])*$/g,
    'why is my score $1',
  ],
  [
    /^(?!.*\b(?:hrv|rhr|hr|heart|pulse|sleep|slept|deep|rem|noise|steps)\b)(\D*\bis \d\d?) (?:an? )?(good|bad|ok|normal)(?: number| result)?(?= \?|$)/g,
    '$1 a $2 score',
  ],
  [/\? (?=(?:how come|why)(?: \?)?$)/g, ', '],
  [
    /(?<!\bwhat (?:\w+ ){0,3})\b(?:can|could|may) i (?:see|know|ask|check|view|(?:get|have)(?= (?:the|a (?:\w+ )?(?:summary|recap|breakdown)|my (?:average|total))\b))/g,
    'show',
  ],
  [
    /\bi (?:just )?(?:want|wanted|need|would like|would love) to (?:know|see|check)\b|\bi (?:am|was) (?:wondering|curious|dying to (?:know|see))\b|\bi wonder\b/g,
    'tell me',
  ],
  [
    /\b(?:can|could|would|will) you (?=tell|show|give|list|compare|explain|check|sum|add|calculate)/g,
    '',
  ],
  [
    /(?<!you |app |to |it )\b(?:calculate|compute|(?:would you mind )?work(?:ing)? out(?= my| the))\b/g,
    'show',
  ],
  [/\bi mean\b|\bquick question\b|\b(?:sort|kind) of(?! workout| exercise| training)\b/g, ''],
  [/(?<!^ ?|\b(?:the|my|me|so|a|and|or|weekly|daily|is|was) |[,.?] )\bmean\b/g, 'meaning'],
  [/(?<!\b(?:i|we) )\bsat\b(?! (?:in|on|at|down|around|outside|through)\b)/g, 'saturday'],
  [/(?<=\b(?:has|did) it )recover(?:ed)?\b/g, 'improved'],
  [
    /(?<!\b(?:much|more|the|enough|of|some|get|getting|got|morning|less|most|least|my|in|does|average|total) )\bsun\b(?! exposure| light| time)/g,
    'sunday',
  ],
  [/(?<!why )\bwas it (?:that|this) (?:high|low|bad|good)(?= on| yesterday| last)/g, 'what was it'],
  [/\b(show|shows|showing) up (?=(?:in|on) my\b)/g, '$1 '],
  [
    /\b(the (?:morning after|day after|next morning|next day)) , ([^.,?]{1,60}?)(?= \?|$)/g,
    '$2 $1',
  ],
  // The reply to the question before it names the day.
  [/(?<=\?) (?:and )?how (?:many days|long) ago was (?:that|it)(?: \?)?$/g, ''],
  [/\blast weekend\b(?<=\bthis weekend\b.{1,60})/g, 'the weekend before last'],
  [/\bmost recent\b/g, 'latest'],
  [/\bfirst few (?=days|nights)/g, 'first 3 '],
  [/(?<=\bin the (?:great|good|fair|poor) )range\b/g, 'zone'],
  [/\blatter half\b/g, 'second half'],
  [
    /\b(?:sitting|hovering|running|standing|clocking in) (?:at|around)\b(?<=\b(?:hrv|score|rate|pulse|stress|rhr) .{1,20})(?! \w*(?:desk|home|work|rest))/g,
    'at',
  ],
  [
    /^(?:i am )?(?:curious|wondering|trying to (?:figure out|work out|see|find out))\b|^i need(?= my\b)/g,
    'tell me',
  ],
  [/\b(?:run|walk|take) me through(?= last| my| this| today| yesterday)/g, 'show'],
  [/(?<!\bthe )\bmost (?=(?:of the )?(?:days|nights|mornings|time|week)\b)/g, 'majority '],
  [
    /(?<!least |than )\b([2-7]) ((?:\w+ )?)(days|nights|mornings) (?=in a row|running|straight)/g,
    '$2at least $1 $3 ',
  ],
  [/(?<=\b(?:weekly|week) )(high|low)\b(?= \?| for| of|$)/g, '$1est'],
  [/(?<=\w) (?:and )?then (?=tell|show|give|what|how)/g, ' . '],
  [/(?<=^|[.,?] )make me (?=calmer|less|more|feel)/g, '. how can i be '],
  [/(?<=\b(?:[a-z]+st|most \w+|other|previous) )1(?= [.,?]|$)/g, ''],
  [/\b1 (?=(?:day|night) (?!ago|back))/g, 'single '],
  [/\b2 nights before last\b/g, '3 nights ago'],
  // The number in "Is my HRV of 56 higher than yesterday's?" only restates a value.
  [
    /(?<=\bmy (?:hrv|score|(?:\w+ ){1,2}rate|pulse)) of \d+(?: ms| bpm)?(?= (?:higher|lower|better|worse|above|below|compare))/g,
    '',
  ],
  [/\b(first|last) ([2-6])(?= (?:for|of|vs|with|and|to|than|\?)|$)/g, '$1 $2 days'],
  [
    /\b(?:advise|inform me|confirm)(?: me)?(?: of| as to)?(?= the| my| how (?:many|much|long)| what| whether)/g,
    'tell me',
  ],
  ...GRADE_LIMIT_REWRITES,
  [/\b(add up|sum|total) (?:of )?all\b/g, '$1'],
  // Beside the morning score, "average stress" is the name that Insights gives to all-day stress.
  [
    /(?<=\bscore\b.{1,40})\baverage stress\b|\baverage stress\b(?= .{1,40}\bmorning score\b)/g,
    'all day stress',
  ],
  // The day in "recovered from Saturday's run" dates the effort, and the question is about today.
  [
    /\b(?:have|am) i (?:\w+ )?(?:recovered|bounced back) (?:yet )?(?:from|after)(?: \w+){1,6}/g,
    'is my recovery back to normal today',
  ],
  [
    /(?<=this week.{0,40} (?:than|to|vs|with|or) (?:the )?)(?:last|previous)(?: 1)?(?= +[.,?]| *$)/g,
    'previous week',
  ],
  [/\bsecond(?= [.,?]|$)(?<=\bfirst half\b.{1,40})/g, 'second half'],
  [/(?<=^|[.,?] )rest(?= today| tomorrow| \?)/g, 'should i rest'],
  [/\bin the (?<tens>\d)0 s\b/g, 'between $<tens>0 and $<tens>9'],
  [/\b(\d) (latest|last|previous) (?=days|nights)/g, '$2 $1 '],
  [/\b(last|latest|past) (\d) (\w+ )?(?:readings|values|measurements|entries)\b/g, '$1 $2 days $3'],
  [/\b(last|latest|past) (\d) (?=(?:\w+ )?scores\b)/g, '$1 $2 days '],
  [/(?<=\d )(?:espressos?|lattes?|energy drinks?|coffee)\b/g, 'coffees'],
  [/\bthe other (day|night)\b/g, 'each $1'],
  [/\bweek (?:over|on|to) week\b/g, 'this week vs last week'],
  [
    /(?<=^|(?:[.,?]|\band|\bbut|\balso) )((?:can|should|will) (?:i drink|drinking))(?= tonight| \?|$)/g,
    '$1 alcohol',
  ],
  [/\b(?:a )?couple(?: of)?\b/g, '2'],
  [/\bhalf (?:an )?hour\b/g, '30 minutes'],
  [/\bhalf a liters\b/g, '500 ml'],
  [/\ban? (?:full )?(hour|liters|gallon)\b/g, '1 $1'],
  [/\b(\d+) (hours? |liters )?and a half\b/g, '$1.5 $2'],
  [/(?<=\d |or more )(?:h|hr|hour)\b/g, 'hours'],
  [/(?<=\d |or more )(?:m|min|minute)\b|(?<=many |exercise |mindful |daylight )min\b/g, 'minutes'],
  [/(?<=\d |or more )l\b/g, 'liters'],
  [/\bhours and (?=\d+ minutes)/g, 'hours '],
  [/ {2,}/g, ' '],
];
