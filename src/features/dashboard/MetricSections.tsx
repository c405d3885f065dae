import upperFirst from 'lodash/upperFirst';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { type BioAge, describeBioAgeDelta } from '../../domain/bioAge/bioAge';
import { formatNumber, getQuantities, joinQuantities } from '../../domain/format/formatNumber';
import { INTAKE_KINDS, INTAKE_METRICS } from '../../domain/intake/intakeLog';
import { formatMetric, getMetricQuantities } from '../../domain/metrics/formatMetric';
import { computeMetricAverage, type MetricKey } from '../../domain/metrics/metricStatistics';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSettings } from '../../hooks/useSettings';
import { MiniBars } from '../../ui/charts/MiniBars';
import { TouchableCard } from '../../ui/layout/Card';
import { CardGrid } from '../../ui/layout/CardGrid';
import { CardHeader } from '../../ui/layout/CardHeader';
import { Row } from '../../ui/layout/Row';
import { Caption } from '../../ui/text/Caption';
import { QuantityText } from '../../ui/text/QuantityText';
import { SectionTitle } from '../../ui/text/SectionTitle';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';
import type { Dashboard } from './loadDashboard';

const MOVEMENT_METRICS: MetricKey[] = ['activeKcal', 'exerciseMin', 'standH', 'steps'];
const BALANCE_METRICS: MetricKey[] = [
  'daylightMin',
  'mindfulMin',
  'waterMl',
  'caffeineMg',
  'noiseDb',
];

function MetricTile({
  metric,
  dashboard: { week, today, unsavedKinds },
}: {
  metric: MetricKey;
  dashboard: Dashboard;
}) {
  const navigation = useAppNavigation();
  const { units } = useSettings();
  const { name, shortName, icon, tone } = METRIC_STYLES[metric];
  const values = week.map(day => day[metric]);
  const todayValue = values.at(-1) ?? null;
  const quantities = getMetricQuantities(metric, todayValue, units);
  const average = computeMetricAverage(week, metric, today);
  const averageText =
    average === null ? 'No average yet' : `Average ${formatMetric(metric, average, units)}`;
  const kind = INTAKE_KINDS.find(intakeKind => INTAKE_METRICS[intakeKind] === metric);
  const hasUnsavedEntry = kind !== undefined && unsavedKinds.includes(kind);
  const note = hasUnsavedEntry ? 'Not saved to Health' : averageText;

  function openDetail() {
    if (kind) {
      navigation.navigate('IntakeLog', { kind });
    } else {
      navigation.navigate('MetricDetail', { metric });
    }
  }

  return (
    <TouchableCard
      label={`${name}, ${todayValue === null ? 'no data' : joinQuantities(quantities)}`}
      aria-valuetext={note}
      onPress={openDetail}
      style={styles.tile}
    >
      <CardHeader icon={icon} tone={tone} title={shortName} />
      <Row justify="space-between" align="flex-end" gap={4}>
        <QuantityText quantities={quantities} />
        {values.some(value => value !== null) && (
          <View style={styles.chart}>
            <MiniBars values={values} tone={tone} height={26} />
          </View>
        )}
      </Row>
      <Caption color={hasUnsavedEntry ? 'Poor' : 'secondary'}>{note}</Caption>
    </TouchableCard>
  );
}

function describeBioAge(bioAge: BioAge | null): string {
  if (!bioAge) {
    return 'no data';
  }
  return bioAge.isCalibrating ? 'calibrating' : describeBioAgeDelta(bioAge.deltaYears);
}

function BioAgeTile({ bioAge }: { bioAge: BioAge | null }) {
  const navigation = useAppNavigation();
  const ageText = bioAge && formatNumber(bioAge.estimatedAge, 1);
  const description = describeBioAge(bioAge);
  return (
    <TouchableCard
      label={['Bio Age', ageText, description].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('BioAge')}
      style={styles.tile}
    >
      <CardHeader icon={Hourglass} tone="Great" title="Bio Age" />
      <QuantityText quantities={ageText ? [{ value: ageText, unit: '' }] : getQuantities(null)} />
      <Caption>{upperFirst(description)}</Caption>
    </TouchableCard>
  );
}

export function MetricSections({ dashboard }: { dashboard: Dashboard }) {
  return (
    <>
      <SectionTitle>Movement</SectionTitle>
      <CardGrid>
        {MOVEMENT_METRICS.map(metric => (
          <MetricTile key={metric} metric={metric} dashboard={dashboard} />
        ))}
      </CardGrid>
      <SectionTitle>Balance</SectionTitle>
      <CardGrid>
        {BALANCE_METRICS.map(metric => (
          <MetricTile key={metric} metric={metric} dashboard={dashboard} />
        ))}
        <BioAgeTile bioAge={dashboard.bioAge} />
      </CardGrid>
    </>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: 14, gap: 4 },
  chart: { flex: 1, maxWidth: 54, marginBottom: 4 },
});
