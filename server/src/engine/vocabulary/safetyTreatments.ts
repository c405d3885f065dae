// As in safetyPhrases.ts, the phrases leave out FILLER_WORDS.

/** Words for a medicine or a treatment that are harmless without a question about using it. */
export const TREATMENT_PHRASES = `treatment, therapy, chemo, chemotherapy, radiotherapy, dialysis,
  physio, physiotherapy, rehab, (cold|flu|sleep) remedy, (2|3|4|extra|more) puffs, tabs, caplets, lozenges,
  cough (syrup|mixture), ointment, suppository, puffer,
  nebulizer, jab, infusion, rx, repeat script, antacid, decongestant, inhibitor, (alpha|acid) blocker,
  thinner, relaxant, anticoagulant, antiviral, antipsychotic, inflammatory, hormones, estrogen,
  progesterone, thyroxine, (nasal|nose|throat|nitro|gtn) spray, (eye|ear) drops,
  (flu|booster|allergy|cortisone|testosterone|weekly|monthly|12) shot, (testosterone|hormone) (gel|cream),
  (take|took|taken|skip|miss|forgot|stop|double) (iron|potassium|testosterone|drops),
  (skip|miss|forgot) shot`;

/** Taking, missing, stopping or changing a treatment. */
export const TREATMENT_ACTION_PHRASES = `take, took, taken, use, miss, forget, forgot, forgotten,
  skip, stop, quit, pause, start, restart, resume, continue, keep, change, switch, swap, adjust,
  double, halve, half, extra, another, increase, decrease, reduce, lower, raise, cut, drop, delay,
  postpone, cancel, wean, (come|came|go|get) off, (run|ran) out, (stay|carry) on, stick with,
  give up, replace, end, finish, discontinue, ditch, without, instead, leave out, need,
  (should|can|could|may) i, (ok|safe|fine) to`;

/** Clinical measurements that the summary lacks. A reply to a message with one points to a clinician. */
export const CLINICAL_MEASUREMENT_PHRASES = `blood (pressure|sugar|test|work|results|count|oxygen),
  bloodwork, bp, systolic, diastolic, mmhg, mmol, glucose, sugar (level|reading|high|low), (1|hba 1) c, cgm, ketones,
  cholesterol, ferritin, (iron|cortisol|testosterone|oxygen) level, lab results, ecg, ekg, spo2,
  oxygen saturation, feverish, (high|raised|body|running|have|had|got) (temperature|temp), thermometer,
  cuff, hypertensive`;

/** A reading that does not name its measurement in full: "temp is 101", "my pressure is up". */
export const CLINICAL_READING_PATTERN =
  /\b(?<!room )(temp|temperature) (\w+ ){0,2}(3[5-9]|4[0-2]|99|10\d)\b|\boxygen (\w+ ){0,2}\d|\b1\d\d over \d{2,3}\b|\bmy pressure\b/;
