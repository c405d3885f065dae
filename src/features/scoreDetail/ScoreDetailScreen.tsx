import { useCallback } from 'react';

import type { AppDatabase } from '../../database/AppDatabase';
import { getStressSamples } from '../../database/stressQueries';
import { dailyScoresTable } from '../../database/tables';
import { getVitalAssessments } from '../../database/vitalQueries';
import { getRangeEndingOn, type LocalDate } from '../../domain/dates/localDate';
import { computeBaselineStress } from '../../domain/stress/dailyScore';
import { getGrade } from '../../domain/stress/grade';
import { RANK_DATE_COUNT } from '../../domain/stress/scoreBreakdown';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery';
import { Card } from '../../ui/layout/Card';
import { EmptyState } from '../../ui/layout/EmptyState';
import { Screen } from '../../ui/layout/Screen';
import { useTheme } from '../../ui/theme/useTheme';
import { AboutHrv } from './AboutHrv';
import { BreakdownCard } from './BreakdownCard';
import { ReadingsCard } from './ReadingsCard';
import { ScoreSummary } from './ScoreSummary';
import { VitalsCard } from './VitalsCard';

async function loadScoreDetail(database: AppDatabase, date: LocalDate) {
  const [scores, recentSamples, vitals] = await Promise.all([
    database.getRows(dailyScoresTable, getRangeEndingOn(date, RANK_DATE_COUNT + 1)),
    getStressSamples(database, getRangeEndingOn(date, 2)),
    getVitalAssessments(database, date),
  ]);
  const score = scores.find(candidate => candidate.date === date);
  return {
    score,
    scores,
    samples: recentSamples.filter(sample => score?.sampleIds.includes(sample.id)),
    vitals,
  };
}

export function ScoreDetailScreen({ route }: ScreenProps<'ScoreDetail'>) {
  const { date } = route.params;
  const { tones } = useTheme();
  const detail = useDatabaseQuery(useCallback(database => loadScoreDetail(database, date), [date]));
  if (!detail) {
    return null;
  }
  const { score, scores, samples, vitals } = detail;
  return (
    <Screen backdropColor={tones[score ? getGrade(score.stress) : 'sleep'].backdrop}>
      {score ? (
        <>
          <ScoreSummary score={score} scores={scores} />
          <BreakdownCard
            baselineStress={computeBaselineStress(scores, date)}
            score={score}
            samples={samples}
          />
        </>
      ) : (
        <Card>
          <EmptyState
            title="No score for this day"
            message="Your watch recorded no heart rhythm reading."
          />
        </Card>
      )}
      <VitalsCard vitals={vitals} />
      {score && <ReadingsCard score={score} samples={samples} />}
      <AboutHrv />
    </Screen>
  );
}
