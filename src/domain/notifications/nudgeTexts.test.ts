import { getNudgeText } from './nudgeTexts';

describe('getNudgeText', () => {
  const texts = ['morning', 'midday', 'evening'].flatMap(context =>
    [0, 1, 2, 3].map(sentCount => getNudgeText(context, sentCount)),
  );

  it('has four different texts for each context', () => {
    expect(new Set(texts.map(text => text.body)).size).toBe(12);
  });

  it('repeats the first text after the last', () => {
    expect(getNudgeText('morning', 4).title).toBe('A bumpy start');
  });

  it('puts no number on the lock screen', () => {
    expect(JSON.stringify(texts)).not.toMatch(/\d/);
  });
});
