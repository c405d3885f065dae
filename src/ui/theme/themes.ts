import Color from 'color';

import { isInRange } from '../../domain/math/numbers';

const MIN_TEXT_CONTRAST = 4.5;
const ORANGE_TO_YELLOW_HUES = { min: 12, max: 60 };
const DUSK_COLOR = '#1E1540';

/** One fill per grade, metric and sleep stage, in both appearances. */
const FILLS = {
  Great: '#22B07A',
  Good: '#84C044',
  Fair: '#F2AC30',
  Poor: '#EE5D50',
  sleep: '#6166E8',
  hrv: '#E8568C',
  energy: '#F2703D',
  exercise: '#2FAE66',
  stand: '#1FA9BE',
  steps: '#EE9230',
  daylight: '#E3AC08',
  mindful: '#1FAE9B',
  noise: '#9A6BE6',
  water: '#2F9BF0',
  caffeine: '#B0764D',
  awake: '#F59A6B',
  rem: '#5CC3F0',
  core: '#6C8CF5',
  deep: '#5B47D6',
};

/** Replaces the fills that are too dim on a dark card. */
const DARK_FILLS = { deep: '#7B68EE' };

export type ToneName = keyof typeof FILLS | 'accent' | 'neutral';

/** The shades of one color. */
export interface Tone {
  /** Charts and icons. */
  fill: string;
  /** The lighter end of a gradient that ends in `fill`. */
  highlight: string;
  /** Inactive bars. */
  muted: string;
  /** Backgrounds of badges and tracks. */
  tint: string;
  /** The top of a screen's backdrop. */
  backdrop: string;
  /** Has a contrast of 4.5:1 on `tint`, `backdrop`, cards and the background. */
  text: string;
}

interface Palette {
  isDark: boolean;
  background: string;
  card: string;
  /** A control that sits on a card. */
  control: string;
  /** A pill or button that sits on a screen's backdrop. */
  backdropControl: string;
  text: string;
  secondaryText: string;
  separator: string;
  accent: string;
  onAccent: string;
  cardShadow: string;
}

export interface Theme extends Palette {
  tones: Record<ToneName, Tone>;
}

/** Returns `baseColor` with a `fraction` of `addedColor`. */
export function mixColors(baseColor: string, addedColor: string, fraction: number): string {
  return Color(baseColor).mix(Color(addedColor), fraction).hex();
}

function findReadableShade(fill: string, backgrounds: readonly string[], isDark: boolean): string {
  const isReadable = backgrounds.every(
    background => Color(fill).contrast(Color(background)) >= MIN_TEXT_CONTRAST,
  );
  return isReadable
    ? fill
    : findReadableShade(mixColors(fill, isDark ? 'white' : 'black', 0.06), backgrounds, isDark);
}

function createBackdropColor(fill: string, { isDark, card, background }: Palette): string {
  if (!isDark) {
    return Color(mixColors(card, fill, Color(fill).isLight() ? 0.29 : 0.2))
      .saturate(0.22)
      .hex();
  }
  // Darkened orange and yellow turn brown, so those tones get a dusk sky instead.
  if (isInRange(Color(fill).hue(), ORANGE_TO_YELLOW_HUES)) {
    return mixColors(DUSK_COLOR, fill, 0.08);
  }
  return Color(mixColors(background, fill, 0.2))
    .saturate(0.45)
    .hex();
}

function createTone(fill: string, palette: Palette): Tone {
  const { isDark, card, background } = palette;
  const tint = mixColors(card, fill, isDark ? 0.2 : 0.15);
  const backdrop = createBackdropColor(fill, palette);
  return {
    fill,
    highlight: mixColors(fill, 'white', 0.38),
    muted: mixColors(card, fill, isDark ? 0.4 : 0.32),
    tint,
    backdrop,
    text: findReadableShade(fill, [tint, backdrop, card, background], isDark),
  };
}

function createTheme(palette: Palette): Theme {
  const fills = {
    ...FILLS,
    ...(palette.isDark && DARK_FILLS),
    accent: palette.accent,
    neutral: palette.secondaryText,
  };
  const tones = Object.entries(fills).map(([name, fill]) => [name, createTone(fill, palette)]);
  return { ...palette, tones: Object.fromEntries(tones) as Theme['tones'] };
}

export const LIGHT_THEME = createTheme({
  isDark: false,
  background: '#F5F3EE',
  card: '#FFFFFF',
  control: '#F3F1EB',
  backdropControl: '#FFFFFF',
  text: '#1B1F2A',
  secondaryText: '#585F6E',
  separator: '#ECE9E2',
  accent: '#4B50D9',
  onAccent: '#FFFFFF',
  cardShadow: '0 2px 12px rgba(60, 50, 20, 0.05)',
});

export const DARK_THEME = createTheme({
  isDark: true,
  background: '#0E1016',
  card: '#1B1E28',
  control: '#2A2E3A',
  backdropControl: 'rgba(0, 0, 0, 0.42)',
  text: '#F3F4F7',
  secondaryText: '#9FA6B6',
  separator: '#2A2E3A',
  accent: '#969AFF',
  onAccent: '#0E1016',
  cardShadow: '0 2px 12px rgba(0, 0, 0, 0.2)',
});

/** The Breathing screen is dark in both appearances. */
export const BREATHING_THEME = createTheme({
  ...DARK_THEME,
  accent: '#8BE8CF',
  control: '#31444D',
});
