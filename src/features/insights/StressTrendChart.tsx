import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';

import type { LocalDate } from '../../domain/dates/localDate';
import { formatRelativeDate, formatTime } from '../../domain/format/formatDate';
import { getQuantities, joinQuantities } from '../../domain/format/formatNumber';
import type { DailyScore } from '../../domain/stress/dailyScore';
import { getGrade } from '../../domain/stress/grade';
import { formatPeriod, formatPreviousPeriod } from '../../domain/trends/periods';
import {
  describeTrendDelta,
  type StressTrend,
  type TrendPoint,
} from '../../domain/trends/stressTrend';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useChartSelection } from '../../hooks/useChartSelection';
import { ChartHeadline } from '../../ui/charts/ChartHeadline';
import { getSelectedItem } from '../../ui/charts/getSelectedItem';
import type { ChartMarker } from '../../ui/charts/LabelledMarker';
import { SeriesChart } from '../../ui/charts/SeriesChart';
import { TextLink } from '../../ui/controls/TextLink';
import { Badge } from '../../ui/text/Badge';
import { useTheme } from '../../ui/theme/useTheme';
import { createGradeColorStops, createStressAxes } from './stressAxes';

const MIN_NOTABLE_DELTA = 3;

function DeltaBadge({
  trend: { delta, period, range },
  today,
}: {
  trend: StressTrend;
  today: LocalDate;
}) {
  if (delta === null) {
    return null;
  }
  const label = describeTrendDelta(delta, formatPreviousPeriod(period, range, today));
  if (Math.abs(delta) < MIN_NOTABLE_DELTA) {
    return <Badge label={label} tone="neutral" />;
  }
  return delta < 0 ? (
    <Badge label={label} tone="Great" icon={ArrowDown} />
  ) : (
    <Badge label={label} tone="Fair" icon={ArrowUp} />
  );
}

function MorningScoreButton({ score }: { score: DailyScore | undefined }) {
  const navigation = useAppNavigation();
  if (!score) {
    return null;
  }
  return (
    <TextLink
      label={`Morning score ${score.stress}`}
      onPress={() => navigation.navigate('ScoreDetail', { date: score.date })}
    />
  );
}

function formatPointTime({ date, hourStartMs }: TrendPoint, today: LocalDate): string {
  return hourStartMs === null ? formatRelativeDate(date, today) : formatTime(hourStartMs);
}

function listMarkers({ calmest, points }: StressTrend): ChartMarker[] {
  if (!calmest) {
    return [];
  }
  const {
    pointIndex,
    sample: { stress },
  } = calmest;
  return [
    {
      x: pointIndex,
      value: stress,
      curveValue: points[pointIndex]?.meanStress,
      tone: 'Great',
      label: `Calmest ${stress}`,
    },
  ];
}

interface StressTrendChartProps {
  trend: StressTrend;
  scores: readonly DailyScore[];
  today: LocalDate;
}

export function StressTrendChart({ trend, scores, today }: StressTrendChartProps) {
  const { period, range, average } = trend;
  const theme = useTheme();
  const selection = useChartSelection(`${range.firstDate}/${range.lastDate}`);
  const isDay = period === 'day';
  // Most hours have no reading, so the Day chart connects its points instead of leaving gaps.
  const points = trend.points
    .map((point, x) => ({ ...point, x, value: point.meanStress }))
    .filter(point => !isDay || point.value !== null);
  const selectedPoint = getSelectedItem(points, selection.selectedIndex);
  const stress = selectedPoint ? selectedPoint.value : average;
  const title = selectedPoint
    ? `Average stress · ${formatPointTime(selectedPoint, today)}`
    : 'Average stress';
  const quantities = getQuantities(stress, getGrade(stress ?? 0));
  const findScore = (date: LocalDate) => scores.find(score => score.date === date);

  return (
    <>
      <ChartHeadline title={title} quantities={quantities}>
        {!selectedPoint && <DeltaBadge trend={trend} today={today} />}
        {selectedPoint && !isDay && <MorningScoreButton score={findScore(selectedPoint.date)} />}
      </ChartHeadline>
      <SeriesChart
        {...createStressAxes(trend)}
        kind={period === 'month' ? 'area' : 'dottedArea'}
        tone={getGrade(average ?? 0)}
        height={200}
        label={`Stress trend, ${formatPeriod(period, range, today)}`}
        selection={selection}
        selectionText={`${title}, ${joinQuantities(quantities)}`}
        points={points}
        referenceValue={average}
        markers={listMarkers(trend)}
        colorStops={createGradeColorStops(theme)}
      />
      {isDay && <MorningScoreButton score={findScore(range.lastDate)} />}
    </>
  );
}
