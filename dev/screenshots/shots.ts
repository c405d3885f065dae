import type { ScenarioName } from '../scenarios/scenarios';
import {
  advanceTime,
  clickChart,
  clickControl,
  fillField,
  holdButton,
  installClock,
  interceptCoach,
  openTab,
  scrollToHeading,
  type Step,
} from './steps';

const openProfileStep = clickControl('Get started');
const openConnectStep = [openProfileStep, clickControl('Continue')];
const openScore = clickControl(/stress \d+ of 100/);
const openSleep = clickControl(/^Sleep,/);
const openWater = clickControl(/^Water,/);
const openCaffeine = clickControl(/^Caffeine,/);
const openBioAge = clickControl(/^Bio Age/);
const openInsights = openTab('Insights');
const openSettings = openTab('Settings');
const openCoach = openTab('Coach');
const openHrv = [openInsights, clickControl(/^Heart rate variability/)];
const openBreathing = clickControl('Breathing exercises');
const startBreathing = [openBreathing, installClock, clickControl('Start')];
const askCoach = [openCoach, fillField('Why is my stress so high today?'), clickControl('Send')];
const selectPeriod = (name: string) => clickControl(name, 'radio');

/** Each state's scenario, and the steps that lead from its first screen to the state. */
export const SHOTS: Record<string, [ScenarioName, ...Step[]]> = {
  'onboarding-welcome': ['first-launch'],
  'onboarding-profile': ['first-launch', openProfileStep],
  'onboarding-limits': [
    'first-launch',
    openProfileStep,
    holdButton('Decrease age', 4500),
    holdButton('Increase deep sleep goal', 4500),
  ],
  'onboarding-connect': ['first-launch', ...openConnectStep],
  'onboarding-import': ['slow-import', ...openConnectStep, clickControl('Connect health data')],
  'onboarding-unavailable': ['health-unavailable', ...openConnectStep],

  'dashboard-loading': ['loading'],
  'dashboard-importing': ['importing'],
  'dashboard-great': ['great'],
  'dashboard-good': ['good'],
  'dashboard-fair': ['fair'],
  'dashboard-poor': ['poor'],
  'dashboard-calibrating': ['calibrating'],
  'dashboard-before-five': ['before-five'],
  'dashboard-no-hrv': ['no-hrv'],
  'dashboard-no-health-data': ['no-health-data'],
  'dashboard-partial-data': ['partial-data', scrollToHeading('Sleep')],
  'dashboard-failed-refresh': ['failed-refresh'],
  'dashboard-scrolled': ['afternoon', scrollToHeading('Movement')],
  'dashboard-undo': ['good', clickControl('Add 250 ml of water')],
  'dashboard-vitals': ['illness'],

  'score-full': ['good', openScore],
  'score-one-reading': ['one-reading', openScore],
  'score-calibrating': ['calibrating', openScore],
  'score-past-day': [
    'good',
    openInsights,
    clickChart(/^Stress trend/, 110),
    clickControl(/^Morning score/),
  ],
  'vitals-unusual': ['illness', openScore, scrollToHeading('Overnight vitals')],
  'vitals-nothing-unusual': ['fair', openScore, scrollToHeading('Overnight vitals')],
  'vitals-not-enough-data': ['calibrating', openScore, scrollToHeading('Overnight vitals')],
  'vitals-empty': ['in-bed-only', openScore, scrollToHeading('Overnight vitals')],

  'water-empty': ['good', openWater],
  'water-entries': ['afternoon', openWater],
  'water-failed-write': ['failed-write', openWater],
  'water-failed-deletion': ['failed-write', openWater, clickControl(/^Delete 500 ml/)],
  'water-amount': ['afternoon', holdButton('Add 250 ml of water', 900)],
  'water-invalid-amount': ['afternoon', openWater, clickControl('Add water'), fillField('4200')],
  'water-ounces': ['ounces', openWater],
  'caffeine-empty': ['good', openCaffeine],
  'caffeine-entries': ['afternoon', openCaffeine],
  'caffeine-amount': [
    'afternoon',
    openCaffeine,
    clickControl('Add caffeine'),
    clickControl('Decrease time'),
  ],
  'caffeine-no-bedtime': ['no-hrv', clickControl('Add 80 mg of caffeine'), openCaffeine],

  'sleep-stages': ['good', openSleep],
  'sleep-no-stages': ['no-stages', openSleep],
  'sleep-in-bed-only': ['in-bed-only', openSleep],
  'sleep-split-night': ['split-night', openSleep],
  'sleep-nap': ['split-night', openSleep, scrollToHeading('Sleep quality')],
  'sleep-partial': ['partial-data', openSleep],
  'sleep-no-heart-rate': ['no-heart-rate', openSleep, scrollToHeading('Overnight heart rate')],
  'sleep-none': ['no-hrv', openSleep],

  'insights-day': ['full-history', openInsights, selectPeriod('Day')],
  'insights-week': ['afternoon', openInsights],
  'insights-month': ['afternoon', openInsights, selectPeriod('Month')],
  'insights-selected': ['afternoon', openInsights, clickChart(/^Stress trend/, 110)],
  'insights-gaps': ['gaps', openInsights, selectPeriod('Month')],
  'insights-one-point': ['first-reading', openInsights, selectPeriod('Day')],
  'insights-no-previous-period': ['calibrating', openInsights],
  'insights-empty': ['no-health-data', openInsights],
  'habits-link': ['afternoon', openInsights, scrollToHeading('Your habits')],
  'habits-no-link': ['good', openInsights, scrollToHeading('Your habits')],
  'habits-not-enough-data': ['calibrating', openInsights, scrollToHeading('Your habits')],
  'habits-empty': ['no-health-data', openInsights, scrollToHeading('Your habits')],

  'metric-week': ['afternoon', clickControl(/^Steps,/)],
  'metric-month': ['afternoon', ...openHrv, selectPeriod('Month')],
  'metric-year': ['full-history', openSleep, clickControl('Sleep trends'), selectPeriod('Year')],
  'metric-selected': ['afternoon', ...openHrv, selectPeriod('Month'), clickChart(/chart/, 190)],
  'metric-gaps': ['gaps', ...openHrv, selectPeriod('Month')],
  'metric-one-point': ['first-reading', ...openHrv],
  'metric-empty': ['no-health-data', ...openHrv],

  'bio-age-younger': ['bio-age-younger', openBioAge],
  'bio-age-older': ['bio-age-older', openBioAge],
  'bio-age-equal': ['bio-age-equal', openBioAge],
  'bio-age-calibrating': ['calibrating', openBioAge],
  'bio-age-no-data': ['no-hrv', openBioAge],

  'coach-empty': ['poor', openCoach],
  'coach-sending': ['poor', interceptCoach(null), ...askCoach],
  'coach-reply': ['poor', ...askCoach],
  'coach-retry': ['poor', interceptCoach(503), ...askCoach],
  'coach-daily-limit': ['poor', interceptCoach(429), ...askCoach],
  'coach-offline': ['offline', openCoach, fillField('How did I sleep?')],
  'coach-long-question': ['poor', openCoach, fillField('How did I sleep this week? '.repeat(36))],
  'coach-data': ['poor', openCoach, clickControl('See exactly what is sent')],

  'breathing-setup': ['afternoon', openBreathing],
  'breathing-inhale': ['poor', ...startBreathing, advanceTime(1000)],
  'breathing-hold': ['poor', ...startBreathing, advanceTime(4200)],
  'breathing-exhale': ['poor', ...startBreathing, advanceTime(8500)],
  'breathing-paused': ['poor', ...startBreathing, advanceTime(2500), clickControl('Pause')],
  'breathing-finished': ['poor', ...startBreathing, page => page.clock.fastForward(64_000)],

  'settings-default': ['good', openSettings],
  'settings-permission-denied': [
    'notifications-denied',
    openSettings,
    clickControl('Stress nudges', 'switch'),
  ],
  'settings-weekly-picker': [
    'good',
    openSettings,
    clickControl('Weekly summary', 'switch'),
    clickControl(/^Delivered/),
  ],
  'settings-confirm-clear': ['good', openSettings, clickControl('Clear coach history')],
  'settings-confirm-delete': ['good', openSettings, clickControl('Delete all app data')],
  'settings-health': ['good', openSettings, clickControl(/^Apple Health/)],
  'settings-privacy': ['good', openSettings, clickControl('Privacy')],

  'app-unexpected-error': ['unexpected-error'],
  'app-database-error': ['database-error'],
};
