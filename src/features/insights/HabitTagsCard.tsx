import Plane from 'lucide-react-native/icons/plane';
import Tag from 'lucide-react-native/icons/tag';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';

import { toggleHabitTag } from '../../actions/toggleHabitTag';
import { type LocalDate, shiftDate } from '../../domain/dates/localDate';
import { HABIT_TAGS, type TaggedDay } from '../../domain/habits/habitTags';
import { useServices } from '../../hooks/useServices';
import { useFailureToast } from '../../hooks/useToast';
import { Chip } from '../../ui/controls/Chip';
import { SegmentedControl } from '../../ui/controls/SegmentedControl';
import { Card } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Row } from '../../ui/layout/Row';
import { HABIT_NAMES } from './habitNames';

const TAG_ICONS = {
  alcohol: Wine,
  lateMeal: Utensils,
  illness: Thermometer,
  travel: Plane,
  stressfulDay: Zap,
};

const DAY_OPTIONS = [
  { value: -1, label: 'Yesterday' },
  { value: 0, label: 'Today' },
];

export function HabitTagsCard({
  taggedDays,
  today,
}: {
  taggedDays: readonly TaggedDay[];
  today: LocalDate;
}) {
  const services = useServices();
  const reportFailure = useFailureToast();
  const [dayOffset, setDayOffset] = useState(0);
  const date = shiftDate(today, dayOffset);
  const tags = taggedDays.find(day => day.date === date)?.tags ?? [];
  return (
    <Card>
      <CardHeader icon={Tag} tone="accent" title="Anything worth noting?" />
      <SegmentedControl
        label="Day to tag"
        options={DAY_OPTIONS}
        value={dayOffset}
        onChange={setDayOffset}
      />
      <Row isWrapping>
        {HABIT_TAGS.map(tag => (
          <Chip
            key={tag}
            role="checkbox"
            label={HABIT_NAMES[tag]}
            icon={TAG_ICONS[tag]}
            isChecked={tags.includes(tag)}
            onPress={() => {
              services.haptics.playHaptic('selection');
              reportFailure(
                toggleHabitTag(services, date, tag),
                'Couldn’t save that tag. Try again.',
              );
            }}
          />
        ))}
      </Row>
    </Card>
  );
}
