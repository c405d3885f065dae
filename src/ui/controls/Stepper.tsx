import { StyleSheet, View } from 'react-native';

import { formatNumber, joinQuantities, type Quantity } from '../../domain/format/formatNumber';
import { clampToRange, type NumberRange } from '../../domain/math/numbers';
import { Row } from '../layout/Row';
import { AppText } from '../text/AppText';
import { QuantityText } from '../text/QuantityText';
import { getAdjustableProps } from './adjustableProps';
import { StepButton } from './StepButton';

interface StepperProps {
  label: string;
  value: number;
  range: NumberRange;
  step?: number;
  unit?: string;
  formatValue?: (value: number) => string;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  range,
  step = 1,
  unit = '',
  formatValue = formatNumber,
  onChange,
}: StepperProps) {
  const quantities: Quantity[] = [{ value: formatValue(value), unit }];
  const valueName = label.toLowerCase();

  function handleStep(direction: 1 | -1) {
    const nextValue = clampToRange(value + direction * step, range);
    if (nextValue !== value) {
      onChange(nextValue);
    }
  }

  return (
    <Row
      isWrapping
      justify="space-between"
      {...getAdjustableProps(label, joinQuantities(quantities), handleStep)}
    >
      <AppText weight="medium">{label}</AppText>
      <Row gap={4}>
        <StepButton
          valueName={valueName}
          direction={-1}
          onStep={handleStep}
          isDisabled={value <= range.min}
        />
        <View style={styles.value}>
          <QuantityText variant="heading" quantities={quantities} isTabular />
        </View>
        <StepButton
          valueName={valueName}
          direction={1}
          onStep={handleStep}
          isDisabled={value >= range.max}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 76, paddingHorizontal: 4, alignItems: 'center' },
});
