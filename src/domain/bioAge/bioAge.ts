import { filterByDateRange, getRangeEndingOn, type LocalDate } from '../dates/localDate';
import { formatNumber } from '../format/formatNumber';
import { clampToRange, computeMean, roundToTenth } from '../math/numbers';
import { isCalibrating } from '../stress/baseline';
import type { DailyScore } from '../stress/dailyScore';

export const BIO_AGE_DATE_COUNT = 7;
export const MAX_BIO_AGE_DELTA_YEARS = 15;

/** The value of each input at which it adds nothing, and the years that one unit above it adds. */
const BIO_AGE_TERMS = {
  hrv: { neutralValue: 50, yearsPerUnit: -0.15 },
  restingHr: { neutralValue: 60, yearsPerUnit: 0.2 },
  stress: { neutralValue: 40, yearsPerUnit: 0.05 },
};

export type BioAgeInput = keyof typeof BIO_AGE_TERMS;

export interface BioAgeContribution {
  input: BioAgeInput;
  value: number | null;
  years: number;
}

export interface BioAge {
  estimatedAge: number;
  /** Estimated age minus real age. */
  deltaYears: number;
  contributions: BioAgeContribution[];
  isCalibrating: boolean;
}

function computeContribution(input: BioAgeInput, value: number | null): BioAgeContribution {
  const { neutralValue, yearsPerUnit } = BIO_AGE_TERMS[input];
  return { input, value, years: value === null ? 0 : yearsPerUnit * (value - neutralValue) };
}

/** Uses the scores of the 7 dates up to `date`, and the baselines of the latest of them. */
export function computeBioAge(
  age: number,
  scores: readonly DailyScore[],
  date: LocalDate,
): BioAge | null {
  const recentScores = filterByDateRange(scores, getRangeEndingOn(date, BIO_AGE_DATE_COUNT));
  const latestScore = recentScores.at(-1);
  if (!latestScore) {
    return null;
  }
  const contributions = [
    computeContribution('hrv', latestScore.baselineHrv),
    computeContribution('restingHr', latestScore.baselineRestingHr),
    computeContribution('stress', computeMean(recentScores.map(score => score.stress))),
  ];
  const totalYears = contributions.reduce((total, { years }) => total + years, 0);
  const deltaYears = roundToTenth(
    clampToRange(totalYears, { min: -MAX_BIO_AGE_DELTA_YEARS, max: MAX_BIO_AGE_DELTA_YEARS }),
  );
  return {
    estimatedAge: roundToTenth(age + deltaYears),
    deltaYears,
    contributions,
    isCalibrating: isCalibrating(latestScore),
  };
}

/** "2.8 yrs younger" */
export function describeBioAgeDelta(deltaYears: number): string {
  if (deltaYears === 0) {
    return 'same as you';
  }
  return `${formatNumber(Math.abs(deltaYears), 1)} yrs ${deltaYears < 0 ? 'younger' : 'older'}`;
}
