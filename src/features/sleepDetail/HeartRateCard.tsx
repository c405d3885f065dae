import { least } from 'd3-array';
import Heart from 'lucide-react-native/icons/heart';

import { formatTime } from '../../domain/format/formatDate';
import { formatNumber } from '../../domain/format/formatNumber';
import { computeMean } from '../../domain/math/numbers';
import { getNightSession, type SleepNight } from '../../domain/sleep/sleepNight';
import { useChartSelection } from '../../hooks/useChartSelection';
import { createTimeTicks, createValueTicks, getPaddedRange } from '../../ui/charts/axes';
import { getSelectedItem } from '../../ui/charts/getSelectedItem';
import { SeriesChart } from '../../ui/charts/SeriesChart';
import { Card } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Paragraph } from '../../ui/text/Paragraph';

const TITLE = 'Overnight heart rate';

export function HeartRateCard({ night }: { night: SleepNight }) {
  const selection = useChartSelection(night.date);
  const { heartRates } = night;
  const session = getNightSession(night);
  if (!session) {
    return null;
  }
  const values = heartRates.map(heartRate => heartRate.value);
  const average = computeMean(values);
  const lowest = least(heartRates, heartRate => heartRate.value);
  if (average === null || !lowest) {
    return (
      <Card>
        <CardHeader icon={Heart} tone="hrv" title={TITLE} />
        <Paragraph>
          No heart rate was recorded this night. It needs a snug, charged watch.
        </Paragraph>
      </Card>
    );
  }
  const lowestLabel = `Lowest ${lowest.value}`;
  const averageText = `Average ${formatNumber(average)} bpm`;
  const selectedHeartRate = getSelectedItem(heartRates, selection.selectedIndex);
  const selectionText = selectedHeartRate
    ? `${formatTime(selectedHeartRate.atMs)} · ${selectedHeartRate.value} bpm`
    : '';
  const yRange = getPaddedRange(values);
  return (
    <Card>
      <CardHeader icon={Heart} tone="hrv" title={TITLE} detail={selectionText || averageText} />
      <SeriesChart
        kind="area"
        tone="hrv"
        height={150}
        label={`${TITLE}. ${averageText}. ${lowestLabel}`}
        selection={selection}
        selectionText={selectionText}
        points={heartRates.map(({ atMs, value }) => ({ x: atMs, value }))}
        xRange={{ min: session.startMs, max: session.endMs }}
        yRange={yRange}
        xTicks={createTimeTicks(session)}
        yTicks={createValueTicks(yRange, formatNumber)}
        markers={[{ x: lowest.atMs, value: lowest.value, tone: 'hrv', label: lowestLabel }]}
      />
    </Card>
  );
}
