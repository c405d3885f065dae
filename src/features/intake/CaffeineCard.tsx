import MoonStar from 'lucide-react-native/icons/moon-star';

import { getTimeOnDate, type LocalDate } from '../../domain/dates/localDate';
import { MS_PER_HOUR } from '../../domain/dates/time';
import { formatHour, formatTime } from '../../domain/format/formatDate';
import { formatNumber, getQuantities } from '../../domain/format/formatNumber';
import {
  BEDTIME_LIMIT_MG,
  CAFFEINE_HALF_LIFE_HOURS,
  type CaffeineForecast,
  computeCaffeineForecast,
  CUP_MG,
} from '../../domain/intake/caffeineForecast';
import type { DailyMetrics } from '../../domain/metrics/dailyMetrics';
import { useChartSelection } from '../../hooks/useChartSelection';
import { useCurrentMinute } from '../../hooks/useClock';
import { createValueTicks } from '../../ui/charts/axes';
import { getSelectedItem } from '../../ui/charts/getSelectedItem';
import type { ChartMarker } from '../../ui/charts/LabelledMarker';
import { SeriesChart } from '../../ui/charts/SeriesChart';
import { Card } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Row } from '../../ui/layout/Row';
import { Separator } from '../../ui/layout/Separator';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { Stat } from '../../ui/text/Stat';

const TICK_HOURS = [0, 6, 12, 18, 24];
/** Closer markers would have overlapping labels. */
const MIN_MARKER_DISTANCE_MS = 6 * MS_PER_HOUR;

function describeNextCup({ lastCupAtMs }: CaffeineForecast): string {
  if (lastCupAtMs === null) {
    return 'Another cup would linger past bedtime.';
  }
  return `If you’d like another cup, have it by ${formatTime(lastCupAtMs)}.`;
}

function listMarkers(
  { currentMg, bedtimeMs, bedtimeMg }: CaffeineForecast,
  nowMs: number,
): ChartMarker[] {
  const now: ChartMarker = {
    x: nowMs,
    value: currentMg,
    tone: 'caffeine',
    label: 'Now',
    isLabelAbove: true,
  };
  const bedtime: ChartMarker = {
    x: bedtimeMs,
    value: bedtimeMg,
    tone: 'sleep',
    label: 'Bedtime',
    isLabelAbove: true,
  };
  return bedtimeMs - nowMs >= MIN_MARKER_DISTANCE_MS
    ? [now, bedtime]
    : [nowMs < bedtimeMs ? bedtime : now];
}

/** Today's caffeine level until bedtime. Renders nothing before the day's first drink. */
export function CaffeineCard({ days, today }: { days: readonly DailyMetrics[]; today: LocalDate }) {
  const nowMs = useCurrentMinute();
  const selection = useChartSelection(today);
  if (!days.at(-1)?.caffeineDoses.length) {
    return null;
  }
  const forecast = computeCaffeineForecast(days, today, nowMs);
  const { curve, currentMg, bedtimeMg, bedtimeMs, isUsualBedtime } = forecast;
  const points = curve.map(({ atMs, value }) => ({ x: atMs, value }));
  const xRange = { min: getTimeOnDate(today, 0), max: points.at(-1)?.x ?? bedtimeMs };
  const yRange = { min: 0, max: 1.35 * Math.max(CUP_MG, ...curve.map(({ value }) => value)) };
  const selectedPoint = getSelectedItem(curve, selection.selectedIndex);
  const selectionText = selectedPoint
    ? `${formatTime(selectedPoint.atMs)} · ${formatNumber(selectedPoint.value)} mg`
    : '';
  const bedtimeText = `${isUsualBedtime ? 'Your usual' : 'Assuming'} ${formatTime(bedtimeMs)}`;

  return (
    <Card>
      <CardHeader
        icon={MoonStar}
        tone="caffeine"
        title="Caffeine at bedtime"
        detail={selectionText}
      />
      <Row isWrapping align="flex-start">
        <Stat
          label="In your body now"
          quantities={getQuantities(currentMg, 'mg')}
          note="Yesterday’s included"
        />
        <Stat
          label="Left at bedtime"
          quantities={getQuantities(bedtimeMg, 'mg')}
          note={nowMs > bedtimeMs ? 'If you go to bed now' : bedtimeText}
        />
      </Row>
      <SeriesChart
        kind="area"
        tone="caffeine"
        height={160}
        label={`Caffeine level today, ${formatNumber(currentMg)} mg now and ${formatNumber(bedtimeMg)} mg at bedtime`}
        selection={selection}
        selectionText={selectionText}
        points={points}
        xRange={xRange}
        yRange={yRange}
        xTicks={TICK_HOURS.map(hour => ({
          position: getTimeOnDate(today, hour),
          label: formatHour(hour),
        })).filter(tick => tick.position <= xRange.max)}
        yTicks={createValueTicks(yRange, formatNumber)}
        referenceValue={BEDTIME_LIMIT_MG}
        markers={listMarkers(forecast, nowMs)}
      />
      <Separator />
      <AppText variant="callout" weight="semibold">
        {describeNextCup(forecast)}
      </AppText>
      <Caption>
        An estimate with a {CAFFEINE_HALF_LIFE_HOURS}-hour half-life, {CUP_MG} mg a cup, and at most{' '}
        {BEDTIME_LIMIT_MG} mg at bedtime. Bodies differ.
        {isUsualBedtime ? '' : ' Your own bedtime is used after three recorded nights.'}
      </Caption>
    </Card>
  );
}
