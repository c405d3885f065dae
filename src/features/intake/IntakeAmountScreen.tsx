import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { INTAKE_METRICS } from '../../domain/intake/intakeLog';
import {
  convertToStoredAmount,
  formatIntakeAmount,
  getIntakeQuantity,
  getIntakeUnit,
  stepIntakeAmount,
} from '../../domain/intake/intakeUnits';
import { parseIntakeAmount, parseLocalizedNumber } from '../../domain/intake/parseIntakeAmount';
import type { ScreenProps } from '../../hooks/useAppNavigation';
import { useIntakeLogging } from '../../hooks/useIntakeLogging';
import { useSettings } from '../../hooks/useSettings';
import { Button } from '../../ui/controls/Button';
import { Chip } from '../../ui/controls/Chip';
import { IconButton } from '../../ui/controls/IconButton';
import { IconBadge } from '../../ui/layout/IconBadge';
import { Row } from '../../ui/layout/Row';
import { Separator } from '../../ui/layout/Separator';
import { AppText } from '../../ui/text/AppText';
import { METRIC_STYLES } from '../../ui/theme/metricStyles';
import { SCREEN_MARGIN } from '../../ui/theme/tokens';
import { AmountField } from './AmountField';
import { AMOUNT_OPTIONS } from './amountOptions';
import { TimeStepper } from './TimeStepper';

export function IntakeAmountScreen({ navigation, route }: ScreenProps<'IntakeAmount'>) {
  const { kind } = route.params;
  const { units } = useSettings();
  const unit = getIntakeUnit(kind, units);
  const { initialAmount, step, presets } = AMOUNT_OPTIONS[unit];
  const logIntake = useIntakeLogging();
  const [text, setText] = useState(String(initialAmount));
  const [atMs, setAtMs] = useState<number>();
  const [saveState, setSaveState] = useState<'idle' | 'saving' | 'failed'>('idle');
  const { amount, errorMessage } = parseIntakeAmount(text, kind, unit);

  function handleStep(direction: 1 | -1) {
    const typedAmount = amount ?? convertToStoredAmount(parseLocalizedNumber(text) ?? 0, unit);
    const steppedAmount = stepIntakeAmount(typedAmount, direction * step, kind, unit);
    setText(getIntakeQuantity(steppedAmount, unit).value);
  }

  function closeSheet() {
    // The user can dismiss the sheet while the entry is being saved.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function handleAdd() {
    if (amount !== null) {
      setSaveState('saving');
      logIntake({ kind, amount, atMs }).then(closeSheet, () => setSaveState('failed'));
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
        <IconButton label="Close" icon={X} variant="control" onPress={closeSheet} />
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
