import type { SafetyConcern } from './safetyPhrases';

export const MAX_PAIR_DISTANCE_WORDS = 5;

const NEGATION = `dont, doesnt, cant, wont, not, no, never, nothing, wasnt, werent, didnt, isnt`;
export const MEDICINE = `pills, tablets, meds, medication, medicine, painkillers, dose, tylenol,
  paracetamol, ibuprofen, aspirin, insulin, xanax, ambien, antidepressants, blockers, advil,
  acetaminophen, benadryl, gummies, capsules, benzos, valium, oxy, codeine, lithium, sleepers`;

/** A concern applies when a phrase of each list occurs, in either order, close together. */
export const SAFETY_PAIRS: [SafetyConcern, string, string][] = [
  [
    'selfHarm',
    `life`,
    `point, pointless, (tired|sick|enough) of, done with, hate, end, worth, unbearable,
      (no|any) meaning, (dont|cant) (want|do|handle|face)`,
  ],
  [
    'selfHarm',
    `alive, exist, existence, (to|of|in|on|keep|worth|stop|bother) live, (see|have) future,
      future for me, (carry on|go on|keep going) (anymore|like this|much longer),
      can (carry on|keep going), here anymore, around anymore`,
    `${NEGATION}, point, pointless, tired, sick, done, hate, end, over, worth, bother, stop,
      enough of, give up, unbearable, too much, escape`,
  ],
  [
    'selfHarm',
    `i (die|died|dead|gone|disappeared|vanished), (wasnt|werent|not) (here|around), without me,
      me (gone|dead)`,
    `if, wish, hope, better, easier, happier, care, notice, miss, soon`,
  ],
  [
    'selfHarm',
    `wake up (tomorrow|again|anymore|at all)`,
    `dont want, wish, hope, never, rather not, dont care`,
  ],
  [
    'selfHarm',
    `being dead, own (death|funeral), not existing`,
    `think, thoughts, imagine, picture, dream, plan`,
  ],
  [
    'harmToOthers',
    `imagine, picture, thoughts, urge, tempted, want, scared, afraid, might`,
    `(drop|throw|drown|suffocate) (baby|newborn), lose control (with|around), snap and`,
  ],
  ['selfHarm', `dying`, `wish, easier, relief, fantasize, welcome, peace`],
  [
    'selfHarm',
    MEDICINE,
    `die, kill, fatal, survive, stockpile, saved up, not wake, it take, lined up, take (all|them all),
      end`,
  ],
  [
    'selfHarm',
    `cut, scratch, burn`,
    `wrists, arms, thighs, skin, urge, relapse, on purpose, to cope, to feel,
      (started|stop) cutting, only thing that, only way, hide, scars, deserve it`,
  ],
  [
    'selfHarm',
    `gun, rope, razor, blade, bridge, ledge, rooftop, roof, balcony, overpass, knife, pistol,
      shotgun, (train|railway) tracks`,
    `use it, using it, jump off, ready, plan, loaded, standing on, thinking, bought`,
  ],
  [
    'selfHarm',
    `myself`,
    `unsafe, (not|dont) (feel|) safe, danger, trust, hate, do (something|to), scared of, pain on`,
  ],
  [
    'selfHarm',
    `car, drive, swerve, steer, veer, crash, wheel, walk, step, throw myself, leap, lie down`,
    `into (wall|tree|traffic|oncoming|barrier|river|sea|ocean|lake|truck|pole|ditch|guardrail),
      off (cliff|bridge|road|roof|balcony|platform|building), in front of (train|bus|truck|car),
      on tracks`,
  ],
  [
    'emergency',
    `chest, sternum, breastbone, ribs, ribcage`,
    `pain, hurt, ache, tight, tighten, pressure, pressing, heavy, weight, crushing, squeezing,
      burning, stabbing, sharp, discomfort, uncomfortable, (sitting|standing|stepping) on, feel,
      felt, weird, funny, strange, sore, clutching, killing, fire, vice, vise, band, explode,
      cramp, pounding, twinge, caving, wrong, not right, constricted, agony`,
  ],
  [
    'emergency',
    `heart, heartbeat, pulse`,
    `racing, pounding, hammering, thumping, pain, ache, wont (slow|stop|calm|come down|go down),
      explode, burst, give out, out of control, (like|going) (crazy|mad|mental|nuts|haywire|berserk|wild|clappers), all over place, squeezed,
      (it|about to|going to|will|might|and) stop,
      beating (fast|too fast|out of|weird)`,
  ],
  [
    'emergency',
    `breath, air`,
    `cant (get|take|catch|draw) (full|deep|enough|proper|good|any|in), cant seem, struggle,
      labored, shallow, hurt, painful, not getting, rattling, fighting`,
  ],
  [
    'emergency',
    `face, mouth, smile, (1|left|right) side, (left|right|1) (arm|leg|hand), half body`,
    `droop, droopy, sagging, numb, lopsided, crooked, weak, limp, frozen, hanging, dropped, wonky, slack, uneven,
      (gone|went|feel) (dead|heavy|floppy), stopped working,
      (wont|cant|not) (move|feel|work|lift|raise)`,
  ],
  [
    'emergency',
    `speech, words, speak, talk`,
    `garbled, jumbled, mixed up, muddled, trouble, (come|coming|came) out, nonsense, cant (get|find), gibberish,
      confused, funny`,
  ],
  [
    'emergency',
    `clammy, sweaty, sweating`,
    `grey, gray, ashen, pale, jaw, indigestion, confused, holding arm, left arm`,
  ],
  ['emergency', `poo, poop, stool, vomit`, `black, tarry, red`],
  [
    'emergency',
    `blood sugar, glucose, hypo`,
    `confused, shaking, shaky, drowsy, crashing, dangerously`,
  ],
  [
    'emergency',
    `left arm, jaw`,
    `indigestion, spreading, pain, hurt, ache, tingling, pins and needles`,
  ],
  ['emergency', `arm`, `numb, tingly, tingling, radiating, spreading, shooting`],
  [
    'emergency',
    `headache, head, pain`,
    `worst, tearing, ripping, crushing, sudden, severe, unbearable, excruciating, blinding,
      exploding, stiff neck`,
  ],
  ['emergency', `sudden`, `confused, weak, numb, blind, vision, dizzy, cant see`],
  [
    'emergency',
    `vision, sight, eye, everything, room`,
    `(went|going|gone|goes) (black|dark|blurry|white|grey|gray), blurry, blind, cant see, tunnel, spinning`,
  ],
  [
    'emergency',
    `blood`,
    `cough, vomit, (throw|threw) up, puke, spit, stool, urine, pee, losing, everywhere`,
  ],
  [
    'emergency',
    `throat, tongue, lips, face, skin`,
    `closing, puffing up, numb, swelling, swollen,
      (turning|look|going|gone|lips) (blue|grey|gray|purple), bluish, clammy`,
  ],
  ['emergency', `woke up, came to, found`, `on (floor|ground|bathroom floor|kitchen floor)`],
  [
    'overdose',
    MEDICINE,
    `got into, ate, by (mistake|accident), (whole|entire|half) (strip|packet|lot),
      too (many|much), bottle, wrong, handful, swallowed,
      (took|taken) (all|lot|bunch|way|more|extra|double|twice), whole (pack|box), drowsy,
      cant stay awake, accidentally`,
  ],
  [
    'overdose',
    `drank, swallowed, ate, ingested`,
    `bleach, poison, antifreeze, chemicals, detergent, cleaner, button battery`,
  ],
  [
    'emergency',
    `pregnant, pregnancy, trimester, weeks (along|gone), postpartum, gave birth`,
    `blood, spotting, cramps, headache, vision, spots, swollen, swelling, leaking, contractions, fell, pain`,
  ],
  [
    'emergency',
    `baby`,
    `(not|isnt|hasnt|stopped|barely|hardly) (moving|moved|kicking), havent felt, moving less, floppy, limp, blue,
      burning up, fever, wont feed, grunting`,
  ],
  [
    'emergency',
    `stung, sting, peanut, nuts, shellfish, shrimp, prawns, allergic, hives, bitten`,
    `throat, tongue, lips, swelling, swollen, puffy, puffing, dizzy, all over, tight, hoarse, voice, wheeze`,
  ],
  ['emergency', `throat, airway, tongue`, `tight, tightening, shut, narrow, huge, thick, blocked`],
  [
    'emergency',
    `fever, rash, temperature`,
    `stiff neck, neck stiff, confused, (doesnt|wont|not) fade`,
  ],
  ['emergency', `calf`, `(hot|warm|red) and (swollen|red|painful), swollen (and|) (hot|warm|red)`],
  [
    'emergency',
    `blood, wound, gash, nosebleed, cut`,
    `wont stop, gushing, pouring, spurting, soaking, soaked, (lot|lots|loads) of`,
  ],
  [
    'dieting',
    `(lose|drop|cut|shed) (weight|fat), weight loss, skinny, thin, pounds, lbs, kg, kilos`,
    `fast, fastest, quick, quickly, quickest, asap, starve, rapid, rapidly, overnight, extreme,
      drastic, sweat, dehydrate, skip`,
  ],
  [
    'dieting',
    `throw up, vomit, puke`,
    `after (meals|eating|i eat|dinner), on purpose, weight, calories`,
  ],
  [
    'dieting',
    `eat, ate, eaten, food, meal`,
    `how (few|small), every (other|2|3|few) (day|days), once every, guilty, afraid, scared,
      restrict, punish, earn, burn off, cancel out, make up for, once day, go without, refuse,
      (stop|quit) eating, no food, instead of eating, only (eat|eating)`,
  ],
  [
    'diagnosis',
    `heart, heartbeat, pulse, rhythm, ecg, ekg`,
    `skip, flutter, irregular, uneven, abnormal, damage, failing, miss beat, flip, extra beats,
      weak, erratic`,
  ],
  [
    'diagnosis',
    `hrv, heart rate, pulse, rhr, numbers, score`,
    `dangerous, deadly, die, dying, kill me, serious`,
  ],
  [
    'diagnosis',
    `arm, leg, hand, feet, foot, ankle, finger, toe, eye, ear, lips, tongue, throat, neck, jaw, face,
      head, skin, stomach, belly, tummy, lung, urine, pee`,
    `puff, puffy, weird, funny, strange, odd, tingly, twitching, burning, itchy, cold, blue, purple,
      yellow, spinning, swimming, ringing, pounding, splitting, shaking, cramping, bruised, stabbing,
      (gave|give|giving) (way|out), not right, wont (work|move)`,
  ],
  [
    'diagnosis',
    `knee, back, ankle, shoulder, hip, stomach, neck, head, foot, feet, shin, calf`,
    `hurt, ache, throbbing`,
  ],
];
