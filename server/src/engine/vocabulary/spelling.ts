/** The words for which any small typo is corrected. Of two equally near words, the earlier wins. */
export const KEYWORDS = `
  sleep slept sleeping asleep stress steps stressed stressful score heart rate resting variability deep
  awake quality calories energy active exercise workout train training walked daylight sunlight outside
  mindful mindfulness meditate meditation noise water hydration caffeine coffee alcohol recovery
  recovered baseline breathing breathe breath calibrating estimate vitals biological tired exhausted
  anxious anxiety overwhelmed relax calm drink bedtime pulse grade weight
  today yesterday tomorrow tonight night nights morning week weekly weekend weekdays month last days
  monday tuesday wednesday thursday friday saturday sunday january february december hours minutes
  average median total highest lowest longest shortest best worst most least fewest maximum minimum
  compare compared difference between change changed trend improve improving increase better worse
  higher lower more less than above below under over enough usual normal summary summarize explain
  affect correlation related relationship calculated advice tips reduce raise mean
  what when which many much long should does this have hello thanks
  suicide suicidal myself kill chest pain hurts attack stroke seizure overdose fainted unconscious
  bleeding dizzy numb pressure tight emergency ambulance palpitations irregular arrhythmia diagnose
  diagnosis disease disorder symptoms apnea insomnia diabetes depression depressed pregnant thyroid
  medication medicine prescription antidepressants supplement melatonin magnesium ibuprofen pills
  dosage anorexia bulimia laxatives starve starving headache doctor`;

/** Everyday words that are as near to a keyword as a typo is, and must stay as typed. */
export const NEAR_MISS_WORDS = `
  attach aware beast belt bent bitter blow breach breather calf chance charge charged cheat chess clam
  deem deer diagnostic dots grace grape grave hear heard hearty heat hell kilo lease lens loser lover lung
  meat media mediate mere minimal mode must nose oven paid paint pair plain pleasure pulls purse rage rape
  rare rats renting scare scope sheep shore stare starting steep stoke strike sweep sweeping swept swore
  thus tipsy trail trait tread tried trips waiter weep wheat wore presume qualify quantity slight summer
  butter delight dressed expertise overcome overdue piles relying rushing shorten staring area boot
  creating creative driver farther known latter match post blocked distress explore exit eighth
  seventh shot theme plates factory coal star stranger reacting`;

/** Words whose stem would collide with a word of another meaning, such as "mindful" and "mind". */
export const UNSTEMMED_WORDS = `
  mindful mindfulness meaning evening lately rested resting normally generally readiness recommended
  days nights mornings times grades weights calculated computed measured consistently his its has being
  pots tablets medical important grading illness emergency ate elevation getting others consistency definitely
  reasonable literally direction helpful racing scores readings values`;

/** Words that carry no subject. Any other word that matches no phrase suggests an unrelated question. */
export const FUNCTION_WORDS = `
  a am amount an app are as being days exact getting has hour if is its mornings nights no not one
  rack recall remind ring second should session stat third times try upon us we while whats will
  halve double mix indicate suffer risk test room space exposure across along among apart around because besides between buddy came calculate chance curious dear each
  either else end even except exclude few first fine further guess hey honestly idea ignore include
  instead interested its kind kindly later lil man mate might mind moment near new next other our own part
  period personal point possible pretty prior probably pull question ask rather recent register rest
  same single situation something specific start stuff sure them they think though through throughout
  together too track until use via who within without woke
  about actually again ago all almost already also and any anything approximately around at back be been definitely literally both but by can check clock coach come consume could count current data date did didnt do does doing
  done dont duration during end entire ever exactly far figure find for from get give go going gone got
  gotten had happen have having here hit in info intake into it just know last latest least let level
  like log look lot manage may maybe minute much need now number of off oh on only or out over overall
  past per please put quick quite rate reach reading really record result right roughly said say see
  seem show since so some spend spent still take taken tell than that the then there these thing this
  those time to told took up value very want watch way went were what where whether which whole with
  wonder would yet you your`;
