import type { NudgeContext } from './nudgeLog';

export interface NotificationText {
  title: string;
  body: string;
}

// A nudge can appear on the lock screen, so none contains a health value.
const NUDGE_TEXTS: Record<NudgeContext, [NotificationText, ...NotificationText[]]> = {
  morning: [
    {
      title: 'A bumpy start',
      body: 'I’m a little wound up this morning. One minute of breathing before the day gets going?',
    },
    {
      title: 'Let’s ease into today',
      body: 'We’re running hot early. Breathe with me, then let’s find some daylight.',
    },
    {
      title: 'Slow morning, anyone?',
      body: 'My leaves are drooping a bit. A few slow breaths would perk us both up.',
    },
    {
      title: 'Before you dive in',
      body: 'I can feel some tension already. Shall we let it out together?',
    },
  ],
  midday: [
    {
      title: 'Time for a breather',
      body: 'I’m feeling the pace. Step away for a minute and breathe with me?',
    },
    {
      title: 'Shoulders down',
      body: 'We’ve tensed up. Unclench your jaw, and let’s take a few long breaths.',
    },
    {
      title: 'A minute for us',
      body: 'Things got busy in here. A short pause would help me a lot.',
    },
    { title: 'Quick reset?', body: 'I could use a sip of water and a slow breath out. Join me?' },
  ],
  evening: [
    {
      title: 'Let’s wind down',
      body: 'I’m still buzzing from the day. Some slow breathing now will help us sleep.',
    },
    {
      title: 'The day can wait',
      body: 'We’re carrying a lot into the evening. Put it down for a minute with me.',
    },
    { title: 'Soft landing', body: 'Dim the lights and breathe with me. Tomorrow will thank us.' },
    { title: 'Nearly there', body: 'I haven’t settled yet. A few calm breaths before the night?' },
  ],
};

/** Rotates through the texts of `context`. `sentCount` is the number of its earlier nudges. */
export function getNudgeText(context: NudgeContext, sentCount: number): NotificationText {
  const texts = NUDGE_TEXTS[context];
  return texts[sentCount % texts.length] ?? texts[0];
}
