import type { Readiness } from '../compute/readiness';

export const TRAINING_ADVICE: Record<
  Readiness | 'sore' | 'ill' | 'recentlyIll',
  { verdict: string; tip: string }
> = {
  hard: {
    verdict: '**Today is a good day to train**, and a hard session is fine if you feel up to it.',
    tip: 'Warm up well, and finish hard efforts at least three hours before bed.',
  },
  normal: {
    verdict: '**Train as planned.** Fair is a typical day, so a normal session fits.',
    tip: 'Judge it after the warm-up, and ease off if it feels harder than usual.',
  },
  strained: {
    verdict: '**Train lightly today, and save hard efforts.** Your score is well above your usual.',
    tip: 'Keep to a pace at which you can talk, and check again tomorrow.',
  },
  easy: {
    verdict: '**Keep training easy today**, because your night was short.',
    tip: 'Choose a walk, an easy ride or mobility work, and go to bed early.',
  },
  rest: {
    verdict: '**Make today a rest day**, or keep it very light.',
    tip: 'Swap the workout for a gentle walk and 5 minutes of slow breathing.',
  },
  unknown: {
    verdict: 'For now, **go by how you feel** when you train, and keep it easy after a Poor day.',
    tip: 'Start easy, and only build up if the warm-up feels good.',
  },
  sore: {
    verdict:
      '**Rest or keep it easy** while you feel sore or worn out. How you feel counts for more than the score.',
    tip: 'Walk or stretch gently, and train again once it eases.',
  },
  recentlyIll: {
    verdict:
      '**Rest if you still feel unwell, and otherwise ease back in** with a short, light session.',
    tip: 'Build up over several days. Stop and see a doctor if symptoms return.',
  },
  ill: {
    verdict:
      '**Rest while you’re unwell**, whatever the score says, and see a doctor if it gets worse or lingers.',
    tip: 'Drink plenty, sleep as much as you need, and restart gently.',
  },
};
