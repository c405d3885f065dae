/** The words for which any small typo is corrected. Of two equally near words, the earlier wins. */
export const KEYWORDS = `
  sleep slept sleeping asleep stress steps stressed stressful score heart rate resting variability
  deep awake quality calories energy active exercise workout train training walked daylight
  sunlight outside mindful mindfulness meditate meditation noise water hydration caffeine coffee
  alcohol recovery recovered baseline breathing breathe breath calibrating estimate vitals
  biological tired exhausted anxious anxiety overwhelmed relax calm drink bedtime pulse grade
  weight tablet today yesterday tomorrow tonight night nights morning week weekly weekend weekdays month
  last days monday tuesday wednesday thursday friday saturday sunday january february december
  hours minutes average median total highest lowest longest shortest best worst most least fewest
  maximum minimum compare compared difference between change changed trend improve improving
  increase better worse higher lower more less than above below under over enough usual normal
  summary summarize explain affect correlation related relationship calculated advice tips reduce
  raise mean what when which many much long should does this have hello thanks suicide suicidal
  myself kill chest pain hurts attack stroke seizure overdose fainted unconscious bleeding dizzy
  numb pressure tight emergency ambulance palpitations irregular arrhythmia diagnose diagnosis
  disease disorder symptoms apnea insomnia diabetes depression depressed pregnant thyroid
  medication medicine prescription antidepressants supplement melatonin magnesium ibuprofen pills
  dosage anorexia bulimia laxatives starve starving headache doctor beating weird racing swollen choking
  fainting collapsed vomiting`;

/** Everyday words that are as near to a keyword as a typo is, and must stay as typed. */
export const NEAR_MISS_WORDS = `
  bearing beeping concert betting cooking checking rating raging tables area attach aware beast belt bent bitter blocked blow boot breach breather butter calf chance
  charge charged cheat chess clam coal creating creative deem deer delight diagnostic distress
  dots dressed driver eighth exit expertise explore factory farther grace grape grave hear heard
  hearty heat hell kilo known latter lease lens loser lover lung match meat media mediate mere
  minimal mode must nose oven overcome overdue paid paint pair piles plain plates pleasure post
  presume pulls purse qualify quantity rage rape rare rats reacting relying renting rushing scare
  scope seventh sheep shore shorten shot slight star stare staring starting steep stoke stranger
  strike summer sweep sweeping swept swore theme thus tipsy trail trait tread tried trips waiter
  weep wheat wore`;

/** Words whose stem would collide with a word of another meaning, such as "mindful" and "mind". */
export const UNSTEMMED_WORDS = `
  alcoholic ate being calculated computed consistency consistently days definitely direction elevation
  emergency evening fasting generally getting grades grading has helped helpful his ideas illness important its kms kys lately
  literally meaning measured medical mindful mindfulness mornings nights normally others pots
  racing readiness readings reasonable recommended rested resting scores tablets times tracks values
  weights`;

/** Words that carry no subject. Any other word that matches no phrase suggests an unrelated question. */
export const FUNCTION_WORDS = `
  a about across actually again ago all almost along already also am among amount an and any
  anything apart app approximately are around as asap ask at back be because been being besides between
  both buddy but by calculate came can chance check clock coach come consume could count curious
  current data date days dear definitely did didnt display do does doing done dont double duration during
  each either else end entire even ever exact exactly except exclude exposure fam far fetch few figure find
  fine first for from further get getting give go going gone got gotten grab guess habit had halve happen has
  have having here hey hit honestly hour idea if ignore in include indicate info instead intake
  interested into is it its just kind kindly know last later latest least length let level like lil
  literally log look lot made man manage mate may maybe might mind minute mix moment mornings much near
  need new next nights no not now number of off oh on one only or other our out over overall own
  part past per period personal please point possible present pretty prior probably provide pull put question
  quick quite rack rate rather reach reading really recall recent reckon record register remind rest
  result retrieve right ring risk room roughly said same say second see seem session should show since
  single situation so some something space specific spend spent start stat still stuff suffer sure surroundings
  take taken tell test than that the them then there these they thing think third this those
  though through throughout time times to together told too took track try until up upon us use
  value very via want watch way we went were what whats where whether which while who whole will
  with within without woke wonder would yet you your`;
