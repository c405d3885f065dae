import Moon from 'lucide-react-native/icons/moon';
import { View } from 'react-native';

import { formatTimeRange } from '../../domain/format/formatDate';
import { getQuantities } from '../../domain/format/formatNumber';
import { SLEEP_STAGES } from '../../domain/health/samples';
import type { SleepSession } from '../../domain/sleep/sleepNight';
import { useChartSelection } from '../../hooks/useChartSelection';
import { getSelectedItem } from '../../ui/charts/getSelectedItem';
import { StageBar } from '../../ui/charts/StageBar';
import { Card } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Row } from '../../ui/layout/Row';
import { Separator } from '../../ui/layout/Separator';
import { Paragraph } from '../../ui/text/Paragraph';
import { Stat } from '../../ui/text/Stat';
import { STAGE_STYLES } from '../../ui/theme/stageStyles';
import { useTheme } from '../../ui/theme/useTheme';
import { Hypnogram } from './Hypnogram';

export function StagesCard({ session }: { session: SleepSession }) {
  const { tones } = useTheme();
  const selection = useChartSelection(session.date);
  const { stageMinutes, segments } = session;
  if (!stageMinutes) {
    return (
      <Card>
        <CardHeader icon={Moon} tone="sleep" title="Asleep" detail={formatTimeRange(session)} />
        <StageBar session={session} />
        <Paragraph>
          This night was recorded without stages. Apple Watch adds them when Track Sleep is on.
        </Paragraph>
      </Card>
    );
  }
  const selectedSegment = getSelectedItem(segments, selection.selectedIndex);
  const selectionText = selectedSegment
    ? `${STAGE_STYLES[selectedSegment.stage].name} · ${formatTimeRange(selectedSegment)}`
    : '';
  const spokenStages = SLEEP_STAGES.map(
    stage => `${STAGE_STYLES[stage].name} ${stageMinutes[stage]} minutes`,
  ).join(', ');
  return (
    <Card>
      <CardHeader icon={Moon} tone="sleep" title="Stages" detail={selectionText} />
      <Hypnogram
        session={session}
        selection={selection}
        selectionText={selectionText}
        label={`Sleep stages, ${formatTimeRange(session)}: ${spokenStages}`}
      />
      <Separator />
      <Row isWrapping>
        {SLEEP_STAGES.map(stage => (
          <Stat
            key={stage}
            label={STAGE_STYLES[stage].name}
            quantities={getQuantities(stageMinutes[stage], 'min')}
            swatch={
              <View
                style={{ width: 8, height: 8, borderRadius: 3, backgroundColor: tones[stage].fill }}
              />
            }
          />
        ))}
      </Row>
      <Row gap={2} style={{ borderRadius: 5, overflow: 'hidden' }}>
        {SLEEP_STAGES.map(stage => (
          <View
            key={stage}
            style={{
              flexGrow: stageMinutes[stage],
              height: 10,
              backgroundColor: tones[stage].fill,
            }}
          />
        ))}
      </Row>
    </Card>
  );
}
