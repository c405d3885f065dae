import { StyleSheet } from 'react-native';

import {
  INTAKE_KINDS,
  INTAKE_METRICS,
  type IntakeKind,
  QUICK_LOG_AMOUNT,
} from '../../domain/intake/intakeLog';
import { formatIntakeAmount, getIntakeUnit } from '../../domain/intake/intakeUnits';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIntakeLogging } from '../../hooks/useIntakeLogging';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { useFailureToast } from '../../hooks/useToast';
import { TouchableCard } from '../../ui/layout/Card';
import { CardGrid } from '../../ui/layout/CardGrid';
import { Column } from '../../ui/layout/Column';
import { IconBadge } from '../../ui/layout/IconBadge';
import { AppText } from '../../ui/text/AppText';
import { Caption } from '../../ui/text/Caption';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';

function QuickLogButton({ kind }: { kind: IntakeKind }) {
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const { units } = useSettings();
  // At the bottom, Undo would cover the caffeine button.
  const logIntake = useIntakeLogging('top');
  const reportFailure = useFailureToast();
  const { icon, tone, name } = METRIC_STYLES[INTAKE_METRICS[kind]];
  const amount = QUICK_LOG_AMOUNT[kind];
  const amountText = formatIntakeAmount(amount, getIntakeUnit(kind, units));

  function openAmountSheet() {
    haptics.playHaptic('impact');
    navigation.navigate('IntakeAmount', { kind });
  }

  return (
    <TouchableCard
      label={`Add ${amountText} of ${kind}`}
      onPress={() =>
        reportFailure(logIntake({ kind, amount }), 'Couldn’t save that drink. Try again.')
      }
      onLongPress={openAmountSheet}
      accessibilityActions={[{ name: 'chooseAmount', label: 'Choose another amount' }]}
      onAccessibilityAction={openAmountSheet}
      style={styles.button}
    >
      <IconBadge icon={icon} tone={tone} shape="circle" />
      <Column isFlexible>
        <AppText weight="bold">+{amountText}</AppText>
        <Caption>{name}</Caption>
      </Column>
    </TouchableCard>
  );
}

export function QuickLogButtons() {
  return (
    <CardGrid>
      {INTAKE_KINDS.map(kind => (
        <QuickLogButton key={kind} kind={kind} />
      ))}
    </CardGrid>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', padding: 11 },
});
