import { sort } from 'd3-array';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { formatCount, formatSignedNumber } from '../../domain/format/formatNumber';
import {
  HABIT_DATE_COUNT,
  type HabitEffect,
  hasEnoughDays,
  MIN_HABIT_DAY_COUNT,
} from '../../domain/habits/habitEffects';
import { ContributionRow } from '../../ui/charts/ContributionRow';
import { ListCard } from '../../ui/layout/ListCard';
import { Notice } from '../../ui/layout/Notice';
import { ValueRow } from '../../ui/layout/ValueRow';
import { HABIT_NAMES } from './habitNames';

const HEADER = {
  icon: Sparkles,
  tone: 'accent',
  title: 'What goes with your morning stress',
} as const;
const SCALE_POINTS = 20;

function describeMissingDays({ withCount, withoutCount }: HabitEffect): string {
  const missingCount = MIN_HABIT_DAY_COUNT - Math.min(withCount, withoutCount);
  return `${formatCount(missingCount, 'more day')} ${withCount < withoutCount ? 'with' : 'without'} it`;
}

function HabitRow({ effect }: { effect: HabitEffect }) {
  const { habit, withCount, withoutCount, stressDifference } = effect;
  if (stressDifference === null) {
    return (
      <ValueRow
        title={HABIT_NAMES[habit]}
        isMuted
        valueText={
          hasEnoughDays(effect) ? 'No clear link yet' : `Needs ${describeMissingDays(effect)}`
        }
      />
    );
  }
  return (
    <ContributionRow
      title={HABIT_NAMES[habit]}
      detail={`${withCount} days with, ${withoutCount} without`}
      valueText={formatSignedNumber(stressDifference)}
      fraction={stressDifference / SCALE_POINTS}
    />
  );
}

export function HabitEffectsCard({ effects }: { effects: readonly HabitEffect[] }) {
  const observedEffects = sort(
    effects.filter(effect => effect.withCount > 0),
    effect => -Math.abs(effect.stressDifference ?? 0),
    effect => !hasEnoughDays(effect),
  );
  if (observedEffects.length === 0) {
    return (
      <Notice
        {...HEADER}
        message={`Tag your days above. After ${MIN_HABIT_DAY_COUNT} days with a habit and ${MIN_HABIT_DAY_COUNT} without, I compare the mornings that follow. Exercise, daylight, caffeine and bedtime count by themselves.`}
      />
    );
  }
  return (
    <ListCard
      header={HEADER}
      footnote={`Points on the next morning’s score, over ${HABIT_DATE_COUNT} days. I show a link only when chance is an unlikely reason. A link isn’t proof of a cause.`}
    >
      {observedEffects.map(effect => (
        <HabitRow key={effect.habit} effect={effect} />
      ))}
    </ListCard>
  );
}
