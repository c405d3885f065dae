import { sort } from 'd3-array';
import lowerFirst from 'lodash/lowerFirst';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { formatSignedNumber } from '../../domain/format/formatNumber';
import {
  HABIT_DATE_COUNT,
  type HabitEffect,
  hasEnoughDays,
  MIN_HABIT_DAY_COUNT,
} from '../../domain/habits/habitEffects';
import { ContributionRow } from '../../ui/charts/ContributionRow';
import { Column } from '../../ui/layout/Column';
import { ListCard } from '../../ui/layout/ListCard';
import { Notice } from '../../ui/layout/Notice';
import { AppText } from '../../ui/text/AppText';
import { Paragraph } from '../../ui/text/Paragraph';
import { HABIT_NAMES } from './habitNames';

const HEADER = { icon: Sparkles, tone: 'accent', title: 'Habits and your stress' } as const;
const SCALE_POINTS = 20;

function HabitGroup({ title, effects }: { title: string; effects: readonly HabitEffect[] }) {
  const names = effects.map(({ habit }, index) =>
    index === 0 ? HABIT_NAMES[habit] : lowerFirst(HABIT_NAMES[habit]),
  );
  return (
    <Column accessible gap={2} style={{ paddingVertical: 13 }}>
      <AppText variant="callout" weight="bold">
        {title}
      </AppText>
      <Paragraph>{names.join(', ')}</Paragraph>
    </Column>
  );
}

export function HabitEffectsCard({ effects }: { effects: readonly HabitEffect[] }) {
  const observedEffects = effects.filter(effect => effect.withCount > 0);
  if (observedEffects.length === 0) {
    return (
      <Notice
        {...HEADER}
        message={`Tag your days above. After ${MIN_HABIT_DAY_COUNT} days with a habit and ${MIN_HABIT_DAY_COUNT} without, I compare the mornings that follow. Exercise, daylight, caffeine and bedtime are tracked for you.`}
      />
    );
  }
  const links = observedEffects.flatMap(({ stressDifference, ...effect }) =>
    stressDifference === null ? [] : { ...effect, stressDifference },
  );
  const unlinkedEffects = observedEffects.filter(
    effect => effect.stressDifference === null && hasEnoughDays(effect),
  );
  const untestedEffects = observedEffects.filter(effect => !hasEnoughDays(effect));
  return (
    <ListCard
      header={HEADER}
      footnote={`The next morning’s score, over ${HABIT_DATE_COUNT} days, from ${MIN_HABIT_DAY_COUNT} days with a habit and ${MIN_HABIT_DAY_COUNT} without. A link isn’t proof of a cause.`}
    >
      {sort(links, link => -Math.abs(link.stressDifference)).map(
        ({ habit, withCount, withoutCount, stressDifference }) => (
          <ContributionRow
            key={habit}
            title={HABIT_NAMES[habit]}
            detail={`${withCount} days with, ${withoutCount} without`}
            valueText={`${formatSignedNumber(stressDifference)} points`}
            fraction={stressDifference / SCALE_POINTS}
          />
        ),
      )}
      {unlinkedEffects.length > 0 && (
        <HabitGroup title="No clear link yet" effects={unlinkedEffects} />
      )}
      {untestedEffects.length > 0 && (
        <HabitGroup title="Still learning" effects={untestedEffects} />
      )}
    </ListCard>
  );
}
