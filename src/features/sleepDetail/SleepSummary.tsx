import { formatDuration, getDurationQuantities } from '../../domain/format/formatNumber';
import type { DailyMetrics } from '../../domain/metrics/dailyMetrics';
import { describePartialNight, getNightLabel } from '../../domain/sleep/describeNight';
import { getNightSession, type SleepNight } from '../../domain/sleep/sleepNight';
import type { SleepQuality } from '../../domain/sleep/sleepQuality';
import { computeUsualSleepValue } from '../../domain/sleep/usualSleep';
import { Column } from '../../ui/layout/Column';
import { Row } from '../../ui/layout/Row';
import { Badge } from '../../ui/text/Badge';
import { Paragraph } from '../../ui/text/Paragraph';
import { QuantityText } from '../../ui/text/QuantityText';

const MIN_NOTABLE_DIFFERENCE_MIN = 5;

function describeDurationDifference(durationMin: number, usualMin: number | null): string {
  if (usualMin === null) {
    return 'A few more nights will show what’s usual for you';
  }
  const differenceMin = durationMin - usualMin;
  if (Math.abs(differenceMin) < MIN_NOTABLE_DIFFERENCE_MIN) {
    return 'About the same as your usual';
  }
  return `${formatDuration(Math.abs(differenceMin))} ${differenceMin > 0 ? 'more' : 'less'} than your usual`;
}

interface SleepSummaryProps {
  night: SleepNight;
  quality: SleepQuality | null;
  days: readonly DailyMetrics[];
}

export function SleepSummary({ night, quality, days }: SleepSummaryProps) {
  const session = getNightSession(night);
  if (!session) {
    return null;
  }
  const usualMin = computeUsualSleepValue(
    days,
    night.date,
    night.mainSleep ? 'sleepMin' : 'inBedMin',
  );
  return (
    <Column accessible>
      <Row isWrapping justify="space-between">
        <QuantityText variant="display" quantities={getDurationQuantities(session.durationMin)} />
        <Badge label={getNightLabel(night, quality)} tone="accent" isOnBackdrop />
      </Row>
      <Paragraph>
        {describePartialNight(night) ?? describeDurationDifference(session.durationMin, usualMin)}
      </Paragraph>
    </Column>
  );
}
