import { formatNumber, formatSignedNumber } from '../../domain/format/formatNumber';
import { isCalibrating } from '../../domain/stress/baseline';
import type { DailyScore } from '../../domain/stress/dailyScore';
import { computeScoreBreakdown } from '../../domain/stress/scoreBreakdown';
import { describeBaseline } from '../../domain/stress/scoreLabels';
import { NEUTRAL_STRESS, type StressSample } from '../../domain/stress/stressSample';
import { ContributionRow } from '../../ui/charts/ContributionRow';
import { ListCard } from '../../ui/layout/ListCard';
import { ValueRow } from '../../ui/layout/ValueRow';

const MIN_SCALE_POINTS = 25;

function describeInput(value: number | null, unit: string, baselineText: string | null): string {
  return value === null
    ? 'No recent reading'
    : `${formatNumber(value)} ${unit}, ${baselineText?.toLowerCase() ?? 'no baseline yet'}`;
}

export function BreakdownCard({
  score,
  samples,
}: {
  score: DailyScore;
  samples: readonly StressSample[];
}) {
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
        detail={describeInput(score.hrvMs, 'ms', describeBaseline(score, 'baselineHrv'))}
        valueText={formatSignedNumber(hrvPoints)}
        fraction={hrvPoints / scalePoints}
      />
      <ContributionRow
        title="Resting HR"
        detail={describeInput(score.restingHr, 'bpm', describeBaseline(score, 'baselineRestingHr'))}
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
      <ValueRow title="Your score" detail="Lower is calmer" valueText={String(score.stress)} />
    </ListCard>
  );
}
