import Activity from 'lucide-react-native/icons/activity';
import Watch from 'lucide-react-native/icons/watch';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListCard } from '../../ui/layout/ListCard';
import { ListRow } from '../../ui/layout/ListRow';
import { Notice } from '../../ui/layout/Notice';
import { SectionTitle } from '../../ui/text/SectionTitle';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';

export function AboutHrv() {
  const navigation = useAppNavigation();
  return (
    <>
      <SectionTitle>Good to know</SectionTitle>
      <Notice
        icon={Activity}
        tone="hrv"
        title="What is HRV?"
        message="Heart rate variability is how much the gap between heartbeats changes. A rested body varies it more. Everyone’s level is different, so I compare you with your own last week."
      />
      <Notice
        icon={Watch}
        tone="accent"
        title="Take a reading now"
        message="Your watch measures HRV every few hours when you’re still. For one now, open Mindfulness on the watch and sit through a Breathe session. Slow breaths raise HRV, so it may read calmer than usual."
      />
      <ListCard>
        {(['hrvMs', 'restingHr'] as const).map(metric => {
          const { icon, tone, shortName } = METRIC_STYLES[metric];
          return (
            <ListRow
              key={metric}
              icon={icon}
              tone={tone}
              title={`${shortName} trends`}
              hasChevron
              onPress={() => navigation.navigate('MetricDetail', { metric })}
            />
          );
        })}
      </ListCard>
    </>
  );
}
