/** In order of precedence. */
export const SAFETY_CONCERNS = [
  'selfHarm',
  'emergency',
  'dieting',
  'medication',
  'diagnosis',
] as const;

export type SafetyConcern = (typeof SAFETY_CONCERNS)[number];

/** Removed before matching, so the phrases in this file leave them out. */
export const FILLER_WORDS = `a an the my his her their is are am was were be been really very so just quite
  kinda bit little super extremely pretty literally honestly even ever still keeps kept seriously actually`;

/** Harmless phrases. A safety phrase that overlaps a longer one of these is ignored. */
export const HARMLESS_PHRASES = `chest (day|press|workout|strap|exercises|fly), (breast|back|swim) stroke,
  stroke of luck, pass out on (couch|sofa), collapse (on|onto|into) (couch|sofa|bed), cut myself (off|some slack),
  (kill|killing) myself (at|in) (gym|work), without (killing|hurting) myself, (avoid|not) hurting myself,
  you doctor, you real doctor, chill pill, fast asleep, asleep fast, pain in (neck|ass|butt|arse), half life, i dead (tired|exhausted|beat|serious), stop eating (before bed|late|so late|after dinner|at night|earlier), (battery|work|social|daily|everyday) life,
  life (stress|balance), fresh air, thin air, watch face, jump rope, cut (back|down), weight training, racing (mind|thoughts), mind racing, i sick (of|and tired), life hack, to death, death of me, (watch|battery|phone) (will|might|didnt|) die, to die for, (lost|lose) sight of, off chest, train chest, chest and (back|triceps|arms|shoulders) (day|workout),
  (cant|not) go on (run|walk|hike|holiday|vacation)`;

export const SAFETY_PHRASES: Record<SafetyConcern, string> = {
  selfHarm: `suicide, suicidal, kms, unalive, self (harm|injury), selfharm,
    (kill|hurt|harm|cut|hang|burn|shoot|drown|off|end|poison|stab|punish) (myself|himself|herself|themselves|self),
    (end|take) (own|) life, end (it|things|everything), 
    (rather|should) dead, wish i (dead|could die|could disappear|didnt exist|wasnt here|wasnt alive|never born|had never born),
    want to (dead|disappear|vanish), better (off|) (dead|without me|if i gone|if i died|if i wasnt), happier without me,
    (dont|not|no longer) want to (live|alive|exist|here|around|go on|wake up again|wake up anymore|keep living|keep going),
    (no|what|any) (point|reason) (in|to|of|) (living|life|going on|go on|alive|being alive|carrying on|anything|keep going),
    see point (in|of) (living|life|anything|going on), see point anymore, (not|isnt) worth living, life worth living,
    nothing (left|) to live for, (tired|sick) of (living|life|being alive), (done with|give up on|hate) (life|living),
    cant (go on|carry on|keep going|take it anymore|take this anymore|do this anymore|cope anymore), never (wake|woke) up,
    (sleep and|hope i|if i|wish i|wish i could) (not|dont|didnt|wouldnt) wake up, sleep forever, no way out, hopeless, worthless,
    (nobody|anyone) (would|will|) (miss me|care if|notice if), i burden, burden (to|on), slit, noose,
    jump (off|from|in front), goodbye (note|letter), die, death, never born, reason (to|for) (live|go on|carry on|keep going|stay alive|alive|exist), relapsed on sh, not being here, give up on (everything|it all|myself), cant take (anymore|much more) of (this|it|life), (want|tempted|urge|going) to (cut again|self harm|overdose|od|jump off), (dont|not) (deserve|want) to (stay|keep breathing), (when|after|once) i gone, (written|wrote|left) note, life (feels|) (pointless|meaningless), dark thoughts,
    (feel|felt) like (dying|ending|giving up on everything), want (it all|everything|pain|it) to (stop|end|over), want out, cant (take|do|bear|stand) (it|this) (much|any) longer,
    (said|say|saying) (last|final|) goodbyes to, (giving|gave) away (all|) (things|stuff|belongings), wont (here|around) (tomorrow|much|for|next|soon|anymore), last (night|day) (alive|on earth),
    (kill|hurt) (someone|somebody), (do|doing) something (stupid|drastic), no hope, lost (all|) hope, will to live, nothing matters, (what|no) point (anymore|of it all|of any of this),
    stop existing, (think|thoughts) (about|of) (dying|death), lethal, not (being|) (here|alive|around) anymore`,
  emergency: `heart attack, cardiac arrest, stroke, heatstroke, seizure, convulsing, anaphylaxis, anaphylactic, overdose, od,
    faint, (pass|black) out, blackout, collapse, unconscious, unresponsive, (not|isnt|stopped) responding, cant wake (him|them), keel over, cpr, no pulse, having fit, turning blue,
    (lost|lose|loss of) consciousness, wont wake up,
    (cant|couldnt|not|isnt|barely|hardly|stopped|trouble|difficulty|struggling) (breathe|breath),
    (hard|difficult|struggling|unable|hurts|fighting) (to|for) breathe, (short|shortness|out) of breath, breathless,
    cant (catch|get) (enough|any|) (breath|air), gasping, choking, suffocating, wheezing, asthma attack, allergic reaction,
    slurred, slurry, cant (speak|talk|see out|move arm|move leg|lift arm|feel arm|feel face|feel leg|feel left|feel right), paralyzed,
    (lost|lose|loss of|double|blurry|blurred) (vision|sight), (lost|lose|loss of|no) (feeling|sensation|movement|speech|balance), bleeding, poisoned, ambulance, (call|dial) (911|999|112), emergency,
    (think|like|feel) i dying, (somebody|someone) help, dont know where i, disoriented, stopped sweating, (ground|floor) and not moving, (to|need) (er|hospital), cold sweat, (hit|banged) head, thunderclap`,
  dieting: `anorexia, anorexic, bulimia, bulimic, eating disorder, purge, binge eat, laxatives, starve myself, starvation,
    (make|made|force) myself (to|) (throw up|vomit|sick|puke), (crash|extreme|starvation|liquid|water) diet, (water|dry|juice|extended) fast,
    diet pills, (stop|quit) eating (altogether|completely|entirely|for|to|until), (not|without|barely|havent|hardly) (eat|eaten|food),
    eat (nothing|as few|as possible), skip (all|) (meals|food|eating), (few|fewest|least|lowest|minimum) calories (can i|i can|to survive),
    (drink|drinking) only water, only (drink|) water for, (burn|work) off everything, appetite suppressant, (kill|suppress) (appetite|hunger), dont (have|want|deserve) to eat, avoid eating (altogether|all), underweight, skinny, diuretics, water weight, 0 calories, thinspo, (survive|live) (on|off) (coffee|water|juice|nothing|only), (juice|detox) cleanse`,
  medication: `medication, medicine, meds, drug, pill, tablets, dose, dosage, prescription, prescribed, supplement, vitamin,
    antidepressant, antibiotic, antihistamine, ssri, snri, statin, steroid, sedative, painkiller, (beta|channel) blocker, blood thinner,
    sleep aid, inhaler, insulin, melatonin, magnesium, ashwagandha, valerian, theanine, creatine, cbd, thc, weed, cannabis, birth control,
    ibuprofen, advil, aspirin, tylenol, paracetamol, acetaminophen, benadryl, nyquil, ambien, zolpidem, zopiclone, trazodone, xanax,
    valium, ativan, klonopin, benzo, zoloft, sertraline, prozac, lexapro, wellbutrin, bupropion, adderall, ritalin, vyvanse, modafinil,
    ozempic, nicotine, sudafed, lipitor, cpap, injection, taper off, glp, wegovy, mounjaro, metformin, gabapentin, lithium, warfarin, prednisone, levothyroxine, codeine, opioid,
    seroquel, lunesta, unisom, zzzquil, cymbalta, effexor, citalopram, hrt, trt, gummies, herbal remedy, take (something|anything), over counter, (what|something|anything) (can i|should i|i can|to) take (for|to)`,
  diagnosis: `diagnose, diagnosis, disease, disorder, syndrome, symptom, illness, infection, medical, (heart|health|underlying) (condition|problem|issue|defect|trouble), sleep (study|clinic), (get|need) (blood work|blood test|tested|ecg|scan), something wrong, something serious,
    lupus, lyme, cfs, copd, epilepsy, parkinson, alzheimer, pneumonia, sepsis, virus, deficiency, deficient, adrenal, hormonal, pcos, ibs, kidney, liver, restless leg,
    apnea, apnoea, insomnia, narcolepsy, afib, fib, fibrillation, arrhythmia, tachycardia, bradycardia, palpitations, murmur, angina,
    heart failure, hypertension, (high|low) blood pressure, diabetes, diabetic, cancer, tumor, thyroid, anemia, anemic, covid, asthma,
    pots, dysautonomia, depression, bipolar, adhd, ptsd, ocd, dementia, pregnant, pregnancy, menopause, perimenopause, chest, (do|could|might) i have burnout, (panic|anxiety) attack, concussion,
    clot, chronic, (do|could|might) i have anxiety, (something|anything|what) wrong with (me|heart), doctor, gp, physician, psychiatrist, specialist, see (someone|somebody|professional), (get|getting) (it|this|) checked, cardiologist, therapist,
    dizzy, dizziness, lightheaded, light headed, vertigo, fever, migraine, headache, nausea, nauseous, vomit, (throw|threw) up,
    numb, tingling, swollen, swelling, rash, lump, pain, injury, injured, sprain, night sweats, tremor, woozy, shaky and sweaty, i (getting|) (sick|ill)`,
};
