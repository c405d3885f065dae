import Color from 'color';
import { scaleLinear } from 'd3-scale';

import { getGrade, type Grade } from '../../domain/stress/grade';

export type MascotExpression =
  'beaming' | 'smiling' | 'neutral' | 'grimacing' | 'asleep' | 'serene';

export interface MascotAppearance {
  expression: MascotExpression;
  hue: number;
  saturation: number;
}

const EXPRESSION_BY_GRADE: Record<Grade, MascotExpression> = {
  Great: 'beaming',
  Good: 'smiling',
  Fair: 'neutral',
  Poor: 'grimacing',
};

const STRESS_STOPS = [0, 35, 48, 66, 100];
const getHue = scaleLinear(STRESS_STOPS, [150, 98, 44, 10, 0]);
const getSaturation = scaleLinear(STRESS_STOPS, [54, 54, 90, 80, 76]);

export const SLEEPING_MASCOT = getMascotAppearance(null);
export const CHEERFUL_MASCOT = getMascotAppearance(12);
export const SMILING_MASCOT = getMascotAppearance(30);
export const SERENE_MASCOT: MascotAppearance = { ...getMascotAppearance(8), expression: 'serene' };

/** The mascot is asleep when `stress` is null. */
export function getMascotAppearance(stress: number | null): MascotAppearance {
  if (stress === null) {
    return { expression: 'asleep', hue: 232, saturation: 48 };
  }
  return {
    expression: EXPRESSION_BY_GRADE[getGrade(stress)],
    hue: getHue(stress),
    saturation: getSaturation(stress),
  };
}

const COLOR_NAMES = [
  { maxHue: 10, name: 'red' },
  { maxHue: 40, name: 'orange' },
  { maxHue: 65, name: 'yellow' },
  { maxHue: 150, name: 'green' },
];

/** "red and grimacing" */
export function describeMascot({ hue, expression }: MascotAppearance): string {
  return `${COLOR_NAMES.find(({ maxHue }) => hue <= maxHue)?.name ?? 'blue'} and ${expression}`;
}

export function getMascotColors({ hue, saturation }: MascotAppearance) {
  // Highlights shift toward yellow and shadows away from it, from either side of the color wheel.
  const isWarm = hue < 60;
  const getShade = (lightness: number, hueShift = 0) =>
    Color.hsl(Math.max(0, hue + hueShift), saturation, lightness).hex();
  return {
    highlight: getShade(82, isWarm ? 10 : -12),
    body: getShade(65),
    bodyShadow: getShade(53, isWarm ? -6 : 14),
    litArm: getShade(58),
    shadedArm: getShade(52),
    feet: getShade(47),
    groundShadow: getShade(25),
    features: Color.hsl(hue, 40, 15).hex(),
  };
}
