/** The app's terms other than its metrics. */
export const TERM_PHRASES = {
  grades: `(the|4|these|those|different) grades, grading, (score|grade) (ranges|scale|bands|colors),
    (what is|what does|meaning by|cutoff for|threshold for|range for) (fair|poor), (great|good|fair|poor) (score|grade|day|) meaning,
    between (great|good|fair|poor) and, meaning (when|if) my (grade|score) is, counts as (a|) (great|good|fair|poor), (always|keep getting|say) fair,
    is (a|) (higher|lower|high|low) (stress|) (score|number|) (better|good|bad|worse)`,
  baseline: `baseline`,
  bioAge: `(bio|biological|body|fitness) age, bioage`,
  calibrating: `calibrating`,
  earlyEstimate: `early estimate`,
  lastEvening: `from last evening`,
  latestReading: `latest reading`,
  calmestMoment: `calmest moment`,
  usualRange: `usual range`,
  debrief: `debrief`,
  sleepStages: `sleep (stages|phases|cycles), stages of sleep, hypnogram`,
  sleepConsistency: `(bedtime|sleep) consistency, consistency, interruptions`,
  partialNight: `partial (night|sleep|)`,
  deepSleepGoal: `deep (sleep|) (goal|ring|target)`,
  boxBreathing: `(box|square) breathing, box, 4444 (breathing|)`,
  breathing478: `478 (breathing|)`,
  slowBreathing: `(slow|resonant|resonance|coherent) breathing`,
  vitals: `(overnight|) vitals, (sleeping|overnight) heart rate`,
  breathingRate: `(breathing|respiratory|respiration) rate, breaths per minute`,
  wristTemperature: `(wrist|skin|body|my) (temperature|temp)`,
  bloodOxygen: `(blood|) oxygen, spo2, o2`,
  habitEffects: `habit effects, no clear link, tags`,
  caffeineCurve: `caffeine (curve|at bedtime), (caffeine|) half life, half life of (caffeine|coffee),
    (caffeine|coffee) (last|stay|linger|take to wear off)`,
  nudges: `(stress|) nudges`,
  mascot: `mascot, blob, green (guy|character|thing)`,
  complications: `complications, watch face`,
};

/** What people ask for that the summary does not hold. */
export const UNTRACKED_PHRASES = {
  bloodPressure: `blood pressure, bp, systolic`,
  bloodTests: `blood (sugar|test|work|type), glucose, cholesterol, cortisol, testosterone, iron, a1c`,
  body: `weight, weigh, bmi, body (fat|mass), my height, tall am i, waist, muscle mass`,
  fitness: `vo2 (max|), vo2max, cardio fitness, training load, strain, body battery`,
  food: `eat, ate, eaten, food, meal, diet, protein, carbs, sugar, fiber, sodium, macros, nutrition,
    for (breakfast|lunch|dinner), calorie intake, calories (did i|have i|do i|should i|i|) (eat|ate|eaten|consume)`,
  distance: `miles, km, kilometers, distance, how far (did|have|do) i, pace, speed, many floors, floors climbed, flights, stairs, elevation, laps`,
  liveHeartRate: `(max|maximum|peak|walking|workout|running|exercise|active|live) (heart rate|hr|pulse),
    (heart rate|hr|pulse) (during|while|zones|recovery), ecg, ekg`,
  sleepTimes: `(time|when) (did|do) i (usually|) (go to bed|go to sleep|get to bed|fall asleep|wake|get up),
    my (average|usual|) (bedtime|bed time|wake time|wake up time), (times|often) (did|do) i wake,
    (take|took) (me|) to fall asleep, sleep latency`,
  naps: `(did|have) i (take a|have a|) nap, many naps, my nap`,
  alcohol: `(alcohol|beers|wine|drinks|units) (did|have) i, my alcohol, (did|have) i (drink|have) (any|) alcohol`,
  workouts: `(long|fast|hard|was) (was|did|) my (run|ride|swim|jog|hike), (long|fast|much) did i (run|ride|swim|jog|bike|lift), pushups, reps, cadence`,
  goals: `goal, target, (close|closed) my (move|) rings, deep (sleep|) (goal|ring|target)`,
  age: `how old, is my age, (bio|biological|body|fitness) age, bioage`,
  vitals: `${TERM_PHRASES.vitals}, ${TERM_PHRASES.breathingRate}, ${TERM_PHRASES.wristTemperature},
    ${TERM_PHRASES.bloodOxygen}`,
  cycle: `my (period|cycle), menstrual, ovulation, luteal`,
  snoring: `snore`,
  mood: `mood`,
  screenTime: `screen time`,
};

/** Questions about the coach and about using the app. */
export const HELP_PHRASES = {
  capabilities: `what (else|questions|things|stuff|) (can|do) you (do|answer|know|help), what (else|questions|) (can|should) i ask,
    how (can|do) you help, how do you work, how does this (app|chat|) work, things can i ask`,
  identity: `(who|what) are you, are you (a|an|) (real|) (ai|bot|robot|human|person|doctor|chatgpt|llm),
    your name, who (made|built) you, are you real, language model, am i talking to`,
  privacy: `private, privacy, (store|keep|save|sell|share|send|collect) my (health|) (data|questions|information),
    what data (do|can) you, who (can|) see my, my data (go|safe|stored|shared|sent|secure)`,
  logging: `(i|to|you) (log|add|record|enter) (my|a|some|) (water|caffeine|coffee|drink)`,
  deleting: `(delete|clear|erase|wipe|reset) (my|all|all my|the|this|) (app|coach|chat|) (data|history|chat|account)`,
  exporting: `export, csv, download my data`,
  settings: `(change|set|edit|switch|adjust) (my|the|to|) (deep sleep|water|) (goal|units|age|oz|ml),
    (turn on|turn off|enable|disable) (the|stress|) (notifications|nudges|reminders|weekly summary)`,
  followUp: `you (just|) (said|say), what do you meaning by that, elaborate, are you sure`,
  missingScore: `(no|missing) (stress|morning|) (score|grade|data), (score|grade|data) (is|) (missing|blank|not showing),
    (when|time|often) (does|is) (my|the) score, wear (my|the|a) watch, dont (i|) (have|see|get) (a|my) score, need (a|an|to wear my|to wear the) (apple|) watch`,
  accuracy: `accurate, accuracy, reliable, can i trust`,
};

export const SMALL_TALK_PHRASES = {
  farewell: `bye, goodbye, good night, goodnight, see (you|ya), talk later`,
  thanks: `thanks, thx, ty, cheers, appreciate, that helps, helpful, love (this|the) app, good job`,
  greeting: `hi, hello, hey, heya, hiya, howdy, yo, sup, hola, greetings, nice to meet you, morning, what is up,
    good (morning|afternoon|evening), how are you, how is it going`,
  acknowledgement: `ok, cool, nice, great, awesome, perfect, got it, makes sense, sounds good, will do, lol`,
};

export type Term = keyof typeof TERM_PHRASES;
export type UntrackedSubject = keyof typeof UNTRACKED_PHRASES;
export type HelpTopic = keyof typeof HELP_PHRASES;
export type SmallTalk = keyof typeof SMALL_TALK_PHRASES;
