import Check from 'lucide-react-native/icons/check';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';

import { formatMinuteOfDay } from '../../../domain/format/formatDate';
import { SCORE_START_HOUR } from '../../../domain/stress/dailyScore';
import { useHasSyncFailed } from '../../../hooks/useHasSyncFailed';
import { useServices } from '../../../hooks/useServices';
import { Column } from '../../../ui/layout/Column';
import { HealthAccessSteps } from '../../../ui/layout/HealthAccessSteps';
import { ListCard } from '../../../ui/layout/ListCard';
import { ListRow } from '../../../ui/layout/ListRow';
import { AppText } from '../../../ui/text/AppText';
import { Paragraph } from '../../../ui/text/Paragraph';
import { HealthSettingsButton, NO_HEALTH_DATA_TITLE } from '../HealthSettingsButton';
import type { Dashboard } from '../loadDashboard';
import { Scene } from './Scene';

function SleepingScene({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children?: ReactNode;
}) {
  return (
    <>
      <Scene stress={null} />
      <Column align="center" gap={6} style={{ paddingVertical: 8 }}>
        <AppText role="heading" variant="value" align="center" style={{ fontSize: 23 }}>
          {title}
        </AppText>
        <Paragraph align="center" style={{ paddingHorizontal: 20, paddingBottom: 8 }}>
          {message}
        </Paragraph>
        {children}
      </Column>
    </>
  );
}

export function NoScoreHero({
  dashboard: { isHealthReadable, importProgress, latestSample, today, scoreDate },
}: {
  dashboard: Dashboard;
}) {
  const { healthStore } = useServices();
  const hasSyncFailed = useHasSyncFailed();
  if (!healthStore.isAvailable()) {
    return (
      <SleepingScene
        title={NO_HEALTH_DATA_TITLE}
        message="Apple Health isn’t available. A work profile or Screen Time can restrict it."
      >
        <HealthSettingsButton variant="primary" />
      </SleepingScene>
    );
  }
  if (hasSyncFailed) {
    return (
      <SleepingScene
        title="No score yet"
        message="It appears as soon as I can read Apple Health."
      />
    );
  }
  if (!isHealthReadable && importProgress !== null) {
    return (
      <SleepingScene
        title="Reading your health data"
        message="Your score appears as soon as the last few days are in."
      />
    );
  }
  if (!isHealthReadable) {
    return (
      <>
        <SleepingScene
          title={NO_HEALTH_DATA_TITLE}
          message="I can’t see anything in Apple Health yet. Access may be switched off."
        >
          <HealthSettingsButton variant="primary" />
        </SleepingScene>
        <HealthAccessSteps />
      </>
    );
  }
  if (latestSample?.date === today) {
    const timing =
      scoreDate === today ? 'in a moment' : `at ${formatMinuteOfDay(SCORE_START_HOUR * 60)}`;
    return (
      <SleepingScene
        title="Your score is on its way"
        message={`Tonight’s readings are coming in. It appears ${timing}.`}
      />
    );
  }
  const message = latestSample
    ? 'There’s no heart rhythm reading yet today. Your score appears with the first one.'
    : 'Your first score appears the morning after your watch records your heart rhythm.';
  return (
    <>
      <SleepingScene title="Wear your watch overnight" message={message} />
      {!latestSample && (
        <ListCard>
          <ListRow icon={Check} tone="Great" title="Health data connected" />
          <ListRow icon={Watch} tone="accent" title="Sleep with your watch on" />
          <ListRow icon={Sunrise} tone="steps" title="Open the app when you wake up" />
        </ListCard>
      )}
    </>
  );
}
