import Activity from 'lucide-react-native/icons/activity';

import { formatTime } from '../../domain/format/formatDate';
import { formatCount, formatNumber } from '../../domain/format/formatNumber';
import { type DailyScore, MIN_SCORE_SAMPLE_COUNT } from '../../domain/stress/dailyScore';
import type { StressSample } from '../../domain/stress/stressSample';
import { ListCard } from '../../ui/layout/ListCard';
import { ValueRow } from '../../ui/layout/ValueRow';

function explainSelection({ isFromLastEvening, sampleIds }: DailyScore): string {
  if (isFromLastEvening) {
    return 'This day has no reading, so the score uses the last one of the evening before.';
  }
  return sampleIds.length < MIN_SCORE_SAMPLE_COUNT
    ? 'Single readings vary a lot. The score is steadier with three.'
    : 'The score is the average of these. Later readings appear in Insights.';
}

export function ReadingsCard({
  score,
  samples,
}: {
  score: DailyScore;
  samples: readonly StressSample[];
}) {
  return (
    <ListCard
      header={{
        icon: Activity,
        tone: 'hrv',
        title: `${formatCount(samples.length, 'reading')} used`,
        detail: 'Stress',
      }}
      footnote={explainSelection(score)}
    >
      {samples.map(({ id, atMs, hrvMs, stress }) => (
        <ValueRow
          key={id}
          title={formatTime(atMs)}
          detail={`HRV ${formatNumber(hrvMs)} ms`}
          valueText={String(stress)}
        />
      ))}
    </ListCard>
  );
}
