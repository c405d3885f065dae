import { formatNumber, formatSignedNumber } from '../../domain/format/formatNumber';
import { roundToTenth } from '../../domain/math/numbers';
import { isCalibrating } from '../../domain/stress/baseline';
import type { DailyScore } from '../../domain/stress/dailyScore';
import { computeScoreBreakdown } from '../../domain/stress/scoreBreakdown';
import { NEUTRAL_STRESS, type StressSample } from '../../domain/stress/stressSample';
import { ContributionRow } from '../../ui/charts/ContributionRow';
import { ListCard } from '../../ui/layout/ListCard';
import { ValueRow } from '../../ui/layout/ValueRow';

const MIN_SCALE_POINTS = 25;

function describeInput(
  score: DailyScore,
  value: number | null,
  baseline: number | null,
  unit: string,
): string {
  if (value === null) {
    return 'No recent reading';
  }
  if (baseline === null) {
    return `${formatNumber(value)} ${unit}, no baseline yet`;
  }
  // A difference that whole numbers hide can still be worth a point.
  const isDifferenceHidden =
    Math.round(value) === Math.round(baseline) && roundToTenth(value) !== roundToTenth(baseline);
  const fractionDigits = isDifferenceHidden ? 1 : 0;
  const baselineLabel = isCalibrating(score) ? 'typical' : 'usually';
  return `${formatNumber(value, fractionDigits)} ${unit}, ${baselineLabel} ${formatNumber(baseline, fractionDigits)}`;
}

interface BreakdownCardProps {
  score: DailyScore;
  samples: readonly StressSample[];
  baselineStress: number | null;
}

export function BreakdownCard({ score, samples, baselineStress }: BreakdownCardProps) {
  const { hrvPoints, restingHrPoints, clampPoints } = computeScoreBreakdown(score.stress, samples);
  const scalePoints = Math.max(MIN_SCALE_POINTS, Math.abs(hrvPoints), Math.abs(restingHrPoints));
  return (
    <ListCard
      footnote={
        isCalibrating(score)
          ? 'Until I have three days of your readings, I compare you with a typical adult.'
          : null
      }
    >
      <ValueRow
        title="Starting point"
        detail="Same for everyone"
        valueText={String(NEUTRAL_STRESS)}
      />
      <ContributionRow
        title="HRV"
        detail={describeInput(score, score.hrvMs, score.baselineHrv, 'ms')}
        valueText={formatSignedNumber(hrvPoints)}
        fraction={hrvPoints / scalePoints}
      />
      <ContributionRow
        title="Resting HR"
        detail={describeInput(score, score.restingHr, score.baselineRestingHr, 'bpm')}
        valueText={formatSignedNumber(restingHrPoints)}
        fraction={restingHrPoints / scalePoints}
      />
      {clampPoints !== 0 && (
        <ValueRow
          title="End of the scale"
          detail="Readings stop at 0 and 100"
          valueText={formatSignedNumber(clampPoints)}
        />
      )}
      <ValueRow
        title="Your score"
        detail={
          baselineStress === null
            ? 'Lower is calmer'
            : `Usually ${formatNumber(baselineStress)} · lower is calmer`
        }
        valueText={String(score.stress)}
      />
    </ListCard>
  );
}
