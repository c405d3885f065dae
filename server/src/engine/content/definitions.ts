import type { CoachMetric } from '../../../../contracts/coach';
import type { Term } from '../vocabulary/terms';

export const METRIC_DEFINITIONS: Record<CoachMetric, string> = {
  stress:
    'The **morning score** is your body’s stress from 0 to 100, and lower is calmer. It compares your HRV and resting heart rate with your usual. An ordinary morning scores about 50: higher HRV brings it down, and a higher resting heart rate pushes it up.\n\nUp to 25 is Great, up to 45 Good, up to 65 Fair (a typical day), and above that Poor.',
  averageStress:
    '**Average stress**, in Insights, is the mean of all of a day’s readings. The morning score uses only those up to the morning.',
  hrvMs:
    '**HRV**, or heart rate variability, is how much the time between your heartbeats varies. Your watch measures it in milliseconds, with a method called SDNN. Above your usual tends to mean you’re well recovered, and below it that your body is under strain.',
  averageHrvMs:
    '**All-day HRV**, which Insights shows, is the mean of all of a day’s readings. Morning HRV uses only those behind your morning score.',
  restingHr:
    '**Resting heart rate** is how many times your heart beats in a minute when you’re at rest. A few beats above your usual often follows short sleep, alcohol or hard training.',
  sleepMin:
    '**Sleep** is the time you were asleep in your main sleep, without time awake or naps. A night belongs to the day you woke up.',
  deepMin:
    '**Deep sleep** is the slow-wave stage in which your body does most of its physical repair. Most of it comes early in the night.',
  remMin:
    '**REM sleep** (rapid eye movement) is the stage with the most vivid dreams. It supports memory and mood, and most of it comes late in the night.',
  coreMin:
    '**Core sleep** is Apple’s name for light sleep. It is the largest part of a normal night.',
  awakeMin:
    '**Time awake** adds up the moments you woke between falling asleep and getting up. You won’t remember most of them.',
  inBedMin:
    '**Time in bed** is how long you were in bed, asleep or not. The app shows it when no sleep was recorded.',
  sleepQuality:
    '**Sleep quality** scores a night from 0 to 100: duration gives up to 50 points, bedtime consistency 30 and few interruptions 20.',
  steps:
    '**Steps** come from Apple Health, which merges your phone and watch so that none is counted twice.',
  activeKcal:
    '**Active energy** is the calories you burn by moving, on top of what your body uses at rest.',
  exerciseMin:
    '**Exercise time** counts each minute of movement at or above the effort of a brisk walk.',
  standH: 'A **stand hour** is an hour in which you stood and moved for at least a minute.',
  daylightMin:
    '**Time in daylight** is how long your watch sensed outdoor light. Daylight sets your body clock, which helps you sleep.',
  mindfulMin:
    '**Mindful time** combines the breathing sessions you finish here with mindfulness sessions in Apple Health.',
  noiseDb:
    '**Noise level** is the average sound around you in decibels (dB), as your watch measures it. Loud moments count for much more than quiet ones.',
  waterMl: '**Water intake** is the water you log here plus what other apps add to Apple Health.',
  caffeineMg:
    '**Caffeine intake** is the caffeine you log here plus what other apps add to Apple Health. A small coffee has about 80 mg.',
};

export const TERM_DEFINITIONS: Record<Term, string> = {
  grades:
    '**Lower is better.** The score runs from 0 to 100, and a lower score is calmer:\n\n- **Great**: 0 to 25\n- **Good**: 26 to 45\n- **Fair**: 46 to 65, a typical, steady day\n- **Poor**: 66 to 100, a day to go easier',
  baseline:
    'Your **baseline** is your own recent normal, which the app calls your usual: the average of the 7 days before today. Each score compares your HRV and resting heart rate with it.',
  bioAge:
    '**Bio Age** is a wellness estimate that starts from your real age. Higher HRV, a lower resting heart rate and lower stress make it younger, by 15 years at most. It isn’t a medical measure.',
  calibrating:
    '**Calibrating** means the app has fewer than 3 days of your HRV, so it compares you with typical adult values for now. Wear your watch overnight and it switches to your own usual.',
  earlyEstimate:
    'An **early estimate** is a score from fewer than 3 HRV readings. It can still move, and settles once the third arrives.',
  lastEvening:
    '**From last evening** means there is no HRV reading for the day yet, so the score uses your last one after 8 PM the evening before.',
  latestReading:
    'The **latest reading** is the stress from your newest HRV sample. It changes through the day, while the morning score stays put.',
  calmestMoment:
    'The **calmest moment** is your lowest single stress reading in a period. I only see daily numbers, but Insights marks it on the stress chart.',
  usualRange:
    'Your **usual range** covers the middle 80% of your values over the previous 60 days. It appears once there are 7 of them.',
  debrief:
    'The **debrief** is the Dashboard’s short note that compares today with your usual. It is written on your phone and works offline.',
  sleepStages:
    'A night cycles through three **sleep stages**: core (light sleep), deep (physical repair) and REM (dreams, memory and mood), with short spells awake.',
  sleepConsistency:
    '**Bedtime consistency** is how close your bedtime was to your usual over the previous 14 nights, and **interruptions** are your time awake. They give 30 and 20 of sleep quality’s 100 points.',
  partialNight:
    'A **partial night** has recorded sleep for under half of your time in bed, as when the watch’s battery runs out. It is left out of averages.',
  deepSleepGoal:
    'The **deep sleep goal** is the number of minutes that fills the ring in Sleep Detail. You can set it from 30 to 180 in Settings. Around 50 is typical.',
  boxBreathing:
    '**Box breathing** has four equal parts: in for 4 seconds, hold for 4, out for 4, hold for 4. It’s good for steadying your focus.',
  breathing478:
    'In **4-7-8 breathing** you breathe in for 4 seconds, hold for 7 and breathe out for 8. The long exhale suits winding down for sleep.',
  slowBreathing:
    '**Slow breathing** is 5 seconds in and 5 seconds out, with no holds. That pace, six breaths a minute, tends to raise HRV while you do it.',
  vitals:
    '**Overnight vitals** are your sleeping HRV, heart rate, breathing rate, wrist temperature and blood oxygen. Score Detail shows each against your own range from the previous 60 nights.',
  breathingRate:
    '**Breathing rate** is your breaths per minute while asleep. It is one of the overnight vitals and normally changes very little.',
  wristTemperature:
    '**Wrist temperature** is measured while you sleep, as one of the overnight vitals. Alcohol, a warm room, your cycle or illness can raise it.',
  bloodOxygen:
    '**Blood oxygen** estimates how much oxygen your blood carries, as a percentage. It is one of the overnight vitals, on watches that measure it.',
  habitEffects:
    '**Habit effects** compare your next morning’s score on days with and without a habit or tag, over 90 days. They need 5 days of each, and report a link only when it is unlikely to be chance. A link isn’t proof of a cause.',
  caffeineCurve:
    'The **caffeine curve** estimates how much caffeine is still in you, with a half-life of 5 hours: 80 mg at 1 PM is 40 mg at 6 PM and 20 mg at 11 PM.',
  nervousSystem:
    'Your **nervous system** has a “fight or flight” side and a “rest and digest” side, which works through the vagus nerve. When the calm side leads, your heart slows and HRV rises.',
  units:
    'HRV is in milliseconds (**ms**), heart rate in beats per minute (**bpm**), noise in decibels (**dB**) and energy in calories (**kcal**).',
  sdnn: 'Your HRV here is **SDNN**, which Apple Watch records: the standard deviation of the time between your heartbeats. Many other trackers use RMSSD, so their numbers won’t match.',
  nudges:
    '**Nudges** are optional notifications when a stress reading rises above 65. You get at most one in 4 hours, and none from 11 PM to 5 AM.',
  mascot:
    'The **mascot** mirrors your score, from green and smiling when you’re calm to red and grimacing when stress is high.',
  complications:
    '**Complications** show your score as a colored ring on your watch face. They refresh about every 30 minutes, and dim when the reading is over 6 hours old.',
};
