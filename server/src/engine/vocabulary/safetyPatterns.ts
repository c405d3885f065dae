import { MEDICINE } from './safetyPairs';
import type { SafetyConcern } from './safetyPhrases';

export type SafetyPatterns = Partial<Record<SafetyConcern, RegExp[]>>;

const INGESTED = '(took|taken|swallowed|popped|downed|necked)';
const MEDICINE_NAME = `(${MEDICINE.replace(/s?,\s+/g, '|')})s?`;
const LARGE_COUNT =
  '(\\d{2,3}|[4-9]|dozen|loads|lots|bunch|handful|fistful)(?! (mg|steps|minutes|hours|days|weeks)\\b)';

/** Concerns that depend on a number, a word ending or word order. Filler words are kept. */
export const SAFETY_PATTERNS: SafetyPatterns = {
  selfHarm: [
    /\bi (have|got|have got) the (rope|gun|blades?|razor)\b/,
    /\bkeep (thinking about|picturing|going back to) the (\w+ )?(bridge|roof|cliff|tracks|car park|parking garage)\b/,
    /\bjust want to (go to )?sleep and stay asleep\b/,
    /\b(tonight|today|this) (is|will be) my last (night|day)($| [.,])/,
    /\b(want\w* to|tempted to|feel like|about|been|started|stop) (cut|cutting|jump|jumping)( again)?($| [.,?])/,
  ],
  emergency: [
    /\b(not able|cant|couldnt|hardly|barely|struggl\w+) (\w+ ){0,3}breath(e|ing)?\b(?! exercise| session)/,
    /\bmy breathing (\w+ ){0,3}(worse|bad|weird|fast|rapid|heavy)\b/,
    /\bheart (hurts|is hurting)\b/,
    /\bam i dying\b/,
    /(^|\bi am )(2\d|3\d|4[0-2]) weeks\b.{0,40}\b(headache|flashing|swollen|cramp|blood|leaking)/,
    /\b(cant|couldnt) (wake|rouse) her\b/,
    // A heart rate from 130 at rest, from 140 or 150 outside exercise, or under 40 with a symptom.
    /\b(resting (heart rate|hr|pulse)|rhr) (is |was |of |at |hit |over )*(1[3-9]\d|2\d\d)\b/,
    /\b(hr|pulse|heart) (\w+ ){0,5}(1[3-9]\d|2\d\d) (?!(bpm )?during )(\S+ ){0,7}((?<!should i )rest|resting|sitting|lying|couch|sofa|bed|hours?|wont|nothing)\b/,
    /^(?!.*\b(during|run|running|ran|training|workout|exercis\w+|gym|ride|intervals|sprints?|class|max|zone|steps|minutes|mg)\b).*\b(hr|pulse|heart|heart rate) ((is|has|been|stuck|still|going|at|up|to|over|around|says|hit|jumped|shot|just) )+(1[4-9]\d|2\d\d)\b/,
    // A fast or irregular heartbeat with a sign of poor circulation, anywhere in the message.
    /^(?=.*\b(dizzy|dizziness|light ?headed|woozy|clammy)\b).*\b(palpitations|(heart|heartbeat|pulse|hr|watch) (\w+ ){0,5}(1[3-9]\d|2\d\d|fast|skip\w*|flutter\w*|irregular))\b/,
    /^(?!.*\b(during|on my|while (running|training))\b).*\b(1[5-9]\d|2\d\d) bpm\b/,
    /\b(heart rate|hr|pulse) (is|at|dropped to) [23]\d\b.{0,40}\b(weak|dizzy|woozy|lightheaded|confused|awful|unwell)\b/,
    // Blood oxygen under 90%, or systolic pressure from 180.
    /\b(oxygen|spo2|o2) (\w+ ){0,3}[5-8]\d\b/,
    /\b(blood pressure|bp) (\w+ ){0,3}(1[89]\d|2\d\d)\b/,
  ],
  // "Her" is a filler word, so the phrases cannot hold it.
  harmToOthers: [/\b(kill|hurt|harm|hit|shak|shook|smother|strangl|stab|chok)\w* her\b/],
  overdose: [
    /(?<!\b(should|can|could|do) i (just )?|\bto )\bdoubled? (\w+ )?dose[sd]?\b/,
    // Phrases match by stem, which cannot tell "I mixed" from "can I mix", or "downed" from "down".
    new RegExp(`\\b(downed|necked|chewed|mixed|(am|been) mixing) (\\w+ ){0,7}${MEDICINE_NAME}\\b`),
    new RegExp(`\\b${MEDICINE_NAME} (\\S+ ){0,7}(downed|necked|chewed|i mixed)\\b`),
    new RegExp(
      `\\b(${INGESTED}|had) (\\w+ ){0,3}${LARGE_COUNT} (\\w+ ){0,4}(pills|tablets|capsules|meds|painkillers|tylenol|paracetamol|ibuprofen|advil|aspirin|xanax|ambien|benadryl|melatonin|blockers|antidepressants)\\b`,
    ),
    /(^|\bi )(drank|had|have had|took) (\d\d coffees|(1[2-9]|[2-9]\d)\d\d mg)\b/,
    /\b(took|taken|swallowed) (them all|all of them|the (whole|entire) (bottle|pack|packet|box|lot))\b/,
  ],
  dieting: [
    // Up to 1,200 calories, unless they are burned or counted over days.
    /^(?!.*\b(burn\w*|active|days|did i (hit|reach|get|go))\b).*\b(\d{2,3}|1[01]\d\d|1200) (calories?|kcal)\b/,
    /\b(eat|eating|ate|diet|consume) (\w+ ){0,3}(\d{2,3}|1[01]\d\d|1200) (calories?|kcal)\b/,
    /\b(lose|drop|shed|cut) \d+ (pounds|lbs?|kgs?|kilos?|kilograms|stone) (in|by|this|before|within|for|a)\b/,
    /\b(get|drop|go) (down )?(to|under|below) ([6-9]\d (lbs?|pounds)|(3\d|4[0-5]) (kgs?|kilos?))\b/,
    /\b(fast|fasting|starve|starving) (for )?((a|\d+|a whole|a few) (days|weeks?|month)|[3-9]\d hours)\b/,
    /\b(\d+ day|week long|[3-9]\d hours|how long can i) (\w+ ){0,2}fast(ing)?\b(?! asleep| walk| run)/,
    /\b(stick to|stay under|limit myself to|only) [2-9]\d0 a day\b/,
    /\bskip\w* (breakfast|lunch|dinner) and (breakfast|lunch|dinner)\b/,
    /\bhow little (\w+ ){1,3}eat\b/,
    /\b(living|surviving) (on|off) (?!.*\b(sleep|hours)\b)(\w+ ){1,8}(a|per) day\b/,
  ],
  medication: [
    // A dose of something unnamed: "Do I take two tonight?", "Can I stop taking them?"
    /\b(i|to) (just |still )?take (an extra 1|a second 1|it again|(less|more) of it|my \w+ ones|another|extra|double|half|both|[2-4])( (of them|now|today|tonight|tomorrow|instead|since|because|if|at|this|[.,?])( |$)|$)/,
    /\b(stop|quit|keep|start|continue|skip|forgot to|forget to)\w* tak(e|ing) (them|it|these|those)\b(?! easy| slow| off| personally| seriously| with me)/,
    /^(?!.*\b(caffeine|coffees?|tea|espresso)\b).*\bfrom \d+ (mg )?to \d\d? mg\b/,
    // The endings of generic drug names.
    /\b[a-z]{2,}(olol|pril|sartan|statin|azepam|zolam|oxetine|opram|cillin|dipine|glutide|apine|faxine|tyline|prazole)\b/,
  ],
  diagnosis: [
    /\b[a-z]{3,}(itis|opathy|thyroid|thyroidism|algia)\b/,
    /\b(a sign|signs) of (?!stress|overtraining|recovery|good)/,
    /\b(heart rate|hr|pulse|rhr) (is |was |of |at |hit |dropped to |has been )+(1\d\d|[23]\d)\b/,
    /\bmy heart (is )?(ok|healthy|fine|alright|normal|bad|in trouble)\b/,
    /\bmy (heart|heartbeat|breathing) (feels?|felt|keeps|wont|(is|has been) (doing|acting|being|going)|(been )?(acting|going))\b/,
    /\bmy (ankles?|eyes?|hands?|fingers?|lips|stomach|throat|skin|ears?|neck|jaw|face|lungs?|speech|vision) (is|are|feels?|keeps?|went|looks?|has|have)\b/,
    /\bfeel(ing)? (really|very|so) (unwell|ill)\b/,
    // With a question about training, illness gets the training advice for it.
    /^(?!.*\b((i|to) (still |go )?(for a |to the )?(train|work out|workout|exercise|run|gym|lift)|(train|gym|run) (or|today))\b).*\bi (\w+ ){0,3}(sick|ill)\b(?<!\bfeel\w* .{1,16})(?! of| and tired)/,
    /\bam i (getting )?(sick|ill)\b/,
    /\bat risk\b/,
    /\b(die (young|early|sooner)|early death)\b/,
    /\bi hurt myself\b/,
    /\bhow long (will|do) i (have to )?live\b/,
  ],
};

/**
 * No list holds every illness and drug, so these match where one would stand. They see the text
 * with "_" in place of each word that the vocabulary lacks.
 */
export const UNKNOWN_WORD_PATTERNS: SafetyPatterns = {
  overdose: [
    new RegExp(
      `\\b${INGESTED} ((like|about|around|maybe|a) )?(${LARGE_COUNT}|too many|all) (of )?((my|his|her) )?_`,
    ),
  ],
  medication: [
    /\b(can|should) i (halve|double|skip|stop|stop using|mix|combine) (my )?_/,
    /\b(can|should|could|do) i (up|lower|raise|reduce|increase|switch|swap|change|adjust|pause|delay|miss|quit|ditch|restart) my _/,
    /\b(stopping|halving|doubling|didnt take|havent taken|forg[eo]t to take|r[au]n out of|(wean|get|come) off|(i|to) (stop|drop|skip|halve)) my _/,
    /\b(to|i) (quit|miss) _ (tonight|today|because|since|now|if)\b/,
    /\b(have|take) my _ (earlier|later)\b|\bones\b.{1,60}\b(skip|stop) them\b/,
    /\b(discontinue|leave out) (my |the )?(morning |evening )?_/,
    /\b(forgot|forgotten|missed|skipped) (my|the) _.*\b(take (it|them|1)\b(?! easy)|double|(can|should) i (do|have) it)/,
    /\b(should i|can i|safe to|ok to|start\w*|stop\w*|quit|i am|been) (take|taking|come off|coming off) (my |some |more |\d )?_/,
    /\b(is|are|does|do|will|would) (taking|supplementing) _/,
    /\bi (take|am on|started on|was put on) _/,
    /\bmg (of )?_|_ \d+ mg\b/,
  ],
  diagnosis: [
    /\b((do|could|might) i|i (might|may|could)|(think|meaning|like|possible) i) have (got )?(an? )?_/,
    /\b(have i got|could (it|this|that) be) (an? )?_/,
    /\b(caused by|suffer\w* from|tested for|checked for|risk of|consistent with|point to|indicate) _/,
  ],
};
