import { scaleLinear } from 'd3-scale';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { StyleSheet, View } from 'react-native';

import { clampToRange } from '../../domain/math/numbers';
import { getVitalName, getVitalQuantity } from '../../domain/vitals/formatVitals';
import {
  isUnfavorable,
  MIN_RANGE_NIGHT_COUNT,
  VITAL_RANGE_NIGHT_COUNT,
  type VitalAssessment,
} from '../../domain/vitals/vitalRanges';
import { Track } from '../../ui/charts/Track';
import { Card } from '../../ui/layout/Card';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Column } from '../../ui/layout/Column';
import { ListCard } from '../../ui/layout/ListCard';
import { Row } from '../../ui/layout/Row';
import { Caption } from '../../ui/text/Caption';
import { Paragraph } from '../../ui/text/Paragraph';
import { Stat } from '../../ui/text/Stat';
import { useTheme } from '../../ui/theme/useTheme';

const HEADER = { icon: HeartPulse, tone: 'hrv', title: 'Overnight vitals' } as const;
const POSITION_LABELS = { below: 'Below', within: 'Typical', above: 'Above' };
const BAND = { start: 0.25, end: 0.75 };
const KNOB_SIZE = 16;

function VitalRange({ vital }: { vital: VitalAssessment }) {
  const { tones, card } = useTheme();
  const { usual, value, previousNightCount } = vital;
  if (!usual) {
    return (
      <Caption>
        {previousNightCount} of {MIN_RANGE_NIGHT_COUNT} nights
      </Caption>
    );
  }
  const fraction = clampToRange(
    scaleLinear([usual.min, usual.max], [BAND.start, BAND.end])(value),
    { min: 0.04, max: 0.96 },
  );
  const outsideTone = isUnfavorable(vital) ? 'Fair' : 'accent';
  const isTypical = usual.position === 'within';
  return (
    <Row gap={12}>
      <Column style={styles.track}>
        <Track startFraction={BAND.start} endFraction={BAND.end} color={tones.Great.muted}>
          <View
            style={[
              styles.knob,
              {
                left: `${fraction * 100}%`,
                backgroundColor: card,
                borderColor: tones[isTypical ? 'Great' : outsideTone].fill,
              },
            ]}
          />
        </Track>
      </Column>
      <Caption
        align="right"
        color={isTypical ? 'secondary' : outsideTone}
        weight={isTypical ? 'medium' : 'bold'}
        style={styles.position}
      >
        {POSITION_LABELS[usual.position]}
      </Caption>
    </Row>
  );
}

function summarizeVitals(vitals: readonly VitalAssessment[]): string {
  const positions = vitals.flatMap(vital => vital.usual?.position ?? []);
  if (positions.length === 0) {
    return 'Learning your range';
  }
  const outsideCount = positions.filter(position => position !== 'within').length;
  return outsideCount === 0 ? 'Nothing unusual' : `${outsideCount} outside your range`;
}

export function VitalsCard({ vitals }: { vitals: readonly VitalAssessment[] }) {
  if (vitals.length === 0) {
    return (
      <Card>
        <CardHeader {...HEADER} />
        <Paragraph>
          Sleep with your watch on to see how your heart and breathing compare with your usual
          nights.
        </Paragraph>
      </Card>
    );
  }
  return (
    <ListCard
      header={{ ...HEADER, detail: summarizeVitals(vitals) }}
      footnote={`Your range comes from up to ${VITAL_RANGE_NIGHT_COUNT} earlier nights. This is wellness information, not a diagnosis.`}
    >
      {vitals.map(vital => (
        <Row key={vital.vitalKey} accessible isWrapping style={styles.row}>
          <Stat label={getVitalName(vital.vitalKey)} quantities={[getVitalQuantity(vital)]} />
          <VitalRange vital={vital} />
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 10 },
  track: { width: 124 },
  knob: {
    position: 'absolute',
    width: KNOB_SIZE,
    height: KNOB_SIZE,
    marginLeft: -KNOB_SIZE / 2,
    borderRadius: KNOB_SIZE / 2,
    borderWidth: 4,
  },
  position: { minWidth: 44 },
});
