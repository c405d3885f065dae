import type { IntakeUnit } from '../../domain/intake/intakeUnits';

interface AmountOptions {
  /** Amounts are in the unit that the user types. */
  initialAmount: number;
  step: number;
  presets: { name: string; amount: number }[];
}

export const AMOUNT_OPTIONS: Record<IntakeUnit, AmountOptions> = {
  ml: {
    initialAmount: 250,
    step: 50,
    presets: [
      { name: 'Glass', amount: 250 },
      { name: 'Can', amount: 330 },
      { name: 'Bottle', amount: 500 },
    ],
  },
  oz: {
    initialAmount: 8,
    step: 1,
    presets: [
      { name: 'Glass', amount: 8 },
      { name: 'Can', amount: 12 },
      { name: 'Bottle', amount: 17 },
    ],
  },
  mg: {
    initialAmount: 80,
    step: 10,
    presets: [
      { name: 'Cola', amount: 35 },
      { name: 'Tea', amount: 45 },
      { name: 'Espresso', amount: 65 },
      { name: 'Coffee', amount: 80 },
      { name: 'Energy drink', amount: 160 },
    ],
  },
};
