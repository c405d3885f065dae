import { StyleSheet, TextInput } from 'react-native';

import type { IntakeUnit } from '../../domain/intake/intakeUnits';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { StepButton } from '../../ui/controls/StepButton';
import { Column } from '../../ui/layout/Column';
import { Row } from '../../ui/layout/Row';
import { Caption } from '../../ui/text/Caption';
import { FONTS, MAX_FONT_SCALES } from '../../ui/theme/tokens';
import { useTheme } from '../../ui/theme/useTheme';

const UNIT_NAMES: Record<IntakeUnit, string> = {
  ml: 'milliliters',
  oz: 'fluid ounces',
  mg: 'milligrams',
};

interface AmountFieldProps {
  text: string;
  unit: IntakeUnit;
  errorMessage: string | null;
  onChangeText: (text: string) => void;
  onStep: (direction: 1 | -1) => void;
}

export function AmountField({ text, unit, errorMessage, onChangeText, onStep }: AmountFieldProps) {
  const theme = useTheme();
  useAnnouncement(errorMessage);
  return (
    <Column gap={6}>
      <Row justify="center" gap={14}>
        <StepButton valueName="amount" direction={-1} onStep={onStep} />
        <TextInput
          aria-label={`Amount in ${UNIT_NAMES[unit]}`}
          value={text}
          onChangeText={onChangeText}
          inputMode={unit === 'oz' ? 'decimal' : 'numeric'}
          returnKeyType="done"
          selectTextOnFocus
          maxLength={12}
          maxFontSizeMultiplier={MAX_FONT_SCALES.hero}
          style={[
            styles.input,
            {
              color: theme.text,
              backgroundColor: theme.control,
              borderColor: errorMessage ? theme.tones.Poor.fill : theme.control,
            },
          ]}
        />
        <StepButton valueName="amount" direction={1} onStep={onStep} />
      </Row>
      {errorMessage ? (
        <Caption role="alert" color="Poor" weight="semibold" align="center">
          {errorMessage}
        </Caption>
      ) : (
        <Caption align="center">{UNIT_NAMES[unit]}</Caption>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    width: 180,
    paddingVertical: 8,
    borderRadius: 18,
    borderWidth: 2,
    fontFamily: FONTS.extrabold,
    fontSize: 48,
    textAlign: 'center',
    fontVariant: ['tabular-nums'],
  },
});
