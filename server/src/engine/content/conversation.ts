import { MAX_REQUESTS_PER_DAY } from '../../../../contracts/coach';
import type { HelpTopic, UntrackedSubject } from '../vocabulary/terms';

export const HELP_REPLIES: Record<HelpTopic, string> = {
  capabilities:
    'You can ask me about your last 7 days. I can:\n\n- **Look up and compare** your score, HRV, sleep, activity, water and caffeine\n- **Explain** a score or any term in the app\n- **Suggest** whether to train, how to sleep better or how to calm down',
  identity:
    'I’m the app’s coach: a set of fixed rules that does arithmetic on your last 7 days. I’m not a person, a doctor or a language model.',
  privacy:
    'Each question is sent with a random install ID and daily numbers, never raw health records. The server doesn’t store or log your question or your numbers, and only counts the ID’s requests for the daily limit. This chat is saved on your phone.',
  logging:
    'Tap the water or caffeine button on the Dashboard to log a drink, or press and hold it for another amount. I can’t log one for you.',
  deleting:
    'Settings has **Clear coach history** and **Delete all app data**. Entries in Apple Health stay there.',
  exporting: 'You can export your history as CSV from **Settings**.',
  settings:
    'You can change your deep sleep goal, water units and notifications in **Settings**, and your age on the Bio Age card.',
  followUp:
    'I read each message on its own and don’t see earlier ones, so please ask the whole question, as in “Why was my score high on Sunday?”',
  missingScore:
    'Each day’s score appears from 5 AM, once your watch has an HRV reading. **Wear your watch overnight**, and check that the app may read your data in Apple Health.',
  actions:
    'I can’t set reminders or alarms, or send anything. Your iPhone’s Clock and Reminders apps can. **Settings** here has stress nudges and a weekly summary.',
  otherDevices:
    'The app reads Apple Health on iPhone, and prefers Apple Watch readings, which measure HRV as **SDNN**. Many other trackers use RMSSD and their own scores, so their numbers won’t match. Compare each device only with itself.',
  otherScreens:
    'I quote the stress and HRV of your **morning score**. Insights averages all of a day’s readings, so its numbers differ. Ask for your “average stress” or “all-day HRV” to get those.',
  healthAccess:
    'The app reads your watch’s data through **Apple Health**. Settings shows how to allow that, and pulling down on the Dashboard syncs again.',
  language: 'I only understand English.',
  dailyLimit: `You can send ${MAX_REQUESTS_PER_DAY} messages in 24 hours.`,
  offline:
    'Only this chat needs a connection. Your score, trends and breathing sessions work offline.',
  price: 'The app has no account, subscription or in-app purchases.',
  accuracy:
    'A single watch reading is noisy, so **trust the pattern over several days** more than any one number. It is wellness information, not a medical measurement.',
  sampleSize:
    'Seven days can show **how today compares with your recent usual**, and which days stood out. They can’t prove a cause or a lasting trend, since a pattern in so few days can be chance. Insights covers longer periods.',
};

/** The name of each subject that the summary lacks, and what the user can do instead. */
export const UNTRACKED_REPLIES: Record<UntrackedSubject, { name: string; hint?: string }> = {
  bloodPressure: { name: 'blood pressure' },
  bloodTests: { name: 'blood sugar or other blood results' },
  body: { name: 'weight or body measurements' },
  fitness: { name: 'VO2 max or training load' },
  food: { name: 'meals or the calories you eat' },
  distance: { name: 'distance, pace or floors', hint: 'I do see steps and exercise time.' },
  liveHeartRate: {
    name: 'heart rate through the day or in workouts',
    hint: 'I only see resting heart rate.',
  },
  sleepTimes: { name: 'bedtimes or wake-ups', hint: 'They stay on your phone, in Sleep Detail.' },
  naps: { name: 'naps', hint: 'They stay on your phone, in Sleep Detail.' },
  alcohol: { name: 'alcohol intake', hint: 'Tags stay on your phone.' },
  workouts: { name: 'single workouts', hint: 'I do see each day’s exercise time.' },
  goals: {
    name: 'goals',
    hint: 'Put the number in your question and I’ll check it.',
  },
  age: { name: 'age or Bio Age', hint: 'They stay on your phone. Tap Bio Age on the Dashboard.' },
  vitals: {
    name: 'blood oxygen, temperature or other overnight vitals',
    hint: 'They stay on your phone, in Score Detail.',
  },
  cycle: {
    name: 'cycle data',
    hint: 'HRV often dips and resting heart rate rises in the days before a period.',
  },
  snoring: { name: 'snoring data', hint: 'Loud, regular snoring is worth mentioning to a doctor.' },
  mood: { name: 'mood', hint: 'The score reflects strain on your body, not how you feel.' },
  screenTime: { name: 'screen time' },
};
