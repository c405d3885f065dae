import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getStartOfDate } from '../../domain/dates/localDate';
import { MS_PER_MINUTE } from '../../domain/dates/time';
import { formatTime } from '../../domain/format/formatDate';
import { INTAKE_METRICS } from '../../domain/intake/intakeLog';
import {
  formatIntakeAmount,
  getIntakeQuantity,
  getIntakeUnit,
  stepIntakeAmount,
} from '../../domain/intake/intakeUnits';
import { parseIntakeAmount } from '../../domain/intake/parseIntakeAmount';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useCurrentMinute, useToday } from '../../hooks/useClock';
import { useIntakeLogging } from '../../hooks/useIntakeLogging';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { IconButton } from '../../ui/controls/IconButton';
import { Stepper } from '../../ui/controls/Stepper';
import { IconBadge } from '../../ui/layout/IconBadge';
import { Row } from '../../ui/layout/Row';
import { Separator } from '../../ui/layout/Separator';
import { AppText } from '../../ui/text/AppText';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';
import { AmountField } from './AmountField';
import { AMOUNT_OPTIONS } from './amountOptions';

const TIME_STEP_MS = 30 * MS_PER_MINUTE;

/** Steps from "Now" back through today's half hours. `atMs` is undefined for now. */
function TimeStepper({
  atMs,
  onChange,
}: {
  atMs: number | undefined;
  onChange: (atMs: number | undefined) => void;
}) {
  const startMs = getStartOfDate(useToday());
  const nowIndex = Math.ceil((useCurrentMinute() - startMs) / TIME_STEP_MS);
  const getTime = (index: number) => startMs + index * TIME_STEP_MS;
  return (
    <Stepper
      label="Time"
      value={atMs === undefined ? nowIndex : (atMs - startMs) / TIME_STEP_MS}
      range={{ min: 0, max: nowIndex }}
      formatValue={index => (index === nowIndex ? 'Now' : formatTime(getTime(index)))}
      onChange={index => onChange(index === nowIndex ? undefined : getTime(index))}
    />
  );
}

export function IntakeAmountScreen({ navigation, route }: ScreenProps<'IntakeAmount'>) {
  const { kind } = route.params;
  const unit = getIntakeUnit(kind, useSettings().units);
  const { initialAmount, step, presets } = AMOUNT_OPTIONS[unit];
  const logIntake = useIntakeLogging();
  const [text, setText] = useState(String(initialAmount));
  const [atMs, setAtMs] = useState<number>();
  const [saveState, setSaveState] = useState<'idle' | 'saving' | 'failed'>('idle');
  const { amount, errorMessage } = parseIntakeAmount(text, kind, unit);

  function handleStep(direction: 1 | -1) {
    setText(
      getIntakeQuantity(stepIntakeAmount(amount ?? 0, direction * step, kind, unit), unit).value,
    );
  }

  function handleAdd() {
    if (amount !== null) {
      setSaveState('saving');
      logIntake({ kind, amount, atMs }).then(
        () => navigation.goBack(),
        () => setSaveState('failed'),
      );
    }
  }

  return (
    <ScrollView
      automaticallyAdjustKeyboardInsets
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Row gap={12}>
        <IconBadge icon={METRIC_STYLES[INTAKE_METRICS[kind]].icon} tone={kind} shape="circle" />
        <AppText role="heading" variant="value" style={{ flex: 1 }}>
          Add {kind}
        </AppText>
        <IconButton label="Close" icon={X} variant="control" onPress={() => navigation.goBack()} />
      </Row>
      <AmountField
        text={text}
        unit={unit}
        errorMessage={
          errorMessage ?? (saveState === 'failed' ? 'Couldn’t save this drink. Try again.' : null)
        }
        onChangeText={setText}
        onStep={handleStep}
      />
      <Row role="radiogroup" aria-label="Drinks" isWrapping justify="center">
        {presets.map(preset => (
          <Chip
            key={preset.name}
            role="radio"
            label={`${preset.name} ${preset.amount}`}
            isChecked={text === String(preset.amount)}
            onPress={() => setText(String(preset.amount))}
          />
        ))}
      </Row>
      <Separator />
      <TimeStepper atMs={atMs} onChange={setAtMs} />
      <Button
        label={amount === null ? 'Add' : `Add ${formatIntakeAmount(amount, unit)}`}
        isDisabled={amount === null || saveState === 'saving'}
        onPress={handleAdd}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 16,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 24,
  },
});
