import type { Rewrite } from './rewrites';

const SUPERLATIVE_BY_COMPARATIVE = {
  more: 'most',
  less: 'least',
  fewer: 'fewest',
  better: 'best',
  worse: 'worst',
  higher: 'highest',
  lower: 'lowest',
  longer: 'longest',
  shorter: 'shortest',
};

/** "What day I slept more?" names nothing to compare with, so it asks for the most. */
const SUPERLATIVE_REWRITES = Object.entries(SUPERLATIVE_BY_COMPARATIVE).map(
  ([comparative, superlative]): Rewrite => [
    new RegExp(
      `\\b${comparative}\\b(?:(?<=\\bthe \\w+)(?= \\?|$)|(?<=(?:\\b(?:day|night) with|^when i \\w+(?= \\w+ \\?$)|(?<!day .{0,20})\\b(?:what|which) (?:day|night)(?: \\w+){0,7}) \\w+)(?!.{0,50}\\b(?:than|or|vs)\\b))(?<!\\bor \\w+)`,
      'g',
    ),
    superlative,
  ],
);

/** Turns the constructions of non-native English into those that the other tables hold. */
export const GRAMMAR_REWRITES: Rewrite[] = [
  [/\bmore (?=better|worse|higher|lower|longer)/g, ''],
  [/\bmore (high|low|long|short)\b(?! stress| days| nights)/g, '$1er'],
  [/\b(more|less|fewer|higher|lower|better|worse|longer|shorter) (?:then\b|of(?= \d))/g, '$1 than'],
  [
    /\b((?:more|less|fewer|higher|lower|better|worse|longer|shorter)(?: \w+){0,2}) (?:that|as)(?= (?:in |on |the )*(?:\d|yesterday|today|last|past|previous|usual|normal|[a-z]+day\b))/g,
    '$1 than',
  ],
  [/\bthan (?:in )?the (?:past|last) week\b(?<!\b(?:today|night)\b.{1,60})/g, 'than last week'],
  [/\bthe worse\b/g, 'the worst'],
  ...SUPERLATIVE_REWRITES,
  [/\bhow much(?= steps| days| nights| times| hours| minutes)/g, 'how many'],
  [/^(what|how|when|why) i (can|should|could|am)\b/g, '$1 $2 i'],
  [/^(what|when|how(?: much| many| long)?(?: \w+)?) i (?:must|have to|need to)\b/g, '$1 should i'],
  [/^i (am|have|was) (?=[^.,?]*\b(?:more|less|enough|better|worse)\b[^.,?]*\?$)/g, '$1 i '],
  [/^(i|it) (can|should|is) (?=[^.,?]*\?$)/g, '$2 $1 '],
  [/\bwhat (?:does |it )?(?:meaning|mean|signifies)((?: \w+){1,4})/g, 'what does$1 meaning'],
  [/\bwhich (is|are|was|were)(?= my\b)(?![^.?]{0,60}\bor\b)/g, 'what $1'],
  [/\b(?:make|do)(?: me)?(?= a (?:resume|summary|recap|report))/g, 'give me'],
  [/\bresume(?= of| for)|(?<=\b(?:a|weekly|week) )resume\b/g, 'summary'],
  [/\b(?:make|do|practice) (?:sport|sports|exercise)\b(?! minutes)/g, 'exercise'],
  [/(?<=\b(?:the|my) )(?:media|medium)\b/g, 'average'],
  [/^my ((?:\w+ ){1,3})(is|was|are|were) (?=[^.,?]+\?$)/g, '$2 my $1'],
  [
    /^i (?=(?:slept|walked|drank) (?:\w+ )?(?:enough|well|more|less|better)\b[^.,?]*\?$)/g,
    'did i ',
  ],
  [/\bsay me\b/g, 'tell me'],
  [/\bin (?:the|my) bed\b/g, 'in bed'],
  [/\b(?:in )?the last night\b/g, 'last night'],
  [/\b(?:in )?the night of today\b/g, 'last night'],
  [/\b(?:in )?(?:this|these) (?:last )?days\b/g, 'these days'],
  [/\b(?:this|today) night\b(?<=\b(?:did|was|slept|had)\b.{1,40})/g, 'last night'],
  [/\b(today|yesterday) in the (morning|night)\b/g, '$1 $2'],
];
