import { ActivityIndicator } from 'react-native';

import { Track } from '../charts/Track';
import { AppText } from '../text/AppText';
import { Caption } from '../text/Caption';
import { useTheme } from '../theme/useTheme';
import { Card } from './Card';
import { Row } from './Row';

const MIN_VISIBLE_FRACTION = 0.03;

/** `progress` runs from 0 to 1. */
export function ProgressCard({ title, progress }: { title: string; progress: number }) {
  const { accent } = useTheme();
  const percent = Math.round(progress * 100);
  return (
    <Card>
      <Row
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
      >
        <ActivityIndicator color={accent} />
        <AppText variant="callout" weight="semibold" style={{ flex: 1 }}>
          {title}
        </AppText>
        <Caption isTabular>{percent}%</Caption>
      </Row>
      <Track endFraction={Math.max(progress, MIN_VISIBLE_FRACTION)} color={accent} />
    </Card>
  );
}
