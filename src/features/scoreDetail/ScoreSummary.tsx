import { formatRelativeDate } from '../../domain/format/formatDate';
import type { DailyScore } from '../../domain/stress/dailyScore';
import { getGrade, MAX_STRESS } from '../../domain/stress/grade';
import { computeScoreRank, type ScoreRank } from '../../domain/stress/scoreBreakdown';
import { getScoreQualifiers } from '../../domain/stress/scoreLabels';
import { useToday } from '../../hooks/useClock';
import { Ring } from '../../ui/charts/Ring';
import { Column } from '../../ui/layout/Column';
import { Row } from '../../ui/layout/Row';
import { AppText } from '../../ui/text/AppText';
import { Badge } from '../../ui/text/Badge';
import { Caption } from '../../ui/text/Caption';
import { Paragraph } from '../../ui/text/Paragraph';

const MIN_RANK_SCORE_COUNT = 3;

function describeRank({ higherScoreCount, scoreCount }: ScoreRank): string {
  if (scoreCount < MIN_RANK_SCORE_COUNT) {
    return 'Too few earlier days to compare';
  }
  return higherScoreCount === 0
    ? `None of ${scoreCount} recent days was higher`
    : `Calmer than ${higherScoreCount} of ${scoreCount} days`;
}

export function ScoreSummary({
  score,
  scores,
}: {
  score: DailyScore;
  scores: readonly DailyScore[];
}) {
  const today = useToday();
  const grade = getGrade(score.stress);
  return (
    <Row gap={16} style={{ paddingBottom: 4 }}>
      <Ring
        fraction={score.stress / MAX_STRESS}
        tone={grade}
        size={104}
        label={`Stress ${score.stress} of ${MAX_STRESS}`}
      >
        <AppText variant="title" maxFontSizeMultiplier={1.2}>
          {score.stress}
        </AppText>
      </Ring>
      <Column accessible isFlexible gap={3} align="flex-start">
        <Caption>{formatRelativeDate(score.date, today)}</Caption>
        <AppText variant="title">{grade}</AppText>
        <Paragraph>{describeRank(computeScoreRank(score, scores))}</Paragraph>
        {getScoreQualifiers(score, today).map(qualifier => (
          <Badge key={qualifier} label={qualifier} tone="accent" isOnBackdrop />
        ))}
      </Column>
    </Row>
  );
}
