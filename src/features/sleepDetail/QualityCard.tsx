import { sum } from 'd3-array';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { formatDuration } from '../../domain/format/formatNumber';
import type { SleepQuality, SleepQualityPart } from '../../domain/sleep/sleepQuality';
import { Track } from '../../ui/charts/Track';
import { ListCard } from '../../ui/layout/ListCard';
import { ValueRow } from '../../ui/layout/ValueRow';
import { useTheme } from '../../ui/theme/useTheme';

const PART_TITLES = {
  duration: 'Duration',
  consistency: 'Bedtime',
  interruptions: 'Interruptions',
};

function describePart({ name, measuredMin }: SleepQualityPart): string {
  const duration = formatDuration(Math.abs(measuredMin));
  switch (name) {
    case 'duration':
      return `${duration} asleep`;
    case 'interruptions':
      return `${duration} not asleep`;
    case 'consistency':
      return measuredMin === 0
        ? 'At your usual time'
        : `${duration} ${measuredMin > 0 ? 'later' : 'earlier'} than usual`;
  }
}

export function QualityCard({ quality: { score, parts } }: { quality: SleepQuality }) {
  const { tones } = useTheme();
  const isRescaled = sum(parts, part => part.maxPoints) < 100;
  return (
    <ListCard
      header={{ icon: Sparkles, tone: 'sleep', title: 'Sleep quality', detail: `${score} of 100` }}
      footnote={isRescaled ? 'The parts with data are scaled to 100.' : null}
    >
      {Object.entries(PART_TITLES).map(([name, title]) => {
        const part = parts.find(candidate => candidate.name === name);
        return part ? (
          <ValueRow
            key={name}
            title={title}
            detail={describePart(part)}
            valueText={`${part.points} of ${part.maxPoints}`}
          >
            <Track endFraction={part.points / part.maxPoints} color={tones.sleep.fill} />
          </ValueRow>
        ) : (
          <ValueRow key={name} title={title} valueText="No data" isMuted />
        );
      })}
    </ListCard>
  );
}
