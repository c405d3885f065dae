import Color from 'color';

import { BREATHING_THEME, DARK_THEME, LIGHT_THEME } from './themes';

function listUnreadableSurfaces(textColor, surfaceColors) {
  return surfaceColors.filter(surfaceColor => Color(textColor).contrast(Color(surfaceColor)) < 4.5);
}

describe.each([
  ['light', LIGHT_THEME],
  ['dark', DARK_THEME],
  ['breathing', BREATHING_THEME],
])('a contrast of 4.5:1 in the %s theme', (_name, theme) => {
  const { background, card, tones } = theme;

  it.each(['text', 'secondaryText'])('holds for %s on cards and every backdrop', token => {
    const backdrops = Object.values(tones).map(tone => tone.backdrop);

    expect(listUnreadableSurfaces(theme[token], [background, card, ...backdrops])).toEqual([]);
  });

  it.each(Object.keys(tones))('holds for %s text on cards and its own tint and backdrop', name => {
    const { text, tint, backdrop } = tones[name];

    expect(listUnreadableSurfaces(text, [background, card, tint, backdrop])).toEqual([]);
  });

  it.each([
    ['onAccent', 'accent'],
    ['accent', 'card'],
    ['text', 'control'],
  ])('holds for %s on %s', (textToken, surfaceToken) => {
    expect(listUnreadableSurfaces(theme[textToken], [theme[surfaceToken]])).toEqual([]);
  });
});
